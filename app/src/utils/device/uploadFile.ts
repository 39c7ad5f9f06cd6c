import { File, Paths, type UploadOptions } from 'expo-file-system';
import type { UploadFile } from '../../types/device';
import { newId } from './newId';

/**
 * React Native would encode a body's bytes as base64 in JavaScript, which freezes the screen for seconds. The system
 * sends a file without that. It waits at most a minute for the reply.
 */
export const uploadFile: UploadFile | undefined = async ({ method, url, headers, file, signal, onSent }) => {
  const copy = new File(Paths.cache, `${newId()}.upload`);
  try {
    copy.write(file);
    return await copy.upload(url, {
      httpMethod: method as UploadOptions['httpMethod'],
      headers,
      signal,
      // iOS would otherwise wait for a connection, and send the file again unasked.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onSent(bytesSent / file.length),
    });
  } finally {
    if (copy.exists) copy.delete();
  }
};

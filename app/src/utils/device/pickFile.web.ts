import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../../types/pickedFile';

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return { name: file.name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
}

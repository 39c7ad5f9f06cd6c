import NetInfo from '@react-native-community/netinfo';
import http from 'node:http';

/** Airplane mode: new requests fail, and the system reports the change. */
export function setSignal(on) {
  if (on) http.request.mockRestore?.();
  else {
    jest.spyOn(http, 'request').mockImplementation(() => {
      throw new Error('Network is unreachable');
    });
  }
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [!on, on]) report({ type: 'wifi', isConnected });
}

afterEach(() => http.request.mockRestore?.());

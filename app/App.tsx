import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FaultBoundary } from './src/components/frame/FaultBoundary';
import { Root } from './src/components/navigation/Root';
import { ConfirmProvider } from './src/components/ui/Confirm';
import { ThemeProvider } from './src/components/ui/ThemeProvider';
import { createStore } from './src/redux/store';
import type { Device } from './src/types/device';
import { apiUrl } from './src/utils/device/apiUrl';
import { clearCachedFiles } from './src/utils/device/cachedFiles';
import { watchForeground } from './src/utils/device/foreground';
import { watchNetwork } from './src/utils/device/network';
import { newId } from './src/utils/device/newId';
import { createPush } from './src/utils/device/push';
import { storage } from './src/utils/device/storage';
import { tokenVault } from './src/utils/device/tokenVault';
import { uploadFile } from './src/utils/device/uploadFile';

const device: Device = { apiUrl, tokenVault, storage, newId, watchForeground, watchNetwork, uploadFile };

export function App(): ReactNode {
  const [store] = useState(() => createStore({ ...device, push: createPush() }));
  useEffect(() => store.connect(), [store]);
  useEffect(() => clearCachedFiles(), []);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ConfirmProvider>
            <FaultBoundary>
              <Root />
            </FaultBoundary>
          </ConfirmProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

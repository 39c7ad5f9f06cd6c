import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './src/components/navigation/Root';
import { ConfirmProvider } from './src/components/ui/Confirm';
import { ThemeProvider } from './src/components/ui/ThemeProvider';
import { createStore, startStore } from './src/redux/store';
import type { Device } from './src/types/device';
import { apiUrl } from './src/utils/device/apiUrl';
import { watchForeground } from './src/utils/device/foreground';
import { tokenVault } from './src/utils/device/tokenVault';

const device: Device = { apiUrl, tokenVault, watchForeground };

export function App(): ReactNode {
  const [store] = useState(() => createStore(device));
  useEffect(() => startStore(store, device), [store]);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ConfirmProvider>
            <Root />
          </ConfirmProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

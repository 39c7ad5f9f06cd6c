import { registerRootComponent } from 'expo';
import { App } from './App';
import { handlePushInBackground } from './src/utils/device/push';

handlePushInBackground();
registerRootComponent(App);

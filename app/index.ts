// First, since core builds its schemas on import.
import './src/utils/zodWithoutEval';

import { registerRootComponent } from 'expo';
import { App } from './App';
import { handlePushInBackground } from './src/utils/device/push';
import { updates } from './src/utils/device/updates';

handlePushInBackground();
updates.start();
registerRootComponent(App);

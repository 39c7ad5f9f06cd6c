import { axeEveryScreen } from './support/axeEveryScreen';

axeEveryScreen('dark', 1280);

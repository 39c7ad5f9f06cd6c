import { axeEveryScreen } from './support/axeEveryScreen';

axeEveryScreen('light', 320);

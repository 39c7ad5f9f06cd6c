import { PixelRatio } from 'react-native';

/** Whether the system's text is so large that it would break inside its words beside a button or an icon. */
export const isTextLarge = (): boolean => PixelRatio.getFontScale() > 1.3;

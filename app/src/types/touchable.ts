import type { ReactNode } from 'react';
import type { AccessibilityProps, GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';

/** Only the props that mean the same on a phone and in a browser. */
type Access = Pick<AccessibilityProps, 'role' | Extract<keyof AccessibilityProps, `aria-${string}`>>;

export interface TouchableProps extends Access {
  onPress?: (event: GestureResponderEvent) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

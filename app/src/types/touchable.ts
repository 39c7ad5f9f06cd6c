import type { ReactNode } from 'react';
import type { AccessibilityProps, GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';

/** Only the props that mean the same on a phone and in a browser. */
type Access = Pick<AccessibilityProps, 'role' | Extract<keyof AccessibilityProps, `aria-${string}`>>;

export interface TouchableProps extends Access {
  onPress?: (event: GestureResponderEvent) => void;
  /** What it says, where no `aria-label` does. When this changes, the double-tap guard sees a new control. */
  purpose?: string;
  /** The address of the screen that it opens, so that a browser can open it in a new tab. */
  href?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

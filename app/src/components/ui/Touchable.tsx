import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { TouchableProps } from '../../types/touchable';
import { useTapGuard } from './useTapGuard';

export function Touchable({
  style,
  role = 'button',
  purpose,
  href,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const counts = useTapGuard(purpose ?? props['aria-label']);
  return (
    <Pressable
      role={role}
      {...props}
      onPress={(event) => counts(event) && onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });

import type { KeyboardEvent, ReactNode, SyntheticEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-web';
import type { TouchableProps } from '../../types/touchable';

/**
 * The browser itself tracks the press, which costs a fraction of what Pressable's state and listeners do. Its base
 * styles are in public/index.html.
 */
export function Touchable({
  style,
  role = 'button',
  onPress,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  'use no memo';
  const press = (event: SyntheticEvent): void => {
    event.stopPropagation();
    if (!disabled) onPress?.(event as unknown as GestureResponderEvent);
  };
  const pressByKey = (event: KeyboardEvent): void => {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  const [className, inline] = StyleSheet(style);
  const shared = {
    ...props,
    role,
    'aria-disabled': disabled || undefined,
    tabIndex: disabled ? -1 : 0,
    className: `box touchable ${className}`,
    style: inline,
    onClick: press,
  };
  return role === 'button' ? (
    <button type="button" disabled={disabled} {...shared} />
  ) : (
    <div onKeyDown={pressByKey} {...shared} />
  );
}

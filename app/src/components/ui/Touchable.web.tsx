import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-web';
import type { TouchableProps } from '../../types/touchable';
import { useTapGuard } from './useTapGuard';

const asksForNewTab = ({ metaKey, ctrlKey, shiftKey }: MouseEvent | KeyboardEvent): boolean =>
  metaKey || ctrlKey || shiftKey;

/**
 * The browser itself tracks the press, which costs a fraction of what Pressable's state and listeners do. Its base
 * styles are in public/index.html.
 */
export function Touchable({
  style,
  role = 'button',
  purpose,
  href,
  onPress,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  'use no memo';
  const counts = useTapGuard(purpose ?? props['aria-label']);
  const isLink = !!href && !disabled;
  const press = (event: MouseEvent | KeyboardEvent): void => {
    event.stopPropagation();
    if (isLink && asksForNewTab(event)) return;
    event.preventDefault();
    const tap = event as unknown as GestureResponderEvent;
    if (!disabled && counts(tap)) onPress?.(tap);
  };
  const pressByKey = (event: KeyboardEvent): void => {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    if (event.repeat) event.preventDefault();
    else press(event);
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
  if (isLink) return <a href={href} onKeyDown={pressByKey} {...shared} />;
  return role === 'button' ? (
    <button type="button" disabled={disabled} {...shared} />
  ) : (
    <div onKeyDown={pressByKey} {...shared} />
  );
}

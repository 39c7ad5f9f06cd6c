import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles, typeScale, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      {...props}
      style={[styles[variant], styles.shrinks, inks[color], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  shrinks: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

const useInks = themedStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      { color: string }
    >,
);

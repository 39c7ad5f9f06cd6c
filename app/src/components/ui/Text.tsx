import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as NativeText } from './elements';
import { typeScale, useInks, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
}

// Large type grows less than body text, as the systems' own does, or a name would not fit a line.
const MAX_SCALE: Partial<Record<keyof typeof typeScale, number>> = { display: 1.4, title: 1.7 };

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...props}
      style={[styles[variant], styles.shrinks, inks[color], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  shrinks: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});

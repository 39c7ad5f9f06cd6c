import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TARGET, radius, space, useColors, useFills, type ColorName } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ink: 'onAccent', fill: 'accent' },
  soft: { ink: 'accent', fill: 'accentSoft' },
  plain: { ink: 'accent', fill: undefined },
  danger: { ink: 'danger', fill: 'dangerSoft' },
} satisfies Record<string, { ink: ColorName; fill?: ColorName }>;

interface Props {
  label: string;
  /** For a screen reader, where the label alone would be ambiguous. */
  fullLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
}

export function Button({
  label,
  fullLabel,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  grow,
}: Props): ReactNode {
  const [colors, fills] = [useColors(), useFills()];
  const { ink, fill } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      purpose={fullLabel ?? label}
      disabled={disabled || busy}
      aria-label={fullLabel}
      aria-busy={busy}
      style={[styles.button, fill ? fills[fill] : styles.plain, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} size={18} />
      )}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  disabled,
}: Props & { icon: IconName }): ReactNode {
  const fills = useFills();
  const { ink, fill } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.round, fill && fills[fill]]}
    >
      <Icon name={icon} color={ink} size={22} />
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  plain: { minHeight: MIN_TARGET, paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  round: { ...centered, width: MIN_TARGET, height: MIN_TARGET, borderRadius: radius.round },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { radius, space, tones, useColors, type Tone } from './theme';

export function Pill({ label, icon, tone }: { label: string; icon?: IconName; tone: Tone }): ReactNode {
  const { ink, wash } = tones[tone];
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[wash] }]}>
      {icon && <Icon name={icon} color={ink} size={13} />}
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

export function IconDisc({
  icon,
  tone = 'accent',
  size = 40,
  label,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
  label?: string;
}): ReactNode {
  const { ink, wash } = tones[tone];
  const colors = useColors();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[wash] }]}>
      <Icon name={icon} color={ink} size={size * 0.46} label={label} />
    </View>
  );
}

export function Avatar({ name }: { name: string }): ReactNode {
  const colors = useColors();
  const [first = '', ...rest] = name.split(' ').map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.disc, { width: 40, height: 40, backgroundColor: colors.accentSoft }]}>
      <Text variant="label" color="accent" allowFontScaling={false}>
        {(first + (rest.at(-1) ?? '')).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingHorizontal: space.sm, paddingVertical: space.xs, flexShrink: 1 },
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});

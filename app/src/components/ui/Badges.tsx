import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from './elements';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { radius, space, tones, useFills, type Tone } from './theme';

const DISC = 40;

export function Pill({ label, icon, tone }: { label: string; icon?: IconName; tone: Tone }): ReactNode {
  const { ink, wash } = tones[tone];
  const fills = useFills();
  return (
    <Row gap="xs" style={[styles.pill, fills[wash]]}>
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
  size = DISC,
  label,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
  label?: string;
}): ReactNode {
  const { ink, wash } = tones[tone];
  const fills = useFills();
  return (
    <View style={[styles.disc, fills[wash], size !== DISC && { width: size, height: size }]}>
      <Icon name={icon} color={ink} size={size * 0.46} label={label} />
    </View>
  );
}

export function Avatar({ name }: { name: string }): ReactNode {
  const fills = useFills();
  const [first = '', ...rest] = name.split(' ').map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.disc, fills.accentSoft]}>
      <Text variant="label" color="accent" allowFontScaling={false}>
        {(first + (rest.at(-1) ?? '')).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, paddingHorizontal: space.sm, paddingVertical: space.xs, flexShrink: 1 },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

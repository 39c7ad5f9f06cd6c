import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { useRevealed } from './RevealingScroll';
import { Text } from './Text';
import { radius, space, tones, useColors, type Tone } from './theme';

interface Props {
  /** The notice is hidden while it has no message. */
  message?: string | null | false;
  tone?: Tone;
  icon?: IconName;
  /** It answers something that the user just did, so it is scrolled into view. */
  urgent?: boolean;
}

export function Notice({
  message,
  tone = 'danger',
  icon = 'alert-circle',
  urgent,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { ink, wash } = tones[tone];
  const colors = useColors();
  const ref = useRevealed(urgent && message);
  if (!message) return null;
  return (
    <Column ref={ref} gap="sm" style={[styles.notice, { backgroundColor: colors[wash] }]}>
      <Row gap="sm">
        <Icon name={icon} color={ink} size={18} />
        <Text variant="label" color={ink} role="alert">
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.md } });

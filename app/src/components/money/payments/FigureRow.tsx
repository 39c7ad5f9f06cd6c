import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  title: string;
  detail?: string;
  figure: string;
  isVoid?: boolean;
  href?: string;
  onPress: () => void;
}

/** A figure that opens what is behind it. A long one moves under its title, so that no number is broken. */
export function FigureRow({ title, detail, figure, isVoid, href, onPress }: Props): ReactNode {
  return (
    <Touchable purpose={title} href={href} onPress={() => onPress()} style={styles.row}>
      <Row grow wrap gap="xs">
        <Column gap="xxs" style={styles.words}>
          <Text variant="strong">{title}</Text>
          {!!detail && (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          )}
        </Column>
        <Text variant="strong" color={isVoid ? 'muted' : 'text'} style={isVoid && styles.void}>
          {figure}
        </Text>
      </Row>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  void: { textDecorationLine: 'line-through' },
  words: { flexGrow: 1, flexBasis: '50%', paddingRight: space.sm },
});

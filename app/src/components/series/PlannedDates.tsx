import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/Layout';
import { useRevealed } from '../ui/RevealingScroll';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  surprising: ReactNode[];
  rest: ReactNode[];
}

/** The rows of "this and following". Its first ones scroll into view, since the switch for it is in the footer. */
export function PlannedDates({ title, surprising, rest }: Props): ReactNode {
  const firstRows = useRevealed('opened');
  const group = (heading: string, rows: ReactNode[]): ReactNode =>
    rows.length > 0 && (
      <Column gap="xs">
        <Text variant="label" role="heading" aria-level={3}>
          {heading}
        </Text>
        <RowGroup>{rows}</RowGroup>
      </Column>
    );
  return (
    <View>
      <View ref={firstRows} style={styles.firstRows} />
      <Column gap="md">
        {group('Check these first', surprising)}
        {group(surprising.length > 0 ? 'The other dates' : title, rest)}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  firstRows: { position: 'absolute', width: 1, height: '100%', maxHeight: 320, pointerEvents: 'none' },
});

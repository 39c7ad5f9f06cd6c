import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  detail?: string | null;
  figure: string;
  onPress: () => void;
}

/** A figure that opens the rows behind it. */
export function FigureRow({ figure, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <Row gap="xs" style={styles.figure}>
          <Text variant="strong">{figure}</Text>
          <Icon name="chevron-right" />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '60%' } });

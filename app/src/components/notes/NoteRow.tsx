import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoment } from '../../utils/format/dates';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MIN_TARGET, space } from '../ui/theme';

interface Props {
  note: { body: string; createdAt: string };
  /** Shown beside the date. */
  aside?: ReactNode;
  dimmed?: boolean;
}

export function NoteRow({ note, aside, dimmed, children }: PropsWithChildren<Props>): ReactNode {
  const { today, timeZone } = usePracticeClock();
  return (
    <Column gap="xxs" style={styles.note}>
      <Row style={styles.heading}>
        <Text variant="label" color="muted">
          {formatMoment(Date.parse(note.createdAt), timeZone, today)}
        </Text>
        {aside}
      </Row>
      <Text selectable color={dimmed ? 'muted' : 'text'}>
        {note.body}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { justifyContent: 'space-between', minHeight: MIN_TARGET },
});

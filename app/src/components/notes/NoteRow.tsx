import { timeOfNote, writtenText, type NoteContent } from '@wellness/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoment } from '../../utils/format/dates';
import { formatValue } from '../../utils/format/measures';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { Pill } from '../ui/Badges';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MIN_TARGET, space } from '../ui/theme';
import { useDayOf } from './useDayOf';

interface Props {
  note: NoteContent & { createdAt: string; visitAt?: string | null };
  /** Shown beside the date. */
  aside?: ReactNode;
  dimmed?: boolean;
}

export function NoteRow({ note, aside, dimmed, children }: PropsWithChildren<Props>): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const dayOf = useDayOf();
  const written = formatMoment(Date.parse(note.createdAt), timeZone, today);
  const visitDay = dayOf(timeOfNote(note));
  const isLate = visitDay !== dayOf(note.createdAt);
  const text = writtenText(note);
  return (
    <Column gap="xxs" style={styles.note}>
      <Row gap="xs" style={styles.heading}>
        <Column grow gap="xxs" style={styles.dates}>
          <Text variant="label" color="muted">
            {isLate ? `Visit: ${visitDay}` : written}
          </Text>
          {isLate && (
            <Text variant="small" color="muted">
              Written: {written}
            </Text>
          )}
        </Column>
        {aside}
      </Row>
      <Column gap="sm">
        {text !== '' && (
          <Text selectable color={dimmed ? 'muted' : 'text'}>
            {text}
          </Text>
        )}
        {note.measures.length > 0 && (
          <Row wrap gap="xs">
            {note.measures.map(({ name, value, unit }, index) => (
              <Pill
                key={index}
                label={`${name}: ${formatValue(value, unit)}`}
                tone={dimmed ? 'neutral' : 'accent'}
              />
            ))}
          </Row>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { minHeight: MIN_TARGET },
  dates: { paddingVertical: space.sm },
});

import { timeOfNote, type NoteContent } from '@wellness/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoment } from '../../utils/format/dates';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MIN_TARGET, space } from '../ui/theme';
import { NoteBody } from './NoteBody';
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
  return (
    <Column gap="xxs" style={styles.note}>
      <Row wrap gap="xs" style={styles.heading}>
        <Column grow gap="xxs" style={[styles.dates, isLate && styles.twoDates]}>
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
      <NoteBody note={note} dimmed={dimmed} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { minHeight: MIN_TARGET, alignContent: 'center' },
  // With large text the buttons go below, so that the dates keep whole words.
  dates: { minWidth: 120 },
  twoDates: { paddingTop: space.md, paddingBottom: space.sm },
});

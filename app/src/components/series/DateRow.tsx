import {
  canOverride,
  heldInterval,
  intersects,
  type Interval,
  type LocalDate,
  type VisitLength,
} from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FreeTimes } from '../../types/freeTimes';
import { TIME_PROBLEMS } from '../../utils/format/timeProblems';
import { SlotChooser } from '../timePickers/SlotChooser';
import { Pill } from '../ui/Badges';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

export interface Mark {
  label: string;
  /** True if the date cannot be booked, even by overriding the hours. */
  refused: boolean;
}

/** What one date of a plan has to get past. */
export interface Obstacles {
  freeTimes: FreeTimes;
  length: VisitLength;
  /** The time that the plan's other dates will hold. */
  others: Interval[];
}

const meetsAnother = ({ length, others }: Obstacles, start: number): boolean =>
  others.some((other) => intersects(other, heldInterval(start, length)));

/** What speaks against a start. `refused` are the starts that the server has turned down. */
export function markAt(start: number, obstacles: Obstacles, refused: number[]): Mark | undefined {
  const problem = meetsAnother(obstacles, start)
    ? 'taken'
    : obstacles.freeTimes.problemAt(start, obstacles.length);
  if (problem)
    return { label: TIME_PROBLEMS[problem].mark, refused: problem !== 'past' && !canOverride(problem) };
  return refused.includes(start) ? { label: 'Not free', refused: true } : undefined;
}

export const ToCheck = ({ count }: { count: number }): ReactNode =>
  count > 0 && <Text variant="label" color="danger">{` · ${count} to check`}</Text>;

interface RowProps {
  title: string;
  detail: string;
  /** Tells this row's buttons from the others'. */
  name: string;
  struck?: boolean;
  mark?: Mark;
  /** What can be done about the date, by its button's label. */
  actions: Record<string, () => void>;
}

export function DateRow({ title, detail, name, struck, mark, actions }: RowProps): ReactNode {
  return (
    <Row gap="xs" style={styles.row}>
      <Column grow gap="xxs">
        <Text variant="strong" color={struck ? 'muted' : 'text'} style={struck && styles.struck}>
          {title}
        </Text>
        <Row wrap gap="sm">
          <Text variant="small" color="muted">
            {detail}
          </Text>
          {mark && <Pill label={mark.label} icon="alert-circle" tone={mark.refused ? 'danger' : 'warning'} />}
        </Row>
      </Column>
      {Object.entries(actions).map(([label, onPress]) => (
        <Button key={label} label={label} fullLabel={`${label} ${name}`} variant="plain" onPress={onPress} />
      ))}
    </Row>
  );
}

interface SheetProps {
  name: string;
  date: LocalDate;
  obstacles: Obstacles;
  onChoose: (startsAt: string) => void;
  onClose: () => void;
}

/** Offers the free times for one date of a plan. */
export function MoveDateSheet({ name, date, obstacles, onChoose, onClose }: SheetProps): ReactNode {
  const { freeTimes, length } = obstacles;
  return (
    <Sheet open title={`Move ${name}`} onClose={onClose}>
      <SlotChooser
        freeOnly
        freeTimes={{
          ...freeTimes,
          findSlots: (from, days) =>
            freeTimes.findSlots(from, days, length).filter((start) => !meetsAnother(obstacles, start)),
        }}
        firstDate={date}
        startsAt=""
        onChange={(startsAt) => {
          onChoose(startsAt);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  struck: { textDecorationLine: 'line-through' },
});

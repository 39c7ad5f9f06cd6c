import { canOverride, dateAt, heldInterval, intersects, type LocalDate } from '@wellness/core';
import omit from 'lodash/omit';
import without from 'lodash/without';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FreeTimes } from '../../types/freeTimes';
import { formatDate, formatShortDay, formatTime } from '../../utils/format/dates';
import { countOf, type Noun } from '../../utils/format/repeats';
import { TIME_PROBLEMS } from '../../utils/format/timeProblems';
import type { DatesValues, Plan, PlannedDate } from '../../utils/repeatPlan';
import { SlotChooser } from '../timePickers/SlotChooser';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Pill } from '../ui/Badges';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

export interface PlanProps {
  plan: Plan;
  noun: Noun;
  freeTimes: FreeTimes;
  /** Starts that the server has refused. */
  refused: number[];
}

export type DatesProps = PlanProps & {
  values: DatesValues;
  onChange: (changes: Partial<DatesValues>) => void;
};

function meetsAnother({ plan, freeTimes: { length } }: PlanProps, date: LocalDate, start: number): boolean {
  const wanted = heldInterval(start, length);
  return plan.dates.some(
    (other) => other.date !== date && !other.skipped && intersects(wanted, heldInterval(other.start, length)),
  );
}

function markOf(
  props: PlanProps,
  { date, start, skipped }: PlannedDate,
): { mark: string; refused?: boolean } | undefined {
  if (skipped) return undefined;
  if (meetsAnother(props, date, start)) return { ...TIME_PROBLEMS.taken, refused: true };
  const problem = props.freeTimes.problemAt(start);
  if (problem) return { ...TIME_PROBLEMS[problem], refused: problem !== 'past' && !canOverride(problem) };
  return props.refused.includes(start) ? { mark: 'Not free', refused: true } : undefined;
}

/** One line for above the Save button, where the list may be out of view. */
export function PlanSummary(props: PlanProps): ReactNode {
  const { timeZone } = usePracticeClock();
  const kept = props.plan.dates.filter(({ skipped }) => !skipped);
  if (kept.length === 0) return null;
  const last = dateAt(Math.max(...kept.map(({ start }) => start)), timeZone);
  const marked = kept.filter((each) => markOf(props, each)).length;
  return (
    <Text variant="label" centered aria-live="polite">
      {countOf(kept.length, props.noun)}, until {formatDate(last)}
      {marked > 0 && <Text variant="label" color="danger">{` · ${marked} to check`}</Text>}
    </Text>
  );
}

/** Every date that saving will make, with what speaks against it. Each can be skipped or moved. */
export function DateList(props: DatesProps): ReactNode {
  const { plan, freeTimes, values, onChange } = props;
  const { today, timeZone } = usePracticeClock();
  const [moving, setMoving] = useState<PlannedDate>();
  const nameOf = (date: LocalDate): string =>
    date.slice(0, 4) === today.slice(0, 4)
      ? formatShortDay(date)
      : `${formatShortDay(date)} ${date.slice(0, 4)}`;
  if (plan.dates.length === 0) return null;

  const rowOf = (planned: PlannedDate): ReactNode => {
    const { date, start, skipped, moved } = planned;
    const mark = markOf(props, planned);
    const button = (label: string, onPress: () => void): ReactNode => (
      <Button label={label} fullLabel={`${label} ${nameOf(date)}`} variant="plain" onPress={onPress} />
    );
    return (
      <Row key={date} gap="xs" style={styles.row}>
        <Column grow gap="xxs">
          <Text variant="strong" color={skipped ? 'muted' : 'text'} style={skipped && styles.skipped}>
            {nameOf(dateAt(start, timeZone))}
          </Text>
          <Row wrap gap="sm">
            <Text variant="small" color="muted">
              {skipped ? 'Skipped' : formatTime(start, timeZone)}
              {moved && ' · moved'}
            </Text>
            {mark && (
              <Pill label={mark.mark} icon="alert-circle" tone={mark.refused ? 'danger' : 'warning'} />
            )}
          </Row>
        </Column>
        {skipped || moved ? (
          button('Undo', () =>
            onChange({ skip: without(values.skip, date), moves: omit(values.moves, date) }),
          )
        ) : (
          <>
            {button('Move', () => setMoving(planned))}
            {button('Skip', () => onChange({ skip: [...values.skip, date] }))}
          </>
        )}
      </Row>
    );
  };
  return (
    <Column gap="xs">
      <RowGroup>{plan.dates.map(rowOf)}</RowGroup>
      <FieldError error={plan.errors.dates} />
      {moving && (
        <Sheet open title={`Move ${nameOf(moving.date)}`} onClose={() => setMoving(undefined)}>
          <SlotChooser
            freeOnly
            freeTimes={{
              ...freeTimes,
              findSlots: (date, days) =>
                freeTimes.findSlots(date, days).filter((start) => !meetsAnother(props, moving.date, start)),
            }}
            firstDate={moving.date}
            startsAt=""
            onChange={(startsAt) => {
              onChange({ moves: { ...values.moves, [moving.date]: startsAt } });
              setMoving(undefined);
            }}
          />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  skipped: { textDecorationLine: 'line-through' },
});

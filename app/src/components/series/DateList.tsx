import { dateAt, heldInterval, type LocalDate } from '@wellness/core';
import omit from 'lodash/omit';
import without from 'lodash/without';
import { useState, type ReactNode } from 'react';
import type { FreeTimes } from '../../types/freeTimes';
import { formatDate, formatTime } from '../../utils/format/dates';
import { countOf, nameOfDate, type Noun } from '../../utils/format/repeats';
import type { DatesValues, Plan, PlannedDate } from '../../utils/repeatPlan';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DateRow, markAt, MoveDateSheet, ToCheck, type Mark, type Obstacles } from './DateRow';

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

function obstaclesTo({ plan, freeTimes }: PlanProps, date: LocalDate): Obstacles {
  const { length } = freeTimes;
  const others = plan.dates.filter((other) => other.date !== date && !other.skipped);
  return { freeTimes, length, others: others.map(({ start }) => heldInterval(start, length)) };
}

function markOf(props: PlanProps, { date, start, skipped }: PlannedDate): Mark | undefined {
  return skipped ? undefined : markAt(start, obstaclesTo(props, date), props.refused);
}

/** One line for above the Save button, where the list may be out of view. */
export function PlanSummary(props: PlanProps): ReactNode {
  const { timeZone } = usePracticeClock();
  const kept = props.plan.dates.filter(({ skipped }) => !skipped);
  if (kept.length === 0) return null;
  const last = dateAt(Math.max(...kept.map(({ start }) => start)), timeZone);
  return (
    <Text variant="label" centered aria-live="polite">
      {countOf(kept.length, props.noun)}, until {formatDate(last)}
      <ToCheck count={kept.filter((each) => markOf(props, each)).length} />
    </Text>
  );
}

/** Every date that saving will make, with what speaks against it. Each can be skipped or moved. */
export function DateList(props: DatesProps): ReactNode {
  const { plan, values, onChange } = props;
  const { today, timeZone } = usePracticeClock();
  const [moving, setMoving] = useState<LocalDate>();
  if (plan.dates.length === 0) return null;

  const rowOf = (planned: PlannedDate): ReactNode => {
    const { date, start, skipped, moved } = planned;
    return (
      <DateRow
        key={date}
        name={nameOfDate(date, today)}
        title={nameOfDate(dateAt(start, timeZone), today)}
        detail={skipped ? 'Skipped' : `${formatTime(start, timeZone)}${moved ? ' · moved' : ''}`}
        struck={skipped}
        mark={markOf(props, planned)}
        actions={
          skipped || moved
            ? { Undo: () => onChange({ skip: without(values.skip, date), moves: omit(values.moves, date) }) }
            : { Move: () => setMoving(date), Skip: () => onChange({ skip: [...values.skip, date] }) }
        }
      />
    );
  };
  return (
    <Column gap="xs">
      <RowGroup>{plan.dates.map(rowOf)}</RowGroup>
      <FieldError error={plan.errors.dates} />
      {!!moving && (
        <MoveDateSheet
          name={nameOfDate(moving, today)}
          date={moving}
          obstacles={obstaclesTo(props, moving)}
          onChoose={(startsAt) => onChange({ moves: { ...values.moves, [moving]: startsAt } })}
          onClose={() => setMoving(undefined)}
        />
      )}
    </Column>
  );
}

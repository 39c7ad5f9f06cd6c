import { dateAt, heldInterval, type PlannedChange, type VisitLength } from '@wellness/core';
import partition from 'lodash/partition';
import without from 'lodash/without';
import { useState, type ReactNode } from 'react';
import type { FreeTimes } from '../../types/freeTimes';
import { nameOfDate, nameOfStart } from '../../utils/format/repeats';
import { replacedTerms, type SeriesTerms } from '../../utils/schedule/replacedTerms';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { DateRow, markAt, MoveDateSheet, type Mark, type Obstacles } from './DateRow';
import { PlannedDates } from './PlannedDates';
import type { Following } from './useScope';

export interface EditedDatesProps {
  following: Following;
  /** Without the series' own dates, which the plan places anew. */
  freeTimes: FreeTimes;
  /** Whether the edit changes more than the start. */
  changesTerms: boolean;
  /** The chosen one's terms once it is saved. */
  terms: SeriesTerms;
  /** Whether it gives each date the length of `freeTimes`. */
  changesLength?: boolean;
}

const lengthAfter = ({ freeTimes, changesLength }: EditedDatesProps, change: PlannedChange): VisitLength =>
  changesLength && !change.skipped ? freeTimes.length : change.member;

function obstaclesTo(
  props: EditedDatesProps,
  change: PlannedChange,
  plan = props.following.changes,
): Obstacles {
  const others = plan.filter(({ member }) => member.id !== change.member.id);
  return {
    freeTimes: props.freeTimes,
    length: lengthAfter(props, change),
    others: others.map((other) => heldInterval(other.to, lengthAfter(props, other))),
  };
}

/** A date that keeps its time and length is not checked again. */
export function markOfChange(
  props: EditedDatesProps,
  change: PlannedChange,
  plan?: PlannedChange[],
): Mark | undefined {
  if (change.skipped || (change.to === change.from && !props.changesLength)) return undefined;
  return markAt(change.to, obstaclesTo(props, change, plan), props.following.refused);
}

/** Every date of an edit of "this and following", from and to. Each later one can be skipped or moved. */
export function EditedDates(props: EditedDatesProps): ReactNode {
  const { following, changesTerms, terms } = props;
  const { changes, proposed, choices, choose } = following;
  const { include, skip, moves } = choices;
  const { today, timeZone } = usePracticeClock();
  const [moving, setMoving] = useState<PlannedChange>();
  const [chosen] = changes;
  if (!chosen) return null;
  const nameOf = ({ from }: PlannedChange): string => nameOfDate(dateAt(from, timeZone), today);

  const lostBy = ({ member }: PlannedChange): string =>
    replacedTerms(member, chosen.member, terms).join(', ');

  function timeOf({ from, to, movedAlone }: PlannedChange): string {
    if (to !== from) return `From ${nameOfStart(from, timeZone, today)}`;
    return movedAlone ? 'Keeps its time, as it was moved alone' : 'Keeps its time';
  }

  function detailOf(change: PlannedChange): string {
    if (change.skipped) return 'Skipped: it stays as it is';
    return lostBy(change) ? `${timeOf(change)} · Loses its own ${lostBy(change)}` : timeOf(change);
  }

  function actionsOf(change: PlannedChange): Record<string, () => void> {
    const { member, from, to, movedAlone } = change;
    const { id } = member;
    if (change === chosen) return {};
    if ([...include, ...skip, ...moves.map((each) => each.id)].includes(id)) {
      const otherMoves = moves.filter((each) => each.id !== id);
      return {
        Undo: () => choose({ include: without(include, id), skip: without(skip, id), moves: otherMoves }),
      };
    }
    const canInclude = movedAlone && chosen?.to !== chosen?.from;
    const isChanged = to !== from || changesTerms;
    return {
      ...(canInclude && { Include: () => choose({ ...choices, include: [...include, id] }) }),
      ...((to !== from || markOfChange(props, change)) && { Move: () => setMoving(change) }),
      ...(isChanged && { Skip: () => choose({ ...choices, skip: [...skip, id] }) }),
    };
  }

  const rowOf = (change: PlannedChange): ReactNode => (
    <DateRow
      key={change.member.id}
      name={nameOf(change)}
      title={nameOfStart(change.to, timeZone, today)}
      detail={detailOf(change)}
      mark={markOfChange(props, change)}
      actions={actionsOf(change)}
    />
  );
  // A date that was surprising stays on top once it is dealt with, so that no row jumps away under her finger.
  const wereMarked = proposed
    .filter((each) => markOfChange(props, each, proposed))
    .map(({ member }) => member.id);
  const [surprising, rest] = partition(
    changes,
    (each) =>
      (each.movedAlone && each !== chosen) ||
      !!lostBy(each) ||
      wereMarked.includes(each.member.id) ||
      !!markOfChange(props, each),
  );
  return (
    <>
      <PlannedDates title="These dates change" surprising={surprising.map(rowOf)} rest={rest.map(rowOf)} />
      {moving && (
        <MoveDateSheet
          name={nameOf(moving)}
          date={dateAt(moving.to, timeZone)}
          obstacles={obstaclesTo(props, moving)}
          onChoose={(startsAt) =>
            choose({ ...choices, moves: [...moves, { id: moving.member.id, startsAt }] })
          }
          onClose={() => setMoving(undefined)}
        />
      )}
    </>
  );
}

import { dateAt, type PlannedChange } from '@wellness/core';
import partition from 'lodash/partition';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { nameOfDate, nameOfStart } from '../../utils/format/repeats';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { DateRow } from './DateRow';
import { PlannedDates } from './PlannedDates';
import type { Following } from './useScope';

/** The later ones that are cancelled too. */
export function laterCancelled<Member>({ changes }: Following<Member>): Member[] {
  return changes.slice(1).flatMap(({ member, skipped }) => (skipped ? [] : [member]));
}

/** Every date that cancelling "this and following" takes. Each later one can be kept. */
export function CancelledDates({
  following: { changes, choices, choose },
}: {
  following: Following;
}): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const [chosen] = changes;
  if (!chosen) return null;
  const rowOf = (change: PlannedChange): ReactNode => {
    const { member, from, movedAlone, skipped } = change;
    const outcome = skipped ? 'Kept' : 'To cancel';
    const toggle = (): void => choose({ ...choices, skip: xor(choices.skip, [member.id]) });
    return (
      <DateRow
        key={member.id}
        name={nameOfDate(dateAt(from, timeZone), today)}
        title={nameOfStart(from, timeZone, today)}
        detail={movedAlone ? `${outcome} · has a time of its own` : outcome}
        actions={change === chosen ? {} : { [skipped ? 'Undo' : 'Keep']: toggle }}
      />
    );
  };
  const [surprising, rest] = partition(changes, (each) => each.movedAlone && each !== chosen);
  return (
    <PlannedDates
      title="These dates are cancelled"
      surprising={surprising.map(rowOf)}
      rest={rest.map(rowOf)}
    />
  );
}

import { isoOf, type Interval, type TimeOff } from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import { precompiled } from '../database/precompiled';
import type { TimeOffRow } from '../database/tables';
import { MAX_TIME_OFF } from '../limits/sizes';

export const timeOff = new OwnedTable('timeOff', 'time off', MAX_TIME_OFF);

export function timeOffOf({ id, stamp, startsAt, endsAt, reason }: TimeOffRow): TimeOff {
  return { id, stamp, startsAt: isoOf(startsAt), endsAt: isoOf(endsAt), reason };
}

export const timeOffDuring = precompiled((db, args: Interval & { practitionerId: string }) =>
  db
    .selectFrom('timeOff')
    .select(['startsAt as start', 'endsAt as end'])
    .where('practitionerId', '=', args.practitionerId)
    .where('endsAt', '>', args.start)
    .where('startsAt', '<', args.end),
);

import { heldInterval, MINUTE_MS, visitInterval, type VisitLength } from '@wellness/core';
import { integer, type RowOf } from '../base/database/columns';

/** The time that an appointment or a class takes up. */
export const timeColumns = {
  startsAt: integer(),
  endsAt: integer(),
  /** The end of the buffer. */
  heldUntil: integer(),
};
export type Times = RowOf<typeof timeColumns>;

export function lengthOf({ startsAt, endsAt, heldUntil }: Times): VisitLength {
  return { durationMin: (endsAt - startsAt) / MINUTE_MS, bufferMin: (heldUntil - endsAt) / MINUTE_MS };
}

export function timesAt(start: number, length: VisitLength): Times {
  return {
    startsAt: start,
    endsAt: visitInterval(start, length).end,
    heldUntil: heldInterval(start, length).end,
  };
}

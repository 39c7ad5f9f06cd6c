import { flagColumn, integer, nullable, text, type RowOf } from '../base/database/columns';
import { precompiled, precompiledInsert } from '../base/database/precompiled';
import { declareTable, type Database } from '../base/database/tables';

const columns = {
  appointmentId: text(),
  practitionerId: text(),
  fullName: text(),
  email: text(),
  timeZone: nullable(text()),
  locale: nullable(text()),
  visitorHash: text(),
  requestHash: nullable(text()),
  /** Off for one that confirmed itself under a known client's name: their zone changes only once they have come. */
  setsClientClock: flagColumn(true),
  createdAt: integer(),
};

/** What a visitor typed with a booking. The link shown on their screen gives only this, never the client's record. */
export type OnlineBookingRow = RowOf<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    onlineBookings: OnlineBookingRow;
  }
}

export const onlineBookings = declareTable({
  name: 'onlineBookings',
  columns,
  whenClientIsErased: { foundBy: 'appointmentId', erase: 'row' },
});

export const insertOnlineBooking = precompiledInsert<OnlineBookingRow>(onlineBookings);

const selectBy = (column: 'appointmentId' | 'requestHash') =>
  precompiled((db, args: { value: string }) =>
    db.selectFrom('onlineBookings').selectAll().where(column, '=', args.value),
  );
const SELECT_BY = { appointmentId: selectBy('appointmentId'), requestHash: selectBy('requestHash') };

export async function findOnlineBooking(
  db: Database,
  by: keyof typeof SELECT_BY,
  value: string,
): Promise<OnlineBookingRow | undefined> {
  return (await SELECT_BY[by](db, { value }))[0];
}

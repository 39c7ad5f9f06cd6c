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
  /** A hash of the booking form's id, the service and the start, which tells a form that is sent again. */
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

const selectOfAppointment = precompiled((db, args: { appointmentId: string }) =>
  db.selectFrom('onlineBookings').selectAll().where('appointmentId', '=', args.appointmentId),
);

export async function findOnlineBooking(
  db: Database,
  appointmentId: string,
): Promise<OnlineBookingRow | undefined> {
  return (await selectOfAppointment(db, { appointmentId }))[0];
}

export const onlineBookingsWithHash = precompiled((db, args: { hash: string; formerHash: string }) =>
  db.selectFrom('onlineBookings').selectAll().where('requestHash', 'in', [args.hash, args.formerHash]),
);

import { integer, nullable, text, type RowOf } from '../base/database/columns';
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

export function findOnlineBooking(
  db: Database,
  by: 'appointmentId' | 'requestHash',
  value: string,
): Promise<OnlineBookingRow | undefined> {
  return db.selectFrom('onlineBookings').selectAll().where(by, '=', value).executeTakeFirst();
}

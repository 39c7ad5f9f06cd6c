import { OPEN_STATUSES } from '@wellness/core';
import { nullable, text, type RowOf } from '../base/database/columns';
import { declareTable, type Database, type Scope } from '../base/database/tables';
import { notFound } from '../base/refusal';
import type { Write } from '../base/runtime/writePractice';
import { hashToken, newToken } from '../base/secrets';

const columns = {
  appointmentId: text(),
  practitionerId: text(),
  fullName: text(),
  email: text(),
  visitorHash: text(),
  requestHash: nullable(text()),
};
const linkColumns = { tokenHash: text(), appointmentId: text() };

/** What a client typed with a booking. Their pages and mails use only this, never the client's record. */
export type OnlineBookingRow = RowOf<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    onlineBookings: OnlineBookingRow;
    manageTokens: RowOf<typeof linkColumns>;
  }
}

export const ONLINE_BOOKING_TABLES = [
  declareTable({
    name: 'onlineBookings',
    columns,
    whenClientIsErased: { foundBy: 'appointmentId', erase: 'row' },
  }),
  declareTable({
    name: 'manageTokens',
    columns: linkColumns,
    whenClientIsErased: 'goes with the row that it refers to',
  }),
];

export async function insertOnlineBooking(db: Database, booking: OnlineBookingRow): Promise<void> {
  await db.insertInto('onlineBookings').values(booking).execute();
}

export function findOnlineBooking(
  db: Database,
  by: 'appointmentId' | 'requestHash',
  value: string,
): Promise<OnlineBookingRow | undefined> {
  return db.selectFrom('onlineBookings').selectAll().where(by, '=', value).executeTakeFirst();
}

/** Ends the booking's private links and its mails. */
export async function revokeOnlineBooking({ db }: Scope, appointmentId: string): Promise<void> {
  await db.deleteFrom('onlineBookings').where('appointmentId', '=', appointmentId).execute();
}

/** Only hashes are stored, so each mail gets a link of its own. All of a booking's links work. */
export async function issueManageToken(db: Database, appointmentId: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('manageTokens')
    .values({ tokenHash: hashToken(token), appointmentId })
    .execute();
  return token;
}

export async function getBookingByToken(db: Database, token: string): Promise<OnlineBookingRow> {
  const booking = await db
    .selectFrom('manageTokens')
    .innerJoin('onlineBookings', 'onlineBookings.appointmentId', 'manageTokens.appointmentId')
    .selectAll('onlineBookings')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!booking) throw notFound('booking');
  return booking;
}

/** The starts of a visitor's upcoming bookings, soonest first. */
export async function upcomingStartsOf(
  { db, practitionerId, now }: Write,
  visitorHash: string,
): Promise<number[]> {
  const rows = await db
    .selectFrom('onlineBookings')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select('startsAt')
    .where('onlineBookings.practitionerId', '=', practitionerId)
    .where('visitorHash', '=', visitorHash)
    .where('startsAt', '>', now)
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('startsAt')
    .execute();
  return rows.map(({ startsAt }) => startsAt);
}

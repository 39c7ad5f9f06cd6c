import { visitPasses, type Interval } from '@wellness/core';
import { getPractitioner } from '../../accounts/practitioners';
import { untyped, type Tables } from '../../base/database/tables';
import type { Handlers, SignedInCall } from '../../base/http/handler';
import { countAttempt } from '../../base/limits/rateLimits';
import { clients, type ClientRow } from '../../clients/clients';
import { notes, type NoteRow } from '../../notes/notes';
import { ALL_TIME, batchesOf, instantsOf } from '../../reports/batches';
import { bookingBatchesOf } from '../../reports/bookingBatches';
import { paymentsMatching, sifted } from '../../reports/rows';
import { appointments, type AppointmentRow } from '../../schedule/appointments';
import {
  appointmentColumns,
  balanceColumns,
  clientColumns,
  noteColumns,
  paymentColumns,
  type BalanceLine,
  type NoteLine,
  type VisitLine,
} from './columns';
import { csvFile } from './csvFile';

/** Counts the download, and gives the practice's zone. */
async function startExport(call: SignedInCall): Promise<string> {
  await countAttempt(call.context, 'csvByAccount', call.practitionerId);
  return (await getPractitioner(call)).timeZone;
}

/** The rows that a batch of the caller's own rows refers to, by id. */
async function referredTo<Name extends keyof Tables>(
  call: SignedInCall,
  table: Name,
  references: (string | null)[],
): Promise<Map<string | null, Tables[Name]>> {
  const ids = [...new Set(references)].filter((id) => id !== null);
  if (ids.length === 0) return new Map();
  const rows = await call.heavy(() =>
    untyped(call.db).selectFrom<string>(table).selectAll().where('id', 'in', ids).execute(),
  );
  return new Map(rows.map((row) => [row.id as string, row as Tables[Name]]));
}

async function* visitLines(
  call: SignedInCall,
  batches: AsyncIterable<AppointmentRow[]>,
): AsyncGenerator<VisitLine[]> {
  for await (const visits of batches) {
    const idsOf = (column: 'clientId' | 'classId' | 'packId' | 'placeId') =>
      visits.map((visit) => visit[column]);
    const people = await referredTo(call, 'clients', idsOf('clientId'));
    const classes = await referredTo(call, 'classes', idsOf('classId'));
    const packs = await referredTo(call, 'packs', idsOf('packId'));
    const places = await referredTo(call, 'places', idsOf('placeId'));
    yield visits.map((visit) => ({
      visit,
      client: people.get(visit.clientId),
      groupClass: classes.get(visit.classId),
      pack: packs.get(visit.packId),
      place: places.get(visit.placeId),
    }));
  }
}

async function* noteLines(call: SignedInCall, batches: AsyncIterable<NoteRow[]>): AsyncGenerator<NoteLine[]> {
  for await (const rows of batches) {
    const idsOf = (column: 'clientId' | 'appointmentId') => rows.map((note) => note[column]);
    const people = await referredTo(call, 'clients', idsOf('clientId'));
    const visits = await referredTo(call, 'appointments', idsOf('appointmentId'));
    yield rows.map((note) => ({
      note,
      client: people.get(note.clientId),
      visit: visits.get(note.appointmentId),
    }));
  }
}

/** The clients who were added within a span, or have a booking in it. An imported client was added after their visits. */
async function* clientsWithin(call: SignedInCall, { start, end }: Interval): AsyncGenerator<ClientRow[]> {
  const wasAdded = ({ createdAt }: ClientRow): boolean => createdAt >= start && createdAt < end;
  const bookedAmong = (ids: string[]) =>
    call.db
      .selectFrom('appointments')
      .select('clientId')
      .distinct()
      .where('clientId', 'in', ids)
      .where('startsAt', '>=', start)
      .where('startsAt', '<', end)
      .execute();
  for await (const rows of batchesOf(call, clients.select(call), 'createdAt', ALL_TIME)) {
    const others = rows.filter((client) => !wasAdded(client)).map(({ id }) => id);
    const bookings = others.length > 0 ? await call.heavy(() => bookedAmong(others)) : [];
    const booked = new Set(bookings.map(({ clientId }) => clientId));
    yield rows.filter((client) => wasAdded(client) || booked.has(client.id));
  }
}

async function* balanceLines(call: SignedInCall): AsyncGenerator<BalanceLine[]> {
  for await (const rows of batchesOf(call, clients.select(call), 'createdAt', ALL_TIME))
    yield rows.flatMap((client) => clients.recordOf(client).balances.map((balance) => ({ client, balance })));
}

export const csvHandlers = {
  async exportClients(call) {
    const timeZone = await startExport(call);
    return csvFile(
      clientColumns(timeZone),
      clientsWithin(call, instantsOf(call.query, timeZone)),
      call.query,
    );
  },

  async exportAppointments(call) {
    const timeZone = await startExport(call);
    const inRange = bookingBatchesOf(call, appointments.select(call), instantsOf(call.query, timeZone));
    const batches = sifted(inRange, (visit) => visitPasses(visit, call.query));
    return csvFile(appointmentColumns(timeZone), visitLines(call, batches), call.query);
  },

  async exportNotes(call) {
    const timeZone = await startExport(call);
    const batches = batchesOf(call, notes.select(call), 'createdAt', instantsOf(call.query, timeZone));
    return csvFile(noteColumns(timeZone), noteLines(call, batches), call.query);
  },

  async exportPayments(call) {
    const timeZone = await startExport(call);
    return csvFile(paymentColumns(timeZone), paymentsMatching(call, call.query), call.query);
  },

  async exportBalances(call) {
    await startExport(call);
    return csvFile(balanceColumns, balanceLines(call), call.query);
  },
} satisfies Partial<Handlers>;

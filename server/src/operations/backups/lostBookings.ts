import { PLAIN_LOCALE, wordMoment } from '@wellness/core';
import { sql } from 'kysely';
import type { Database } from '../../base/database/tables';

interface Practice {
  id: string;
  email: string;
  displayName: string;
  timeZone: string;
  isRestored: number;
  lostClients: number;
  lostNotes: number;
}

interface LostBooking {
  startsAt: number;
  status: string;
  service: string;
  client: string;
  phone: string | null;
  email: string | null;
  restoredStart: number | null;
  restoredStatus: string;
  restoredService: string;
  restoredClient: string | null;
}

const PRACTICES = sql<Practice>`
  select id, email, "displayName", "timeZone",
    id in (select id from restored.practitioners) as "isRestored",
    (select count(*) from main.clients where "practitionerId" = practice.id
      and id not in (select id from restored.clients)) as "lostClients",
    (select count(*) from main."progressNotes" note left join restored."progressNotes" kept using (id)
      where note."practitionerId" = practice.id and note.body is not kept.body) as "lostNotes"
  from main.practitioners practice where "deletionRequestedAt" is null order by email`;

// An erased client's bookings drop out by the join. One that was made and cancelled since is no loss.
const bookingsOf = (practitionerId: string) => sql<LostBooking>`
  select was."startsAt", was.status, service.name as service,
    client."fullName" as client, client.phone, client.email,
    kept."startsAt" as "restoredStart", kept.status as "restoredStatus",
    (select name from restored.services where id = kept."serviceId") as "restoredService",
    (select "fullName" from restored.clients where id = kept."clientId") as "restoredClient"
  from main.appointments was
    join main.clients client on client.id = was."clientId"
    join main.services service on service.id = was."serviceId"
    left join restored.appointments kept on kept.id = was.id
  where was."practitionerId" = ${practitionerId} and (kept.id is not null or was.status <> 'cancelled')
    and (was."startsAt", was.status, was."clientId", was."serviceId")
      is not (kept."startsAt", kept.status, kept."clientId", kept."serviceId")
  order by was."startsAt"`;

function describeBooking(booking: LostBooking, timeZone: string): string {
  const visit = (start: number, ...details: (string | null)[]): string =>
    [wordMoment(start, { timeZone: timeZone, locale: PLAIN_LOCALE }), ...details].filter(Boolean).join(', ');
  const { startsAt, status, service, client, phone, email, restoredStart } = booking;
  const restored =
    restoredStart === null
      ? 'missing'
      : visit(restoredStart, booking.restoredStatus, booking.restoredService, booking.restoredClient);
  return `- Was: ${visit(startsAt, status, service, client, phone, email)}\n  Now: ${restored}`;
}

function describePractice(practice: Practice, bookings: LostBooking[]): string {
  const { displayName, email, timeZone, isRestored, lostClients, lostNotes } = practice;
  return [
    `${displayName} <${email}> (${timeZone})`.trim(),
    !isRestored && 'This account is newer than the backup, and must be created again.',
    `Lost: bookings made or changed ${bookings.length}, clients added ${lostClients}, notes written or changed ${lostNotes}`,
    ...bookings.map((booking) => describeBooking(booking, timeZone)),
  ]
    .filter(Boolean)
    .join('\n');
}

export interface Losses {
  bookings: number;
  /** A section for each practitioner who lost something. It names clients. */
  sections: string[];
}

/** Compares the file that is being replaced with the one that takes its place. */
export async function findLosses(replaced: Database, restoredFile: string): Promise<Losses> {
  await sql`attach ${restoredFile} as restored`.execute(replaced);
  const losses: Losses = { bookings: 0, sections: [] };
  for (const practice of (await PRACTICES.execute(replaced)).rows) {
    const { rows: bookings } = await bookingsOf(practice.id).execute(replaced);
    losses.bookings += bookings.length;
    if (!practice.isRestored || bookings.length + practice.lostClients + practice.lostNotes > 0)
      losses.sections.push(describePractice(practice, bookings));
  }
  return losses;
}

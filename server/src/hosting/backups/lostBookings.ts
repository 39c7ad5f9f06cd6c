import { dateOfDayNumber, PLAIN_LOCALE, wordMoment } from '@wellness/core';
import { sql } from 'kysely';
import type { Database } from '../../base/database/tables';
import { wordMoney } from '../../documents/words';
import type { PaymentRow } from '../../money/payments';
import { hasTable } from './hasTable';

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
      where note."practitionerId" = practice.id and note.version is not kept.version) as "lostNotes"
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

type LostPayment = PaymentRow & { isRestored: number };

const paymentsOf = (practitionerId: string) => sql<LostPayment>`
  select was.*, kept.id is not null as "isRestored"
  from main.payments was left join restored.payments kept on kept.id = was.id
  where was."practitionerId" = ${practitionerId} and (was."voidedAt" is null) = (kept.id is null)
    and kept."voidedAt" is null
  order by was."receiptNumber"`;

const responsesOf = (practitionerId: string) => sql`
  select id from main."formResponses"
  where "practitionerId" = ${practitionerId} and id not in (select id from restored."formResponses")`;

function describePayment(payment: LostPayment): string {
  const { receiptNumber, isRestored, paidDay, clientName, item, method, tipMinor, currency } = payment;
  const details = [
    ...[dateOfDayNumber(paidDay), clientName, item, method, wordMoney(payment.amountMinor, currency)],
    tipMinor && `tip ${wordMoney(tipMinor, currency)}`,
  ];
  const fate = isRestored ? 'was void, and now counts' : 'is missing';
  return `- Receipt ${receiptNumber} ${fate}: ${details.filter(Boolean).join(', ')}`;
}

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

/** Undefined if it lost nothing. */
function describePractice(
  { displayName, email, timeZone, isRestored, lostClients, lostNotes }: Practice,
  bookings: LostBooking[],
  payments: LostPayment[],
  responses: unknown[],
): string | undefined {
  const counts = Object.entries({
    'bookings made or changed': bookings.length,
    'clients added': lostClients,
    'notes written or changed': lostNotes,
    'payments recorded or voided': payments.length,
    'forms answered': responses.length,
  });
  if (isRestored && counts.every(([, count]) => count === 0)) return undefined;
  return [
    `${displayName} <${email}> (${timeZone})`.trim(),
    !isRestored && 'This account is newer than the backup, and must be created again.',
    `Lost: ${counts.map((count) => count.join(' ')).join(', ')}`,
    ...bookings.map((booking) => describeBooking(booking, timeZone)),
    ...payments.map(describePayment),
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
  const [hasPayments, hasForms] = [await hasTable(replaced, 'payments'), await hasTable(replaced, 'forms')];
  await sql`attach ${restoredFile} as restored`.execute(replaced);
  const losses: Losses = { bookings: 0, sections: [] };
  for (const practice of (await PRACTICES.execute(replaced)).rows) {
    const { rows: bookings } = await bookingsOf(practice.id).execute(replaced);
    const payments = hasPayments ? (await paymentsOf(practice.id).execute(replaced)).rows : [];
    const responses = hasForms ? (await responsesOf(practice.id).execute(replaced)).rows : [];
    const section = describePractice(practice, bookings, payments, responses);
    losses.bookings += bookings.length;
    if (section) losses.sections.push(section);
  }
  return losses;
}

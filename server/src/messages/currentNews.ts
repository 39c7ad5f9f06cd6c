import { confirmedStartOf, isoOf, newsOf, type News, type VisitFacts } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { clientMails, mailsAbout, type ClientMailRow } from './clientMails';

/** What a mail says now that its turn has come. */
export interface CurrentNews {
  news: News;
  visit: VisitFacts;
  known: VisitFacts | null;
}

const knownBefore = ({ known }: ClientMailRow): VisitFacts | null =>
  known ? (JSON.parse(known) as VisitFacts) : null;

/**
 * Of several mails about one visit that are waiting, as after an outage, only the last is sent. It tells the
 * difference between now and what the client last knew, which includes whatever they did themselves.
 */
async function foldWaitingMails(write: Write, mail: ClientMailRow): Promise<ClientMailRow | undefined> {
  const waiting = (await mailsAbout(write, mail)).filter(
    ({ status, about }) => status === 'waiting' && about !== 'reminder',
  );
  const last = waiting.pop();
  if (!last || waiting.length === 0) return last;
  for (const overtaken of waiting)
    await clientMails.update(write, overtaken, { status: 'skipped', reason: 'outdated' });
  const first = waiting[waiting.findLastIndex(({ actor }) => actor === 'client') + 1] ?? last;
  // A visit that was booked and cancelled before the client heard of it needs no mail at all.
  if (first.about === 'confirmation' && !first.known && last.about === 'cancellation')
    return void (await clientMails.update(write, last, { status: 'skipped', reason: 'outdated' }));
  return clientMails.update(write, last, { known: first.known });
}

function asCancelled(visit: VisitFacts | null): VisitFacts | null {
  if (!visit) return null;
  const startsAt = visit.movedFrom ?? visit.startsAt;
  const endsAt = isoOf(Date.parse(startsAt) + Date.parse(visit.endsAt) - Date.parse(visit.startsAt));
  return { ...visit, startsAt, endsAt, movedFrom: null, status: 'cancelled', cancelledBy: 'practitioner' };
}

function reminderOf(mail: ClientMailRow, appointment: AppointmentRow, now: number): CurrentNews | undefined {
  const isStillOn =
    appointment.clientId === mail.clientId &&
    confirmedStartOf(appointment) === mail.startsAt &&
    now < mail.startsAt;
  return isStillOn ? { news: 'reminder', visit: appointments.recordOf(appointment), known: null } : undefined;
}

/** Gives nothing if the mail is no longer true, or another will say it. */
export async function currentNewsOf(
  write: Write,
  queued: ClientMailRow,
  appointment: AppointmentRow,
): Promise<CurrentNews | undefined> {
  if (queued.about === 'reminder') return reminderOf(queued, appointment, write.now);
  const mail = await foldWaitingMails(write, queued);
  if (mail?.id !== queued.id) return undefined;
  const known = knownBefore(mail);
  // Once it is another client's, the first learns nothing of it but that their own booking is off.
  const visit =
    appointment.clientId === mail.clientId
      ? appointments.recordOf(appointment)
      : asCancelled(knownBefore(queued));
  // It may have been cancelled or given away with the wish that the client is not told.
  if (!visit || (visit.status === 'cancelled') !== (mail.about === 'cancellation')) return undefined;
  const news = newsOf(known, visit);
  return news ? { news, visit, known } : undefined;
}

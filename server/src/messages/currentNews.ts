import { confirmedStartOf, isoOf, newsOf, unsettledOf, type News, type VisitFacts } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { clientMails, knownBefore, mailsAbout, type ClientMailRow } from './clientMails';

/** What a mail says now that its turn has come. */
export interface CurrentNews {
  /** The visit's entry in the log, with what it has taken over from earlier entries. */
  mail: ClientMailRow;
  news: News;
  visit: VisitFacts;
  known: VisitFacts | null;
}

/**
 * Of several mails about one visit that are waiting, as after an outage, only the last is sent. It tells the
 * difference between now and what the client last knew, which includes whatever they did themselves.
 */
export async function foldWaitingMails(
  write: Write,
  mail: ClientMailRow,
  visit: VisitFacts,
): Promise<ClientMailRow | undefined> {
  const all = (await mailsAbout(write, mail)).filter(
    ({ about, status }) => about !== 'reminder' || status === 'sent',
  );
  const waiting = all.filter(({ status }) => status === 'waiting');
  const last = waiting.pop();
  if (!last) return undefined;
  const untold = unsettledOf(all).filter(({ mustBeTold }) => mustBeTold);
  const earlier = all.filter(
    (each) => each.sequence < last.sequence && (waiting.includes(each) || untold.includes(each)),
  );
  if (earlier.length === 0) return last;
  for (const overtaken of earlier)
    await clientMails.update(
      write,
      overtaken,
      overtaken.status === 'waiting' ? { status: 'skipped', reason: 'outdated' } : { dismissed: true },
    );

  const unheard = [...earlier.slice(earlier.findLastIndex(({ actor }) => actor === 'client') + 1), last];
  const [first = last] = unheard;
  // A client who booked by phone knows the time that was agreed, although its confirmation was held up.
  const agreed = first.reason || last.about === 'cancellation' ? unheard.find(({ known }) => known) : first;
  // Undoing a change that no mail carried is still confirmed, since the client may have heard of it some other way.
  const needsConfirming =
    (first.status !== 'waiting' || !first.known) && !newsOf(knownBefore(agreed ?? first), visit);
  return clientMails.update(write, last, {
    known: needsConfirming ? null : (agreed?.known ?? null),
    message: unheard.findLast(({ message }) => message)?.message,
    mustBeTold: unheard.some(({ mustBeTold }) => mustBeTold),
  });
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
  return isStillOn
    ? { mail, news: 'reminder', visit: appointments.recordOf(appointment), known: null }
    : undefined;
}

/** Gives nothing if the mail is no longer true, or another will say it. */
export async function currentNewsOf(
  write: Write,
  queued: ClientMailRow,
  appointment: AppointmentRow,
): Promise<CurrentNews | undefined> {
  if (queued.about === 'reminder') return reminderOf(queued, appointment, write.now);
  const mail = await foldWaitingMails(write, queued, appointments.recordOf(appointment));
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
  return news ? { mail, news, visit, known } : undefined;
}

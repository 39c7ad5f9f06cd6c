import { isOpen } from '../scheduling/status';
import type { Appointment } from '../schemas/appointment';
import type { ClientMail, VisitFacts } from '../schemas/clientMail';

export function factsOf(visit: VisitFacts): VisitFacts {
  const { status, startsAt, endsAt, movedFrom, serviceName, priceMinor, currency, placeId, cancelledBy } =
    visit;
  return { status, startsAt, endsAt, movedFrom, serviceName, priceMinor, currency, placeId, cancelledBy };
}

export type News =
  | 'requested'
  | 'confirmed'
  | 'declined'
  | 'cancelled'
  | 'moved'
  | 'requestMoved'
  | 'moveRequested'
  | 'oldTimeStands'
  | 'changed'
  | 'reminder';

/** What there is to tell someone who last knew the visit as `known`, or not at all. Null if nothing differs. */
export function newsOf(known: VisitFacts | null, visit: VisitFacts): News | null {
  const wasRequest = known?.status === 'requested' && !known.movedFrom;
  if (visit.status === 'cancelled')
    return wasRequest && visit.cancelledBy === 'practitioner' ? 'declined' : 'cancelled';
  const moved = known?.startsAt !== visit.startsAt;
  if (visit.movedFrom && moved) return 'moveRequested';
  if (!known) return visit.status === 'requested' ? 'requested' : 'confirmed';
  if (known.movedFrom && !visit.movedFrom)
    return known.movedFrom === visit.startsAt ? 'oldTimeStands' : 'moved';
  if (wasRequest && visit.status === 'confirmed') return 'confirmed';
  if (moved) return wasRequest ? 'requestMoved' : 'moved';
  const terms = ['endsAt', 'serviceName', 'priceMinor', 'currency', 'placeId'] as const;
  return terms.some((term) => known[term] !== visit[term]) ? 'changed' : null;
}

/** Past entries send nothing, but a client must hear that a visit under way is off. */
export function isWorthTelling({ status, startsAt, endsAt }: VisitFacts, now: number): boolean {
  return status === 'cancelled' ? Date.parse(endsAt) > now : isOpen(status) && Date.parse(startsAt) > now;
}

/** Whether a client is mailed about an appointment unasked. The server goes by this, and the app says so beforehand. */
export function isMailed(
  practice: { messageClients: boolean | number },
  client: { email: string | null; messages: boolean } | undefined,
  source: Appointment['source'],
): boolean {
  return !!client?.email && client.messages && (!!practice.messageClients || source === 'platform');
}

type Outcome = Pick<ClientMail, 'status' | 'reason'> & { mustBeTold: boolean | number };

/** A message that should have reached its client has not: it failed, is held up, or had no way to go. */
export function isStuck({ status, reason, mustBeTold }: Outcome): boolean {
  if (status === 'skipped') return !!mustBeTold && reason !== 'outdated';
  return status === 'failed' || (status === 'waiting' && !!reason);
}

/** The messages left to deal with, among one client's about one subject, oldest first. A sent message settles all before it. */
export function unsettledOf<Mail extends Outcome & { dismissed: boolean | number }>(mails: Mail[]): Mail[] {
  return mails
    .slice(mails.map(({ status }) => status).lastIndexOf('sent') + 1)
    .filter((mail) => isStuck(mail) && !mail.dismissed);
}

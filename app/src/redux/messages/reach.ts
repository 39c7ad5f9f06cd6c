import { isMailed, isWorthTelling, newsOf, type Appointment, type VisitFacts } from '@wellness/core';
import { asCancelled } from '../../utils/schedule/waitingMoves';
import { selectPractitioner } from '../practice/selectors';
import type { RootState } from '../state';

/** A visit as a client would hear of it. */
export type ClientsVisit = VisitFacts & Pick<Appointment, 'clientId' | 'source'>;

export type WhyNoMail = 'no_email' | 'no_mail_server' | 'off_for_practice' | 'off_for_client' | 'time_passed';

/** Why a client is not mailed about a visit unasked. Nothing, if they are. */
export function selectWhyNoMail(state: RootState, visit: ClientsVisit, now: number): WhyNoMail | undefined {
  const practice = selectPractitioner(state);
  const client = state.records.clients[visit.clientId ?? ''];
  if (!isWorthTelling(visit, now)) return 'time_passed';
  if (!practice || !client?.email) return 'no_email';
  if (state.server.sendsMail === false) return 'no_mail_server';
  if (isMailed(practice, client, visit.source)) return undefined;
  return client.messages === false ? 'off_for_client' : 'off_for_practice';
}

/** Why a client cannot be mailed a receipt or a statement, even at the practitioner's wish. */
export function selectWhyNoDocument(state: RootState, clientId: string): WhyNoMail | undefined {
  if (state.server.sendsMail === false) return 'no_mail_server';
  return state.records.clients[clientId]?.email ? undefined : 'no_email';
}

/** The news that an edit makes, for each client concerned. A note is news to nobody. */
export function newsOfEdit(before: Appointment | undefined, after: ClientsVisit): ClientsVisit[] {
  if (!before) return [after];
  // For the first client it is cancelled, and for the second it is a booking by the practice.
  if (before.clientId !== after.clientId) return [asCancelled(before), { ...after, source: 'practitioner' }];
  return newsOf({ ...before, placeId: before.placeId ?? null }, after) ? [after] : [];
}

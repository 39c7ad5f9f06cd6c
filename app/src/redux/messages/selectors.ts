import { createSelector } from '@reduxjs/toolkit';
import { isStuck, isWorthTelling, unsettledOf, type Appointment, type ClientMail } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

const NO_MAILS: ClientMail[] = [];

/** A client's receipt or statement, or their link to a form. */
export type MailedDocument = Pick<ClientMail, 'paymentId' | 'period'> & {
  clientId: string;
  formId?: string | null;
};

/** A key that all mails about one appointment, or with one document, share. */
export function subjectOf({
  appointmentId,
  paymentId,
  formId,
  clientId,
  period,
}: Partial<ClientMail>): string {
  if (formId) return `${clientId} ${formId}`;
  return appointmentId ?? (period ? `${clientId} ${period.from} ${period.to}` : `receipt ${paymentId}`);
}

const selectMailsBySubject = createSelector([(state: RootState) => state.records.clientMails], (mails) =>
  groupBy(mails, subjectOf),
);

const inOrder = (mails: ClientMail[]): ClientMail[] =>
  sortedBy(mails, ({ createdAt, stamp }) => createdAt + String(stamp).padStart(16, '0'));

/** An appointment's mail, oldest first. */
export const selectMailsOf = createSelector(
  [(state: RootState, appointmentId: string) => selectMailsBySubject(state)[appointmentId] ?? NO_MAILS],
  inOrder,
);

/** The mail with one document, oldest first. */
export function selectMailsWith(state: RootState, document: MailedDocument): ClientMail[] {
  return selectMailsOf(state, subjectOf(document));
}

/** A client's statements of any period, oldest first. */
export const selectMailedStatements = createSelector(
  [(state: RootState) => state.records.clientMails, (_: RootState, clientId: string) => clientId],
  (mails, clientId) =>
    inOrder(Object.values(mails).filter((mail) => mail.period && mail.clientId === clientId)),
);

/** Whether a mail has been sent, or is about to be. */
export const isOnItsWay = (mail: ClientMail): boolean =>
  mail.status === 'sent' || (mail.status === 'waiting' && !isStuck(mail));

/** What is stuck of one client's mail about one subject, or about visits that were mailed together. Oldest first. */
export type StuckMail = [ClientMail, ...ClientMail[]];

export const selectUnsettledBySubject = createSelector([selectMailsBySubject], (bySubject) =>
  Object.values(bySubject)
    .filter((mails) => mails.some(isStuck))
    .flatMap((mails) => Object.values(groupBy(inOrder(mails), 'clientId')))
    .map(unsettledOf)
    .filter((mails): mails is StuckMail => mails.length > 0),
);

/** Whether any of these mails holds news that the client must be told. */
export const isOwed = (mails: StuckMail): boolean => mails.some(({ mustBeTold }) => mustBeTold);

/** Other mail that did not go, such as a reminder or a receipt. A mail has a record for each visit that it is about. */
export const selectStuckMail = createSelector([selectUnsettledBySubject], (bySubject) => {
  const sentAs = (mails: StuckMail): string =>
    mails[0].appointmentId ? `${mails[0].clientId} ${mails.at(-1)?.createdAt}` : subjectOf(mails[0]);
  const others = bySubject.filter((mails) => !isOwed(mails));
  return Object.values(groupBy(others, sentAs)).map((together) => inOrder(together.flat()) as StuckMail);
});

/** Whether asking for a mail would send one. That works also in a practice that mails nobody unasked. */
export function selectCanMailNow(state: RootState, appointment: Appointment, now: number): boolean {
  const client = state.records.clients[appointment.clientId ?? ''];
  return (
    !!state.server.sendsMail &&
    !!client?.email &&
    client.messages &&
    isWorthTelling(appointment, now) &&
    !selectMailsOf(state, appointment.id).some(
      ({ clientId, status }) => clientId === client.id && status === 'waiting',
    )
  );
}

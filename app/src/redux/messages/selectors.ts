import { createSelector } from '@reduxjs/toolkit';
import { isWorthTelling, type Appointment, type ClientMail } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

const NO_MAILS: ClientMail[] = [];

const selectMailsByAppointment = createSelector([(state: RootState) => state.records.clientMails], (mails) =>
  groupBy(mails, 'appointmentId'),
);

const inOrder = (mails: ClientMail[]): ClientMail[] =>
  sortedBy(mails, ({ createdAt, stamp }) => createdAt + String(stamp).padStart(16, '0'));

/** An appointment's mail, oldest first. */
export const selectMailsOf = createSelector(
  [(state: RootState, appointmentId: string) => selectMailsByAppointment(state)[appointmentId] ?? NO_MAILS],
  inOrder,
);

/** It failed, or something is holding it up. */
export const isStuck = ({ status, reason }: ClientMail): boolean =>
  status === 'failed' || (status === 'waiting' && !!reason);

/** It has left, or is about to. */
export const isOnItsWay = (mail: ClientMail): boolean =>
  mail.status === 'sent' || (mail.status === 'waiting' && !isStuck(mail));

/** What is stuck of one client's mail about an appointment, or about several that were mailed together. Oldest first. */
export type StuckMail = [ClientMail, ...ClientMail[]];

/** Once a later mail has reached the client, an earlier one needs nothing more. */
const selectStuckByVisit = createSelector([selectMailsByAppointment], (byAppointment) =>
  Object.values(byAppointment)
    .filter((mails) => mails.some(isStuck))
    .flatMap((mails) => Object.values(groupBy(inOrder(mails), 'clientId')))
    .map((mails) =>
      mails
        .slice(mails.findLastIndex(({ status }) => status === 'sent') + 1)
        .filter((mail) => isStuck(mail) && !mail.dismissed),
    )
    .filter((mails): mails is StuckMail => mails.length > 0),
);

/** Mail that the practitioner has yet to deal with. A mail has a record for each visit that it is about. */
export const selectStuckMail = createSelector([selectStuckByVisit], (byVisit) =>
  Object.values(groupBy(byVisit, (mails) => `${mails[0].clientId} ${mails.at(-1)?.createdAt}`)).map(
    (together) => inOrder(together.flat()) as StuckMail,
  ),
);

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

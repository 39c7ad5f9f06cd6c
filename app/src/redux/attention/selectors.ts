import { createSelector } from '@reduxjs/toolkit';
import { DAY_MS, isoOf, type Appointment, type LocalDate } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import type { ScheduleEntry } from '../../utils/schedule/waitingMoves';
import {
  selectAppointmentsByDay,
  selectAppointmentsInOrder,
  selectConfirmedVisits,
  selectRequests,
} from '../appointments/selectors';
import { selectDuplicateNeeds, type DuplicateNeed } from '../clients/needs';
import { selectImportNeeds, type ImportNeed } from '../imports/needs';
import { selectFormNeeds, type FormNeed } from '../intake/needs';
import { selectWhyNoMail } from '../messages/reach';
import { isStuck, selectMailsOf, selectStuckMail, type StuckMail } from '../messages/selectors';
import { selectCalendarNeeds, type CalendarNeed } from '../outsideCalendars/needs';
import { selectPractitioner } from '../practice/selectors';
import { selectEndingSeries, type EndingSeries } from '../regulars/selectors';
import { selectMustConfirmEmail } from '../server/selectors';
import { selectActiveServices } from '../services/selectors';
import type { RootState } from '../state';

const UNMARKED_DAYS = 14;
const FEW_APPOINTMENTS = 5;

export type Need =
  | ImportNeed
  | DuplicateNeed
  | CalendarNeed
  | FormNeed
  | { kind: 'confirmEmail' | 'askAboutMessages'; key: string }
  | { kind: 'request' | 'unmarked'; key: string; visit: ScheduleEntry }
  | { kind: 'register'; key: string; classId: string; seats: Appointment[] }
  | { kind: 'seriesEnding'; key: string; ending: EndingSeries }
  | { kind: 'mail'; key: string; mails: StuckMail };

const selectConfirmedSeats = createSelector([selectAppointmentsInOrder], (appointments) =>
  appointments.filter(({ classId, status }) => classId && status === 'confirmed'),
);

/** All that waits for the practitioner, with what clients are waiting on before what is only bookkeeping. */
export const selectNeeds = createSelector(
  [
    selectMustConfirmEmail,
    (state: RootState) => selectPractitioner(state)?.askAboutMessages,
    selectRequests,
    selectStuckMail,
    selectConfirmedVisits,
    selectConfirmedSeats,
    selectEndingSeries,
    selectCalendarNeeds,
    selectFormNeeds,
    selectImportNeeds,
    selectDuplicateNeeds,
    (_: RootState, now: number) => now,
  ],
  (
    mustConfirm,
    mustAsk,
    requests,
    stuck,
    confirmed,
    seats,
    endings,
    calendars,
    forms,
    imports,
    duplicates,
    now,
  ): Need[] => {
    const [nowIso, since] = [isoOf(now), isoOf(now - UNMARKED_DAYS * DAY_MS)];
    const about = (kind: 'request' | 'unmarked') => (visit: ScheduleEntry) => ({
      kind,
      key: visit.id,
      visit,
    });
    const [coming, passed] = partition(requests, ({ startsAt }) => startsAt > nowIso);
    const isUnmarked = ({ startsAt, endsAt, movingTo }: ScheduleEntry): boolean =>
      startsAt >= since && endsAt <= nowIso && !movingTo;
    const unmarked = confirmed.filter((visit) => isUnmarked(visit) && !visit.classId);
    const registers = Object.entries(groupBy(seats.filter(isUnmarked), 'classId'));
    // The row about the unconfirmed email speaks for all the mail that it holds up.
    const ownRow = ([{ status, reason }]: StuckMail) =>
      status !== 'waiting' || reason !== 'email_unconfirmed';
    return [
      ...(mustConfirm ? [{ kind: 'confirmEmail', key: 'confirmEmail' } as const] : []),
      ...(mustAsk ? [{ kind: 'askAboutMessages', key: 'askAboutMessages' } as const] : []),
      ...coming.map(about('request')),
      ...stuck.filter(ownRow).map((mails) => ({ kind: 'mail', key: mails[0].id, mails }) as const),
      ...calendars,
      ...forms,
      ...imports,
      ...passed.reverse().map(about('request')),
      ...endings.map((ending) => ({ kind: 'seriesEnding', key: ending.series.id, ending }) as const),
      ...registers
        .reverse()
        .map(([classId, ofClass]) => ({ kind: 'register', key: classId, classId, seats: ofClass }) as const),
      ...unmarked.reverse().map(about('unmarked')),
      ...duplicates,
    ];
  },
);

/** A day's confirmed visits of which no mail reminds the client. */
export function selectUnreminded(state: RootState, date: LocalDate, now: number): ScheduleEntry[] {
  const { messageClients, clientReminderHours } = selectPractitioner(state) ?? {};
  const reminds = messageClients && !!clientReminderHours && !selectMustConfirmEmail(state);
  const isReminded = (visit: ScheduleEntry): boolean => {
    if (!reminds || selectWhyNoMail(state, visit, now)) return false;
    const last = selectMailsOf(state, visit.id).findLast(({ clientId }) => clientId === visit.clientId);
    return !last || !isStuck(last);
  };
  return (selectAppointmentsByDay(state).get(date) ?? []).filter(
    (visit) => visit.status === 'confirmed' && !isReminded(visit),
  );
}

/** A new practice that has something to offer, and may not know that clients can book it themselves. */
export function selectHasYetToGoOnline(state: RootState): boolean {
  const services = selectActiveServices(state);
  return (
    services.length > 0 &&
    !services.some(({ bookableOnline }) => bookableOnline) &&
    selectAppointmentsInOrder(state).length < FEW_APPOINTMENTS
  );
}

import { createSelector } from '@reduxjs/toolkit';
import { addDays, dateAt, DAY_MS, isoOf, isStuck, type Appointment } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { shallowEqual } from 'react-redux';
import type { ScheduleEntry } from '../../utils/schedule/waitingMoves';
import { selectLacksPermission } from '../alerts/selectors';
import {
  selectAppointmentsByDay,
  selectAppointmentsInOrder,
  selectConfirmedVisits,
  selectRequests,
} from '../appointments/selectors';
import { selectDuplicateNeeds, type DuplicateNeed } from '../clients/needs';
import { selectFormNeeds, type FormNeed } from '../forms/needs';
import { selectImportNeeds, type ImportNeed } from '../import/needs';
import { selectWhyNoMail } from '../messages/reach';
import { selectMailsOf, selectStuckMail, type StuckMail } from '../messages/selectors';
import { selectUntold, type Untold } from '../messages/untold';
import { selectUnsavedNotes } from '../notes/selectors';
import { selectCalendarNeeds, type CalendarNeed } from '../outsideCalendars/needs';
import { selectPractitioner, selectTimeZone } from '../practice/selectors';
import { selectEndingSeries, type EndingSeries } from '../series/selectors';
import { selectMustConfirmEmail } from '../server/selectors';
import type { RootState } from '../state';

const UNMARKED_DAYS = 14;

type SetupNeed = 'unsavedNotes' | 'permission' | 'confirmEmail' | 'askAboutMessages';

export type Need =
  | ImportNeed
  | DuplicateNeed
  | CalendarNeed
  | FormNeed
  | { kind: SetupNeed; key: string }
  | { kind: 'request' | 'unmarked'; key: string; visit: ScheduleEntry }
  | { kind: 'register'; key: string; classId: string; seats: Appointment[] }
  | { kind: 'texts'; key: string; visits: ScheduleEntry[] }
  | { kind: 'seriesEnding'; key: string; endings: EndingSeries[] }
  | { kind: 'untold'; key: string; clients: Untold[] }
  | { kind: 'mail'; key: string; mails: StuckMail };

const selectNow = (_: RootState, now: number): number => now;

const about =
  (kind: 'request' | 'unmarked') =>
  (visit: ScheduleEntry): Need => ({ kind, key: visit.id, visit });

const selectSetupNeeds = createSelector(
  [
    (state: RootState) => selectUnsavedNotes(state).count > 0 && 'unsavedNotes',
    (state: RootState) => selectLacksPermission(state) && 'permission',
    (state: RootState) => selectMustConfirmEmail(state) && 'confirmEmail',
    (state: RootState) => !!selectPractitioner(state)?.askAboutMessages && 'askAboutMessages',
  ],
  (...kinds): Need[] => kinds.flatMap((kind) => (kind ? { kind, key: kind } : [])),
);

const selectMailNeeds = createSelector([selectUntold, selectStuckMail], (clients, stuck): Need[] => [
  ...(clients.length > 0 ? [{ kind: 'untold', key: 'untold', clients } as const] : []),
  ...stuck
    // The row about the unconfirmed email speaks for the mail that it holds up.
    .filter(([{ status, reason }]) => status !== 'waiting' || reason !== 'email_unconfirmed')
    .map((mails): Need => ({ kind: 'mail', key: mails[0].id, mails })),
]);

/** Tomorrow's confirmed visits of which no mail reminds the client. */
const selectUnreminded = createSelector(
  [(state: RootState) => state, selectNow],
  (state, now): ScheduleEntry[] => {
    const { messageClients, clientReminderHours } = selectPractitioner(state) ?? {};
    const reminds = messageClients && !!clientReminderHours && !selectMustConfirmEmail(state);
    const isReminded = (visit: ScheduleEntry): boolean => {
      if (!reminds || selectWhyNoMail(state, visit, now)) return false;
      const last = selectMailsOf(state, visit.id).findLast(({ clientId }) => clientId === visit.clientId);
      return !last || last.status === 'skipped' || !isStuck(last);
    };
    const tomorrow = addDays(dateAt(now, selectTimeZone(state)), 1);
    return (selectAppointmentsByDay(state).get(tomorrow) ?? []).filter(
      (visit) => visit.status === 'confirmed' && !isReminded(visit),
    );
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectConfirmedSeats = createSelector([selectAppointmentsInOrder], (appointments) =>
  appointments.filter(({ classId, status }) => classId && status === 'confirmed'),
);

/** Classes and then visits that are over and not marked, the latest first. */
const selectUnmarkedNeeds = createSelector(
  [selectConfirmedVisits, selectConfirmedSeats, selectNow],
  (confirmed, seats, now): Need[] => {
    const [nowIso, since] = [isoOf(now), isoOf(now - UNMARKED_DAYS * DAY_MS)];
    const isUnmarked = ({ startsAt, endsAt, movingTo }: ScheduleEntry): boolean =>
      startsAt >= since && endsAt <= nowIso && !movingTo;
    const registers = Object.entries(groupBy(seats.filter(isUnmarked), 'classId')).map(
      ([classId, ofClass]): Need => ({ kind: 'register', key: classId, classId, seats: ofClass }),
    );
    const visits = confirmed.filter((visit) => isUnmarked(visit) && !visit.classId).map(about('unmarked'));
    return [...registers.reverse(), ...visits.reverse()];
  },
);

/** All that waits for the practitioner, with what clients are waiting on before what is only bookkeeping. */
export const selectNeeds = createSelector(
  [
    selectSetupNeeds,
    selectRequests,
    selectMailNeeds,
    selectCalendarNeeds,
    selectFormNeeds,
    selectImportNeeds,
    selectUnreminded,
    selectEndingSeries,
    selectUnmarkedNeeds,
    selectDuplicateNeeds,
    selectNow,
  ],
  (setup, requests, mail, calendars, forms, imports, visits, endings, unmarked, duplicates, now): Need[] => {
    const [coming, passed] = partition(requests, ({ startsAt }) => Date.parse(startsAt) > now);
    return [
      ...setup,
      ...coming.map(about('request')),
      ...mail,
      ...calendars,
      ...forms,
      ...imports,
      ...(visits.length > 0 ? [{ kind: 'texts', key: 'texts', visits } as const] : []),
      ...passed.reverse().map(about('request')),
      ...(endings.length > 0 ? [{ kind: 'seriesEnding', key: 'seriesEnding', endings } as const] : []),
      ...unmarked,
      ...duplicates,
    ];
  },
);

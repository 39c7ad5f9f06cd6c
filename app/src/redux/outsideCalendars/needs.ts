import type { RootState } from '../state';

export type CalendarNeed = { kind: 'calendar'; key: string };

const NONE: CalendarNeed[] = [];

export const selectCalendarNeeds = (_state: RootState, _now: number): CalendarNeed[] => NONE;

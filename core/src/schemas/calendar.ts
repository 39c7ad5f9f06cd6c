import { stamped } from './fields';

export const calendarRecord = stamped;
export const busyTimesRecord = stamped;

import { addDays, dateAt, instantOf, isoOf, minutesOfTime } from '@wellness/core';

export const dayFromNow = (days) => addDays(dateAt(Date.now(), 'Europe/London'), days);
export const londonTime = (date, time) => isoOf(instantOf(date, minutesOfTime(time), 'Europe/London'));

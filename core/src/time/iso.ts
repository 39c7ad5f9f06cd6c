import { DAY_MINUTES, DAY_MS, MINUTE_MS, dateOfDayNumber, timeOfMinutes } from './calendar';

const wholeMinutes = Array.from({ length: DAY_MINUTES }, (_, minute) => `T${timeOfMinutes(minute)}:00.000Z`);

/** The same text as `toISOString()`, which is the main cost of a long list of slots or appointments. */
export function isoOf(instant: number): string {
  const day = Math.floor(instant / DAY_MS);
  const time = wholeMinutes[(instant - day * DAY_MS) / MINUTE_MS];
  return time ? dateOfDayNumber(day) + time : new Date(instant).toISOString();
}

export function isoOrNull(instant: number | null): string | null {
  return instant === null ? null : isoOf(instant);
}

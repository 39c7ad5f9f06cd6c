import {
  addMonths,
  dateAt,
  dateOfDayNumber,
  dayNumberAt,
  dayNumberOf,
  onlineBookingWindow,
  spanOfDays,
  startOfMonth,
  weekStartOf,
  type LocalDate,
} from '@wellness/core';
import type { PractitionerRow } from '../../base/database/practitioners';
import type { Days } from '../offers';

/** A month of offered times. Its days are those of the zone in which it is shown. */
export interface MonthOfSlots {
  month: LocalDate;
  slotsByDay: Map<LocalDate, number[]>;
  earlier: LocalDate | undefined;
  later: LocalDate | undefined;
  weekStart: number;
}

interface Search {
  /** Takes days of the practice's zone. */
  listSlots: (days: Days) => Promise<number[]>;
  practitioner: PractitionerRow;
  timeZone: string;
  now: number;
}

export const daysIn = (month: LocalDate): number => dayNumberOf(addMonths(month, 1)) - dayNumberOf(month);

async function slotsByDayOf(month: LocalDate, search: Search): Promise<MonthOfSlots['slotsByDay']> {
  const { listSlots, practitioner, timeZone, now } = search;
  const { start, end } = spanOfDays(month, daysIn(month), timeZone);
  const firstDay = dayNumberAt(Math.max(start, now), practitioner.timeZone);
  const days = dayNumberAt(end - 1, practitioner.timeZone) - firstDay + 1;
  const slotsByDay = new Map<LocalDate, number[]>();
  let [slots, dayEnd] = [[] as number[], start];
  for (const slot of await listSlots({ date: dateOfDayNumber(firstDay), days })) {
    if (slot < start || slot >= end) continue;
    if (slot >= dayEnd) {
      const date = dateAt(slot, timeZone);
      slotsByDay.set(date, (slots = []));
      dayEnd = spanOfDays(date, 1, timeZone).end;
    }
    slots.push(slot);
  }
  return slotsByDay;
}

/**
 * The month of the date wanted, as far as the practice's rules allow. Without a date it is the first month that
 * has a free time, and there is none if nothing is free up to the horizon.
 */
export async function loadMonth(
  search: Search,
  wanted: LocalDate | undefined,
): Promise<MonthOfSlots | undefined> {
  const { practitioner, timeZone, now } = search;
  const { notBefore, notAfter } = onlineBookingWindow(now, practitioner);
  const [first, last] = [startOfMonth(dateAt(notBefore, timeZone)), startOfMonth(dateAt(notAfter, timeZone))];
  const from = !wanted || wanted < first ? first : wanted > last ? last : startOfMonth(wanted);
  for (let month = from; month <= last; month = addMonths(month, 1)) {
    const slotsByDay = await slotsByDayOf(month, search);
    if (!wanted && slotsByDay.size === 0) continue;
    return {
      month,
      slotsByDay,
      earlier: month > first ? addMonths(month, -1) : undefined,
      later: month < last ? addMonths(month, 1) : undefined,
      weekStart: practitioner.weekStart ?? weekStartOf(practitioner.timeZone),
    };
  }
  return undefined;
}

/** The date wanted if it has a free time, or else the next of the month that has, or the month's first that has. */
export function freeDayNear({ slotsByDay }: MonthOfSlots, wanted = ''): LocalDate | undefined {
  const days = [...slotsByDay.keys()];
  return days.find((day) => day >= wanted) ?? days[0];
}

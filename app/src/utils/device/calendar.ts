import { calendarNotesOf, type CalendarEvent } from '@wellness/core';
// The same function in the package's main entry only throws.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Opens the calendar's own editor. Android never says whether the event was saved, so neither does the app. */
export async function addToCalendar(
  { id, title, notes, location, startsAt, endsAt }: CalendarEvent,
  timeZone: string,
): Promise<void> {
  const needsPermission = Platform.OS === 'ios' && parseInt(String(Platform.Version), 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw new Error('Allow calendar access in the system’s settings, then try again.');
  }
  await createEventInCalendarAsync({
    title,
    notes: calendarNotesOf({ id, notes }),
    location: location ?? undefined,
    startDate: startsAt,
    endDate: endsAt,
    timeZone,
  });
}

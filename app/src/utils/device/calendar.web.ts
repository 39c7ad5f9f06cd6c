import { calendarFile, type CalendarEvent } from '@wellness/core';
import { saveFile } from './saveFile';

export function addToCalendar(event: CalendarEvent): Promise<void> {
  return saveFile('appointment.ics', 'text/calendar', calendarFile(event));
}

import type { ScreenTable } from '../../types/navigation';
import { CalendarFeedScreen } from './CalendarFeedScreen';
import { CalendarScreen } from './CalendarScreen';
import { CalendarsScreen } from './CalendarsScreen';
import { NewCalendarScreen } from './NewCalendarScreen';

declare module '../../types/navigation' {
  interface Screens {
    Calendars: undefined;
    NewCalendar: undefined;
    CalendarFeed: undefined;
    Calendar: { id: string };
  }
}

export const outsideCalendarsScreens = {
  Calendars: { path: 'settings/calendars', component: CalendarsScreen },
  NewCalendar: { path: 'settings/calendars/new', component: NewCalendarScreen },
  CalendarFeed: { path: 'settings/calendars/feed', component: CalendarFeedScreen },
  Calendar: { path: 'settings/calendars/:id', component: CalendarScreen },
} satisfies Partial<ScreenTable>;

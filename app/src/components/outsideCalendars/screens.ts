import type { ScreenTable } from '../../types/navigation';
import { CalendarsScreen } from './CalendarsScreen';

declare module '../../types/navigation' {
  interface Screens {
    Calendars: undefined;
  }
}

export const outsideCalendarsScreens = {
  Calendars: { path: 'settings/calendars', component: CalendarsScreen },
} satisfies Partial<ScreenTable>;

import { CALENDAR_PROBLEMS, type OutsideCalendar } from '@wellness/core';
import { formatCount } from '../../utils/format/amounts';

export function nameProblem({ problem }: OutsideCalendar): string {
  return problem === 'broken_events' ? 'Partly read' : 'Cannot be read';
}

/** A newer server may give a cause that this app has no words for. */
export function explainProblem({ problem }: OutsideCalendar): string {
  const cause = problem && (CALENDAR_PROBLEMS[problem] as string | undefined);
  const effect =
    problem === 'broken_events'
      ? 'Until they are fixed or ignored, no busy time is freed.'
      : 'Its last busy times still count, but new events do not.';
  return [cause, effect].filter(Boolean).join(' ');
}

export function describeStatus(calendar: OutsideCalendar): string {
  if (calendar.problem) return nameProblem(calendar);
  const { brokenEvents } = calendar;
  return brokenEvents > 0 ? `Connected, without ${formatCount(brokenEvents, 'broken event')}` : 'Connected';
}

export const PROVIDERS = ['Google', 'Apple', 'Outlook', 'Other'] as const;
export type Steps = Record<(typeof PROVIDERS)[number], string[]>;

export const FINDING_THE_ADDRESS: Steps = {
  Google: [
    'Open calendar.google.com on a computer. The phone app does not show the address.',
    'In Settings, choose your calendar, then “Integrate calendar”.',
    'Copy “Secret address in iCal format”.',
  ],
  Apple: [
    'In the Calendar app, tap Calendars, then the “i” beside an iCloud calendar.',
    'Turn on “Public Calendar”. Only someone with the link can see it.',
    'Tap “Share Link”, then Copy.',
  ],
  Outlook: [
    'In Outlook on the web, open Settings, Calendar, then “Shared calendars”.',
    'Under “Publish a calendar”, choose yours and “Can view when I’m busy”, then Publish.',
    'Copy the ICS link, not the HTML one.',
  ],
  Other: [
    'In the calendar’s sharing settings, look for an iCal, ICS or subscription link.',
    'In Nextcloud, make a share link, then choose “Copy subscription link”.',
  ],
};

export const SUBSCRIBING: Steps = {
  Google: [
    'Open calendar.google.com on a computer.',
    'Beside “Other calendars”, choose +, then “From URL”, and paste the address.',
  ],
  Apple: [
    'In the Calendar app, tap Calendars, “Add Calendar”, then “Add Subscription Calendar”.',
    'Paste the address, and tap Subscribe.',
  ],
  Outlook: [
    'In Outlook on the web, open the calendar and choose “Add calendar”.',
    'Choose “Subscribe from web”, and paste the address.',
  ],
  Other: [
    'Add a calendar by its address, or subscribe to one. Do not import it: an import is never updated.',
  ],
};

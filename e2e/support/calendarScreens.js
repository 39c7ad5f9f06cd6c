import { eventAt, icsOf, startCalendarHost } from '../../server/test/support/calendarHost';

const june = (day, time) => new Date(`2030-06-${day}T${time}+01:00`).toISOString();

/** Adds a calendar that covers a booking and then cannot be read, and lists the screens about calendars. */
export async function furnishCalendarScreens({ api, book }) {
  await book(june(12, '10:00'));
  const host = await startCalendarHost();
  const file = icsOf(
    eventAt(june(12, '10:30'), june(12, '12:00')),
    eventAt(june(10, '14:00'), june(10, '15:30')),
  );
  const { id } = await api.createCalendar({
    url: host.serve('/family.ics', file),
    name: 'The Okonkwo-Lindqvist family’s shared calendar',
  });
  host.serve('/family.ics', '<!doctype html><title>Sign in</title>');
  await api.refreshCalendar({ id });
  host.stop();
  await api.createCalendarFeed();
  return [
    ['dashboard with calendar warnings', '/'],
    ['schedule with busy time', '/schedule'],
    ['calendars', '/settings/calendars'],
    ['new calendar', '/settings/calendars/new'],
    ['calendar', `/settings/calendars/${id}`],
    ['calendar feed', '/settings/calendars/feed'],
    ['new feed address', '/settings/calendars/feed', ['Make a new address'], ['Replace']],
  ];
}

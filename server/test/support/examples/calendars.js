import { eventAt, serveCalendar } from '../calendarHost';

export async function furnish({ api, mark }) {
  const serve = (day) => serveCalendar(eventAt(`2030-09-${day}T20:00Z`, `2030-09-${day}T21:00Z`));
  const { id } = await api.createCalendar({ url: await serve('01'), name: `${mark} at home` });
  const { url } = await api.createCalendarFeed();
  return {
    examples: {
      listCalendars: {},
      createCalendar: { url: await serve('02'), name: 'Family' },
      refreshCalendar: { id },
      dismissCalendarWarnings: { id, bookings: [id], brokenEvents: true },
      deleteCalendar: { id },
      listBusy: { from: '2030-09-01T00:00:00Z', to: '2030-09-08T00:00:00Z' },
      getCalendarFeed: {},
      createCalendarFeed: { namesClients: false },
      updateCalendarFeed: { namesClients: true },
      deleteCalendarFeed: {},
      readCalendarFeed: { feedToken: url.split('/').at(-2) },
    },
    takenIds: { createCalendar: id },
  };
}

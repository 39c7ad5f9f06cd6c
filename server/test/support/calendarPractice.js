import { onTestFinished } from 'vitest';
import { ONLINE } from './apiClient';
import { icsOf, startCalendarHost } from './calendarHost';
import { startPractice } from './testServer';

export async function hostForTest() {
  const host = await startCalendarHost();
  onTestFinished(host.stop);
  return host;
}

/** A practice that clients can book, and a calendar server for it to read. */
export async function startWithHost({ server, ...options } = {}) {
  const env = { CALENDAR_HOSTS: '127.0.0.1', ...server?.env };
  const practice = await startPractice({ ...ONLINE, ...options, server: { ...server, env } });
  const host = await hostForTest();
  const publish = (...events) => host.serve('/secret-path.ics', icsOf(...events));
  return {
    ...practice,
    host,
    publish,
    add: (...events) => practice.api.createCalendar({ url: publish(...events) }),
    /** As pairs of instants. */
    async busy(api = practice.api) {
      const { items } = await api.listBusy();
      return items.map(({ startsAt, endsAt }) => [startsAt, endsAt]);
    },
  };
}

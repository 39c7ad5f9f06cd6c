import { waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Linking, Share } from 'react-native';
import { eventAt, icsOf, startCalendarHost } from '../../../server/test/support/calendarHost';
import { dayFromNow, londonTime } from '../support/days';
import { anonymous, sees, seesNo, startWorking, tab, tap, type } from '../support/phone';

let host;
beforeEach(async () => void (host = await startCalendarHost()));
afterEach(() => host.stop());

const tomorrow = (time) => londonTime(dayFromNow(1), time);

test('a calendar is added, and the booking that it covers is kept', async () => {
  const { api, book } = await startWorking();
  await book(tomorrow('10:00'));
  await tab('Settings');
  await tap(/^Other calendars/);
  await tap('Add a calendar');
  await type('Calendar address', host.serve('/a.ics', icsOf(eventAt(tomorrow('10:30'), tomorrow('12:00')))));
  await type('Name', 'Family');
  await tap('Add');
  await sees('Bookings that clash');
  await tap(/^Keep it/);
  await seesNo('Bookings that clash');
  expect((await api.listCalendars()).items).toMatchObject([{ name: 'Family', covered: [] }]);

  host.serve('/a.ics', undefined);
  await tap('Check now: Family');
  await sees(/Nothing is at its address/);
});

test('a clash is shown on its appointment, until that is kept', async () => {
  const { api, book } = await startWorking();
  await book(tomorrow('10:00'));
  const url = host.serve('/a.ics', icsOf(eventAt(tomorrow('10:30'), tomorrow('12:00'))));
  await api.createCalendar({ url, name: 'Family' });
  await tap(/Booked: Zoë/);
  await sees('Clash: you are busy then in Family.');
  await tap(/^Keep it, though/);
  await seesNo('Clash: you are busy then in Family.');
  expect((await api.listCalendars()).items).toMatchObject([{ covered: [] }]);
});

test('a visit that was added to the phone’s calendar is not busy time when that calendar is read', async () => {
  const { api, book } = await startWorking();
  await book(tomorrow('10:00'));
  await tap(/Booked: Zoë/);
  await tap('Add to device calendar');
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalled());
  const [{ startDate, endDate, notes }] = createEventInCalendarAsync.mock.lastCall;
  const copy = eventAt(startDate, endDate, `DESCRIPTION:${notes.replaceAll('\n', '\\n')}`);
  expect(await api.createCalendar({ url: host.serve('/a.ics', icsOf(copy)) })).toMatchObject({ covered: [] });
  expect((await api.listBusy({ from: startDate, to: endDate })).items).toEqual([]);
});

test('the subscription address is shared, and opened as webcal', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await startWorking();
  await tab('Settings');
  await tap(/^Other calendars/);
  await tap(/^Subscription address/);
  await tap('Make an address');
  await tap('Share link');
  await tap('Open in a calendar app');
  await waitFor(() => expect(open).toHaveBeenCalled());
  const [{ message: url }] = share.mock.lastCall;
  expect(open).toHaveBeenCalledWith(url.replace('http:', 'webcal:'));
  expect((await anonymous.readCalendarFeed({ feedToken: url.split('/').at(-2) })).text).toContain(
    'VCALENDAR',
  );
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ONLINE } from '../../../server/test/support/apiClient';
import { dayFromNow, londonTime } from '../support/days';
import { choose, control, pick, sees, seesNo, startWorking, tab, tap } from '../support/phone';

/** Offers a drag to the nearest view that may capture it, as the responder system does, and says whether it did. */
function drag(from, dx, dy) {
  let view = from;
  while (!view.props.onMoveShouldSetResponderCapture) view = view.parent;
  const at = (x, y) => ({ nativeEvent: { pageX: 200 + x, pageY: 400 + y, touches: [{}] } });
  view.props.onStartShouldSetResponderCapture(at(0, 0));
  const captured = view.props.onMoveShouldSetResponderCapture(at(dx, dy));
  if (captured) view.props.onResponderRelease(at(dx, dy));
  return captured;
}

test('a swipe pages the day, and a drag downwards is left to the scroll view', async () => {
  const { book } = await startWorking();
  await book(londonTime(dayFromNow(3), '10:00'));
  await book(londonTime(dayFromNow(4), '13:00'));
  await tab('Schedule');
  await pick('Go to date', `${dayFromNow(3)}T00:10`);
  const block = await control('button', /10:00 – 11:00/);
  expect(drag(block, -60, 90)).toBe(false);
  expect(drag(block, -90, 10)).toBe(true);
  await control('button', /13:00 – 14:00/);
});

test('a day that looks empty points to its evening, until that is in view', async () => {
  const { book } = await startWorking();
  await book(londonTime(dayFromNow(3), '20:00'), { overrideAvailability: true });
  await tab('Schedule');
  await pick('Go to date', `${dayFromNow(3)}T00:10`);
  const block = await control('button', /20:00 – 21:00/);
  const scrollTo = (y) => fireEvent.scroll(block, { nativeEvent: { contentOffset: { y } } });
  scrollTo(0);
  fireEvent(block, 'layout', { nativeEvent: { layout: { height: 500 } } });
  await sees('1 later');
  scrollTo(500);
  await seesNo('1 later');
});

test('a service is given a colour, which marks its block', async () => {
  const { book, api } = await startWorking();
  await book(londonTime(dayFromNow(3), '10:00'));
  await tab('Services');
  await tap(/^Deep tissue/);
  await choose('Purple');
  await tap('Save');
  await waitFor(async () => expect((await api.listServices()).items[0].color).toBe('purple'));
  await tab('Schedule');
  await pick('Go to date', `${dayFromNow(3)}T00:10`);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: /10:00 – 11:00/ })).toHaveStyle({ borderLeftColor: '#8348D1' }),
  );
});

test('a request shows what is before it, and that its client is new', async () => {
  const { book, bookOnline } = await startWorking(ONLINE);
  await book(londonTime(dayFromNow(3), '10:00'));
  await bookOnline(londonTime(dayFromNow(3), '11:30'));
  await tap(/Answer/);
  await sees('New client');
  await sees('Before · 30 min gap');
  await sees('10:00 – 11:00 · Zoë Álvarez');
});

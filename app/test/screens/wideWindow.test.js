import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { control, sees, startWorking, tab, tap, type } from '../support/phone';

const turnTo = (width, height) => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

test('a tablet shows the list beside a client, asks before leaving a changed form, and can be turned', async () => {
  turnTo(1180, 820);
  const { api } = await startWorking();
  await api.createClient({ fullName: 'Ana Reis' });
  const ben = await api.createClient({ fullName: 'Ben Ode', preferences: 'A warm room' });
  await tab('Clients');
  await sees('No client is open');
  await tap(/Ana Reis/);
  await tap('Edit');
  await type('Full name', 'Ana Lima');
  await tap(/Ben Ode/);
  await tap('Discard');
  await sees(ben.preferences);

  await tap('Print, merge or archive');
  await tap('Archive');
  await control('button', 'Bring back now');

  turnTo(820, 1180);
  await waitFor(() => expect(screen.queryByLabelText('Search by name or phone')).not.toBeOnTheScreen());
  await sees(ben.preferences);
});

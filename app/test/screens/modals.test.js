import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { control, startWorking, tab, tap } from '../support/phone';

const EVERY_WAY = ['portrait', 'portrait-upside-down', 'landscape'];
const openModals = () => screen.UNSAFE_getAllByType(Modal).map(({ props }) => props.supportedOrientations);

test('a sheet and the date picker turn with the phone', async () => {
  await startWorking();
  await tab('Schedule');
  await tap('Go to date');
  const picker = await screen.findByTestId('system-picker');
  expect(picker.props.modalPropsIOS.supportedOrientations).toEqual(EVERY_WAY);

  await tap('New appointment');
  await tap('New client');
  await control('button', 'Add client');
  expect(openModals()).toEqual([EVERY_WAY]);
});

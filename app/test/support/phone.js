import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@wellness/core';
import axios from 'axios';
import { Agent } from 'node:http';
import { apiClient, newPractice, PASSWORD } from '../../../server/test/support/apiClient';
import { App } from '../../App';
import { dayFromNow, londonTime } from './days';

// Compiling a screen can block Jest for longer than the server keeps an idle connection open.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

configure({ asyncUtilTimeout: 45_000 });
// A real server answers when it likes, not inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// Tests name days from today, so none may run across midnight.
const LONGEST_TEST_MS = 3 * MINUTE_MS;
beforeEach(async () => {
  const leftOfToday = Date.parse(londonTime(dayFromNow(1), '00:00')) - Date.now();
  if (leftOfToday < LONGEST_TEST_MS) await new Promise((resolve) => setTimeout(resolve, leftOfToday + 1000));
}, 2 * LONGEST_TEST_MS);

export const anonymous = apiClient(async ({ body, ...request }) => {
  const { status, data } = await axios({
    ...request,
    baseURL: process.env.TEST_SERVER,
    data: body,
    responseType: 'text',
    validateStatus: null,
  });
  return { status, text: data };
});

export const launch = () => render(<App />);
export const control = async (role, name) => (await screen.findAllByRole(role, { name })).at(-1);
export const tap = async (name, role = 'button') => void fireEvent.press(await control(role, name));
export const choose = (name) => tap(name, 'radio');
export const tab = (name) => tap(name, 'tab');
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = (text) => screen.findAllByText(text);
// Not toBeNull, which prints React's whole tree at each failing poll, and so starves the app of its turns.
export const seesNo = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

/** Answers the system's date or time picker, which speaks in the device's zone. */
export async function pick(name, wallClock) {
  await tap(name);
  fireEvent(await screen.findByTestId('system-picker'), 'confirm', new Date(wallClock));
}

export async function submitSignIn(email) {
  await type('Email', email);
  await type('Password', PASSWORD);
  await tap('Sign in');
}

export async function startWorking(options) {
  const practice = await newPractice(anonymous, options);
  launch();
  await submitSignIn(practice.email);
  await control('tab', 'Dashboard');
  return practice;
}

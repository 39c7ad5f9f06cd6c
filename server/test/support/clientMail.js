import ICAL from 'ical.js';
import { ONLINE } from './apiClient';
import { startMailedPractice } from './mailedPractice';
import { toClients } from './testServer';

export const TUESDAY = '2030-06-11T09:00:00.000Z';
export const WEDNESDAY = '2030-06-12T09:00:00.000Z';
export const FRIDAY = '2030-06-14T09:00:00.000Z';

export const headlines = (mails) => mails.map(({ subject }) => subject.split(': ')[0]);
export const linkIn = (mail) => ({ manageToken: /book\/manage\/([\w-]+)/.exec(mail.text)[1] });

export const linksIn = ({ text }) =>
  [...text.matchAll(/book\/manage\/([\w-]+)$/gm)].map(([, manageToken]) => ({ manageToken }));

/** A mail's calendar entries, as read by a library other than the one that wrote them. */
export const calendarsIn = ({ attachments }) =>
  attachments
    .filter(({ contentType }) => contentType === 'text/calendar')
    .flatMap(({ content }) => entriesIn(content));

export function entriesIn(file) {
  const calendar = new ICAL.Component(ICAL.parse(String(file)));
  return calendar.getAllSubcomponents('vevent').map((event) => {
    const fields = event.getAllProperties().map((field) => [field.name, field.getFirstValue()]);
    const { dtstart, ...entry } = Object.fromEntries(fields);
    return {
      ...entry,
      method: calendar.getFirstPropertyValue('method'),
      start: dtstart.toJSDate().toISOString(),
    };
  });
}

export function calendarIn(mail) {
  const entries = calendarsIn(mail);
  if (entries.length !== 1) throw new Error(`${entries.length} events`);
  return entries[0];
}

/** A practice with a client who has an email, whose mail goes through SMTP with TLS and a sign-in. */
export async function startWithJo(options) {
  const practice = await startMailedPractice({
    ...ONLINE,
    smtp: { tls: 'starttls', signIn: true },
    ...options,
  });
  const { api, book, clock, newMail } = practice;
  const jo = await api.createClient({ fullName: 'Jo Smith', email: 'jo@example.com' });
  /** Moves the clock, keeps the practitioner signed in, and gives the clients' new mail. */
  const mailAt = async (time) => {
    clock.now = typeof time === 'string' ? Date.parse(time) : clock.now + (time ?? 0);
    Object.assign(api.tokens, await api.refresh(api.tokens));
    return toClients(await newMail());
  };
  const change = async ({ id }, route, fields) =>
    api[route]({ id, version: (await api.getAppointment({ id })).version, ...fields });
  const log = async () =>
    (await api.exportAccount()).clientMails.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  return {
    ...practice,
    jo,
    mailAt,
    log,
    change,
    bookJo: (startsAt, fields) => book(startsAt, { clientId: jo.id, ...fields }),
    edit: (visit, fields) => change(visit, 'updateAppointment', fields),
    mark: (visit, status, fields) => change(visit, 'setAppointmentStatus', { status, ...fields }),
  };
}

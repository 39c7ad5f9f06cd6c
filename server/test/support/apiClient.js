import { errorReply, requestFor, routes } from '@wellness/core';
import isEqual from 'lodash/isEqual';

export const PASSWORD = 'lavender and oak';

/**
 * A method per route. Each checks the reply against the route table, and gives the record, or
 * `{ status, code, message, fields }` for a refusal.
 */
export function apiClient(send, tokens = {}) {
  const call = async (name, routeArguments = {}) => {
    const { method, url, query = {}, body, file } = requestFor(name, routeArguments);
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    const headers = {
      authorization: `Bearer ${tokens.accessToken}`,
      ...(body && { 'content-type': 'application/json' }),
      ...(file && { 'content-type': 'application/octet-stream' }),
    };
    const { status, text } = await send({
      method,
      url: `/api${url}?${search}`,
      headers,
      body: file ? Buffer.from(file) : JSON.stringify(body),
    });
    if (status !== routes[name].status) return { status, ...errorReply.parse(JSON.parse(text)) };
    if (!routes[name].reply) return routes[name].givesFile ? { status, text } : { status };
    const reply = JSON.parse(text);
    // Parsing drops the fields that the schema lacks, at every depth.
    if (!isEqual(routes[name].reply.parse(reply), reply))
      throw new Error(`${name} gave undeclared fields: ${text}`);
    return reply;
  };
  /** Every page from a cursor on, or of a snapshot. */
  const syncPages = async (cursor) => {
    const page = await call('sync', { cursor });
    return page.hasMore ? [page, ...(await syncPages(page.cursor))] : [page];
  };
  const methods = Object.keys(routes).map((name) => [name, (routeArguments) => call(name, routeArguments)]);
  return { ...Object.fromEntries(methods), syncPages, tokens, as: (other) => apiClient(send, other) };
}

export function apiAt(address, fetcher = fetch) {
  return apiClient(async ({ url, ...request }) => {
    const response = await fetcher(address + url, request);
    return { status: response.status, text: await response.text() };
  });
}

let accounts = 0;

export const newEmail = () => `maya.${process.pid}.${Date.now()}.${++accounts}@example.com`;

export const everyDay = (startLocal, endLocal) =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startLocal, endLocal }));

/** An onboarded practice with one service and one client. */
export async function newPractice(
  anonymous,
  { profile, rules = everyDay('09:00', '17:00'), service: serviceFields } = {},
) {
  const email = newEmail();
  const api = anonymous.as(await anonymous.register({ email, password: PASSWORD }));
  await api.replaceAvailability({ rules });
  const practitioner = await api.updatePractitioner({
    displayName: 'Maya Okafor',
    practiceType: 'massage',
    timeZone: 'Europe/London',
    currency: 'GBP',
    ...profile,
  });
  const service = await api.createService({
    name: 'Deep tissue',
    durationMin: 60,
    priceMinor: 6500,
    ...serviceFields,
  });
  const client = await api.createClient({ fullName: 'Zoë Álvarez', phone: '+1 (202) 555-0143' });
  const book = (startsAt, fields) =>
    api.createAppointment({ clientId: client.id, serviceId: service.id, startsAt, ...fields });
  const slug = practitioner.bookingSlug;
  const bookOnline = (startsAt, fields) =>
    anonymous.createBooking({
      slug,
      serviceId: service.id,
      startsAt,
      fullName: 'Mara Lind',
      email: 'lind@example.com',
      ...fields,
    });
  return { api, anonymous, email, practitioner, service, client, book, slug, bookOnline };
}

export const ONLINE = { service: { bookableOnline: true } };

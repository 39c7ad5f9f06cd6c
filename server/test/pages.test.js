import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { everyDay } from './support/apiClient';
import { withoutZoneScript } from './support/pageVisitor';
import { monday, startPractice, toClients } from './support/testServer';

const MARKUP = '"><script>alert(1)</script>';

test('every page is small, private, and keeps people’s text as text', async () => {
  const { server, api, slug, service, bookOnline, newMail } = await startPractice({
    profile: { displayName: MARKUP, about: MARKUP, policy: MARKUP, slotStepMin: 5, autoConfirm: true },
    rules: everyDay('00:00', '24:00'),
    service: {
      bookableOnline: true,
      name: MARKUP,
      durationMin: 5,
      instructions: `${MARKUP}\r\nEND:VEVENT\rBcc: x@example.com`,
    },
  });
  const place = await api.createPlace({ name: MARKUP, address: MARKUP, directions: MARKUP });
  await api.updateService({ id: service.id, placeId: place.id, category: MARKUP });
  const { manageToken } = await bookOnline(monday('10:00'), { fullName: MARKUP, clientNote: MARKUP });
  const [mail] = toClients(await newMail());
  const [page, manage] = [`/book/${slug}/${service.id}`, `/book/manage/${manageToken}`];
  const typed = new URLSearchParams({
    startsAt: monday('10:00'),
    fullName: MARKUP,
    email: 'a@example.com',
    clientNote: `</textarea>${MARKUP}`,
  });
  const form = `${page}/details?${new URLSearchParams({ startsAt: monday('12:00'), requestId: MARKUP })}`;
  const lostSlot = {
    method: 'POST',
    url: `${page}/details`,
    body: String(typed),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  };
  for (const request of [
    `/book/${slug}`,
    `${page}?date=2030-07-01`,
    `${page}/zone?${new URLSearchParams({ date: MARKUP, timeZone: MARKUP })}`,
    form,
    lostSlot,
    manage,
    `${manage}/move`,
    `${manage}/move/confirm?startsAt=${monday('12:00')}`,
    `${manage}/cancel`,
    /\/book\/manage\/[\w-]+\/emails/.exec(mail.text)[0],
  ]) {
    const { body, headers, rawPayload } = await server.inject(request);
    expect(body).toContain('&lt;script>');
    expect(withoutZoneScript(body)).not.toContain('<script');
    const listsTimes = body.includes('<button name="startsAt"');
    expect(body.includes('<script')).toBe(listsTimes);
    expect(/script-src 'sha256-[^' ]+'$/.test(headers['content-security-policy'])).toBe(listsTimes);
    expect(gzipSync(rawPayload).length).toBeLessThan(15_000);
    expect([headers['cache-control'], headers['referrer-policy']]).toEqual([
      request === form ? 'private, no-cache' : 'no-store',
      'no-referrer',
    ]);
  }

  expect([mail.html.includes('<script'), mail.bcc]).toEqual([false, undefined]);
  for (const file of [
    String(mail.attachments[0].content),
    (await server.inject(`${manage}/booking.ics`)).body,
  ]) {
    expect(file.split(/\r\n|\r|\n/).filter((line) => /^(END:VEVENT|Bcc)/.test(line))).toEqual(['END:VEVENT']);
  }
});

test.each(['/book/nobody', '/book/manage/guess', '/book/a/b/c/d'])(
  '%s is a page that says so',
  async (url) => {
    const { server } = await startPractice();
    const { statusCode, body } = await server.inject(url);
    expect([statusCode, /<h1>(.*)<\/h1>/.exec(body)[1]]).toEqual([404, 'Nothing here']);
  },
);

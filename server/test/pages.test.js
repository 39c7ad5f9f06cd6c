import { expect, test } from 'vitest';
import { everyDay } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

const MARKUP = '"><script>alert(1)</script>';

test('every page is small, uncached, and keeps people’s text as text', async () => {
  const { server, slug, service, bookOnline, newMail } = await startPractice({
    profile: { displayName: MARKUP },
    rules: everyDay('00:00', '24:00'),
    service: {
      bookableOnline: true,
      name: MARKUP,
      durationMin: 5,
      instructions: `${MARKUP}\r\nEND:VEVENT\rBcc: x@example.com`,
    },
  });
  const { manageToken } = await bookOnline(monday('10:00'), { fullName: MARKUP, clientNote: MARKUP });
  const [page, manage] = [`/book/${slug}/${service.id}`, `/book/manage/${manageToken}`];
  const typed = new URLSearchParams({
    startsAt: monday('10:00'),
    fullName: MARKUP,
    email: 'a@example.com',
    clientNote: `</textarea>${MARKUP}`,
  });
  const lostSlot = {
    method: 'POST',
    url: `${page}/details`,
    body: String(typed),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  };
  for (const request of [
    `/book/${slug}`,
    `${page}?date=2030-07-01`,
    `${page}/details?startsAt=${monday('12:00')}`,
    lostSlot,
    manage,
    `${manage}/move`,
    `${manage}/cancel`,
  ]) {
    const { body, headers, rawPayload } = await server.inject(request);
    expect(body).toContain('&lt;script>');
    expect(body).not.toContain('<script');
    expect(rawPayload.length).toBeLessThan(50_000);
    expect([headers['cache-control'], headers['referrer-policy']]).toEqual(['no-store', 'no-referrer']);
  }

  const [mail] = await newMail();
  expect([mail.html, mail.bcc]).toEqual([false, undefined]);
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

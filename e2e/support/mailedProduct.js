import { expect } from 'vitest';
import { codeIn } from '../../server/test/support/mailedPractice';
import { startSmtpServer } from '../../server/test/support/smtpServer';

/** `startWorking` on a server that sends through a real SMTP server. Its client has an email. */
export async function startMailed(startWorking, { confirmed = true, ...options } = {}) {
  const smtp = await startSmtpServer();
  const product = await startWorking({
    ...options,
    server: { env: { ...smtp.env, PUBLIC_URL: 'http://practice.test' } },
  });
  const { api, client, email, server } = product;
  await expect.poll(() => smtp.received.length).toBe(1);
  const code = codeIn(smtp.received.pop());
  if (confirmed) await api.confirmEmail({ code });
  await api.updateClient({ id: client.id, email: 'zoe@example.com' });
  /** What clients have received since the last call. */
  const newMail = async () => {
    await server.jobs.runAll();
    return smtp.received.splice(0).filter(({ to }) => to.text !== email);
  };
  const newSubjects = async () =>
    (await newMail()).map(({ to, subject }) => `${to.text} ${subject.split(':')[0]}`).sort();
  return { ...product, smtp, code, newMail, newSubjects };
}

/** Taps a button, and gives the address that it asks the device to open. */
export async function addressOpenedBy(user, name) {
  await user.page.evaluate(() => {
    window.opened = undefined;
    window.open = (address) => void (window.opened = address);
  });
  await user.tap(name);
  return decodeURIComponent(await (await user.page.waitForFunction(() => window.opened)).jsonValue());
}

import { startSmtpServer } from './smtpServer';
import { startPractice } from './testServer';

export const codeIn = (mail) => /code is (\d{6})/.exec(mail.text)[1];

/** A practice on a server that sends through a real SMTP server. `newMail` gives what has arrived since its last call. */
export async function startMailedPractice({ confirmed = true, smtp: smtpOptions, ...options } = {}) {
  const smtp = await startSmtpServer(smtpOptions);
  const practice = await startPractice({
    ...options,
    server: { ...options.server, env: { ...smtp.env, ...options.server?.env } },
  });
  const newMail = () => practice.server.jobs.runAll().then(() => smtp.received.splice(0));
  if (confirmed) await practice.api.confirmEmail({ code: codeIn((await newMail())[0]) });
  return { ...practice, smtp, newMail };
}

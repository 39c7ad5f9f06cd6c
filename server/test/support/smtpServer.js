import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on a local port. Set `refuseWith` to a reply code to have it refuse recipients. */
export async function startSmtpServer(port = 0) {
  const smtp = { received: [], refuseWith: undefined };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) =>
      done(smtp.refuseWith && Object.assign(new Error('No'), { responseCode: smtp.refuseWith })),
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => done(void smtp.received.push(mail))),
  });
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  smtp.env = {
    SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
    MAIL_FROM: 'practice@example.com',
  };
  return smtp;
}

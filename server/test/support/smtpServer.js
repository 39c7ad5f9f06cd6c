import { simpleParser } from 'mailparser';
import { execFileSync } from 'node:child_process';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const SIGN_IN = { user: 'maya@example.com', pass: 'p@ss/word: ä' };

function makeCertificate() {
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  const pem = execFileSync('openssl', request.split(' '), { encoding: 'utf8', stdio: 'pipe' });
  const [key, cert] = pem.split(/(?=-----BEGIN CERTIFICATE)/);
  return { key, cert };
}

/** A reply is a code, such as 550, or a line, such as '554 5.7.1 Relay access denied'. */
function refusal(reply) {
  const line = String(reply);
  return reply && Object.assign(new Error(line.slice(4) || 'No'), { responseCode: parseInt(line, 10) });
}

/**
 * A real SMTP server on a local port. `tls` is 'starttls' or 'implicit', and `signIn` demands SIGN_IN, in clear
 * too. Its `env` signs in and trusts the certificate. While it runs, set:
 * - `refuseWith` to a reply, to refuse recipients;
 * - `refuseDataWith` to a reply, to refuse a mail once it has been read;
 * - `beforeAcknowledging` to a function whose promise delays the answer to a mail that has been received.
 */
export async function startSmtpServer({ port = 0, tls, signIn } = {}) {
  const certificate = tls && makeCertificate();
  const smtp = { received: [], signIns: [], certificate: certificate?.cert };
  const server = new SMTPServer({
    ...certificate,
    secure: tls === 'implicit',
    disabledCommands: [!signIn && 'AUTH', tls !== 'starttls' && 'STARTTLS'].filter(Boolean),
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, { secure }, done) {
      smtp.signIns.push({ username, secure });
      if (username === SIGN_IN.user && password === SIGN_IN.pass) done(null, { user: username });
      else done(refusal('535 5.7.8 Wrong password'));
    },
    onRcptTo: (_address, _session, done) => done(refusal(smtp.refuseWith)),
    async onData(stream, { secure }, done) {
      const mail = await simpleParser(stream);
      if (smtp.refuseDataWith) return done(refusal(smtp.refuseDataWith));
      smtp.received.push(Object.assign(mail, { secure }));
      await smtp.beforeAcknowledging?.();
      done();
    },
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  const url = new URL(`${tls === 'implicit' ? 'smtps' : 'smtp'}://127.0.0.1:${server.server.address().port}`);
  if (signIn) [url.username, url.password] = [SIGN_IN.user, SIGN_IN.pass].map(encodeURIComponent);
  if (tls) url.search = `tls.ca=${encodeURIComponent(certificate.cert)}`;
  smtp.env = { SMTP_URL: url.href, MAIL_FROM: 'practice@example.com' };
  return smtp;
}

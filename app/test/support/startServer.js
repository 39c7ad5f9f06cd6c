const { execFileSync, spawn } = require('node:child_process');
const { mkdirSync, mkdtempSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { buffer } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

const { startFcmStandIn } = require('../../../server/test/support/fcmStandIn');

const cwd = join(__dirname, '../../..');

/** Keeps each address's last mail in a file of that name, and refuses addresses at nowhere.example.com. */
async function startSmtp(folder) {
  mkdirSync(folder);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@nowhere.example.com') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      writeFileSync(join(folder, envelope.rcptTo[0].address), await buffer(stream));
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return smtp;
}

function serve(env) {
  const server = spawn(process.execPath, ['dist/server.js'], {
    cwd,
    env: { PORT: '0', RATE_LIMITS: 'off', CALENDAR_HOSTS: '127.0.0.1', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServer.servers.push(server);
  return new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The server stopped.')));
    server.stdout.on('data', (output) => {
      const ready = /Ready at (\S+)/.exec(output);
      if (ready) resolve(ready[1]);
    });
  });
}

/** Starts one server that sends no email, and one that does. */
module.exports = async () => {
  // The built server, since the threads that read files and calendars cannot load the source.
  const build = "import('./scripts/buildServer.ts').then(({ buildServer }) => buildServer())";
  execFileSync(process.execPath, ['--import', 'tsx', '--eval', build], { cwd });
  const dataDir = mkdtempSync(join(tmpdir(), 'wellness-'));
  const fcm = await startFcmStandIn(dataDir);
  process.env.TEST_FCM = fcm.env.FCM_URL;
  process.env.TEST_INBOX = join(dataDir, 'inbox');
  const smtp = await startSmtp(process.env.TEST_INBOX);
  globalThis.testServer = { servers: [], dataDir, fcm, smtp };
  [process.env.TEST_SERVER, process.env.TEST_MAILING_SERVER] = await Promise.all([
    serve({ DATA_DIR: dataDir, ...fcm.env }),
    serve({
      DATA_DIR: join(dataDir, 'mailing'),
      PUBLIC_URL: 'http://practice.test',
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'practice@example.com',
    }),
  ]);
};

const { execFileSync, spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const { startFcmStandIn } = require('../../../server/test/support/fcmStandIn');

const cwd = join(__dirname, '../../..');

module.exports = async () => {
  // The built server, since the threads that read files and calendars cannot load the source.
  const build = "import('./scripts/buildServer.ts').then(({ buildServer }) => buildServer())";
  execFileSync(process.execPath, ['--import', 'tsx', '--eval', build], { cwd });
  const dataDir = mkdtempSync(join(tmpdir(), 'wellness-'));
  const fcm = await startFcmStandIn(dataDir);
  process.env.TEST_FCM = fcm.env.FCM_URL;
  const server = spawn(process.execPath, ['dist/server.js'], {
    cwd,
    env: { PORT: '0', DATA_DIR: dataDir, RATE_LIMITS: 'off', CALENDAR_HOSTS: '127.0.0.1', ...fcm.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServer = { server, dataDir, fcm };
  process.env.TEST_SERVER = await new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The server stopped.')));
    server.stdout.on('data', (output) => {
      const ready = /Ready at (\S+)/.exec(output);
      if (ready) resolve(ready[1]);
    });
  });
};

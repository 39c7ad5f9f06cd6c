const { spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

module.exports = async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'wellness-'));
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', require.resolve('../../../server/src/main.ts')],
    {
      env: { PORT: '0', DATA_DIR: dataDir, RATE_LIMITS: 'off' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  globalThis.testServer = { server, dataDir };
  process.env.TEST_SERVER = await new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The server stopped.')));
    server.stdout.on('data', (output) => {
      const ready = /Ready at (\S+)/.exec(output);
      if (ready) resolve(ready[1]);
    });
  });
};

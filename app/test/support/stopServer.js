const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  const { server, dataDir, fcm } = globalThis.testServer;
  server.kill();
  await once(server, 'exit');
  fcm.close();
  rmSync(dataDir, { recursive: true });
};

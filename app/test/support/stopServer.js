const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  const { servers, dataDir, fcm, smtp } = globalThis.testServer;
  await Promise.all(servers.map((server) => server.kill() && once(server, 'exit')));
  fcm.close();
  smtp.close();
  rmSync(dataDir, { recursive: true });
};

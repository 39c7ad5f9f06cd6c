import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { apiAt } from './apiClient';

export const BUILT_SERVER = join(import.meta.dirname, '../../../dist/server.js');

/** Runs one of the built server's commands to its end, and gives what it printed. A refusal throws its message. */
export const command = (env, ...args) =>
  execFileSync(process.execPath, [BUILT_SERVER, ...args], {
    env: { PORT: '0', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
    timeout: 60_000,
  });

/** Starts a server as its own process and waits until it is ready. */
export async function spawnServer(
  env,
  [command, ...args] = [process.execPath, BUILT_SERVER],
  cwd = undefined,
) {
  const child = spawn(command, args, {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMITS: 'off', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let printed = '';
  child.stdout.on('data', (output) => (printed += output));
  const exited = once(child, 'exit');
  const address = await new Promise((resolve, reject) => {
    child.stdout.on(
      'data',
      (output) => /Ready at (\S+)/.exec(output) && resolve(/Ready at (\S+)/.exec(output)[1]),
    );
    void exited.then(() => reject(new Error('The server stopped before it was ready.')));
  });
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { address, pid: child.pid, anonymous: apiAt(address), stop, printed: () => printed };
}

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const DEBIAN_HOME = '/usr/lib/postgresql';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

export const postgresProgram = (name) =>
  join(
    process.env.POSTGRES_BIN ?? join(DEBIAN_HOME, String(Math.max(...readdirSync(DEBIAN_HOME))), 'bin'),
    name,
  );

/** A throw-away PostgreSQL server, from Debian's package or from the folder in POSTGRES_BIN. */
export async function startPostgres({ durable = true } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'wellness-pg-'));
  chmodSync(folder, 0o777);
  const run = (program, ...args) => {
    // PostgreSQL refuses to run as root.
    const [command, ...rest] = [
      ...(process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
      postgresProgram(program),
      '-D',
      join(folder, 'data'),
      ...args,
    ];
    execFileSync(command, rest, { cwd: folder, stdio: 'pipe' });
  };
  run('initdb', '-U', 'wellness', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  // Only now, since anything may take the port until the server has it.
  const port = await freePort();
  const options = `-p ${port} -k ${folder} -h 127.0.0.1 -c fsync=${durable} -c max_connections=200`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');
  start();
  const remove = () => {
    crash();
    rmSync(folder, { recursive: true });
  };
  return { url: `postgres://wellness@127.0.0.1:${port}`, start, crash, remove };
}

async function administer(clusterUrl, statement) {
  const admin = new pg.Client(`${clusterUrl}/postgres`);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

export async function newDatabaseOn(clusterUrl, options = '') {
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(clusterUrl, `create database ${name} ${options}`);
  return `${clusterUrl}/${name}`;
}

export function dropDatabase(databaseUrl) {
  const [, clusterUrl, name] = /^(.+)\/(\w+)$/.exec(databaseUrl);
  return administer(clusterUrl, `drop database ${name} with (force)`);
}

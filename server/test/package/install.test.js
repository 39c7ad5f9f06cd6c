import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { newPractice, ONLINE } from '../support/apiClient';
import { spawnServer } from '../support/serverProcess';
import { temporaryFolder } from '../support/testServer';

const ROOT = join(import.meta.dirname, '../../..');

// Without the variables of the npm that runs this test, which describe the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV$|VITEST)/.test(name)),
);
const run = async (cwd, command, ...args) =>
  (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout.trim();

const SOURCES = {
  'npm pack': async (folder) =>
    join(
      folder,
      (await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder)).split('\n').at(-1),
    ),
  'a git URL, at the last commit': async () => `git+file://${ROOT}`,
};

test.each(Object.keys(SOURCES))('installed from %s, one command serves everything', async (source) => {
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--legacy-peer-deps', await SOURCES[source](folder));
  expect(
    readdirSync(join(folder, 'node_modules')).filter((name) => /expo$|react|metro|babel/.test(name)),
  ).toEqual([]);

  const bin = join(folder, 'node_modules/.bin/wellness-server');
  expect(await run(folder, bin, '--version')).toBe(version);
  expect(await run(folder, bin, '--help')).toContain('restore <file>');

  const { address, anonymous, stop } = await spawnServer({}, [bin], folder);
  onTestFinished(() => stop());
  const { slug } = await newPractice(anonymous, ONLINE);
  const page = (path) =>
    fetch(address + path, { headers: { accept: 'text/html' } }).then((response) => response.text());
  expect(await page(`/book/${slug}`)).toContain('Deep tissue');
  expect(await page(/<script src="([^"]+)"/.exec(await page('/schedule'))[1])).toContain('__d(');
  expect(await run(folder, bin, 'backup')).toContain(join('data', 'backups'));
});

import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { name, version } from '../../../package.json';
import { newPractice, ONLINE } from '../support/apiClient';
import { spawnServer } from '../support/serverProcess';
import { temporaryFolder } from '../support/testServer';

const ROOT = join(import.meta.dirname, '../../..');

// Without the variables of the npm that runs this test, which describe the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([key]) => !/^(npm_|NODE_ENV$|VITEST)/.test(key)),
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

/** A notices file, as each work's name and its text. */
const worksIn = (notices) =>
  Object.fromEntries(
    notices
      .split(/\n={100}\n/)
      .slice(1)
      .map((text) => [text.split(' ')[0], text]),
  );

function expectLicences(dist, servedNotices) {
  const ofServer = worksIn(readFileSync(join(dist, 'THIRD-PARTY-NOTICES.txt'), 'utf8'));
  // esbuild heads each module with its path, but minimatch is hidden inside glob.
  const bundled = ['server.js', 'reader.js']
    .map((file) => readFileSync(join(dist, file), 'utf8'))
    .join('\n')
    .matchAll(/^\/\/ \S*node_modules\/((?:@[^/]+\/)?[^/]+)/gm);
  const named = new Set([...[...bundled].map((match) => match[1]), 'minimatch']);
  expect(named).toContain('fastify');
  expect([...named].filter((each) => !ofServer[each])).toEqual([]);
  expect(ofServer['pg-types']).toMatch(
    /Copyright \(c\) 2014 Brian M. Carlson.*Permission is hereby granted/s,
  );

  const ofWeb = worksIn(servedNotices);
  expect(Object.keys(ofWeb)).toEqual(
    expect.arrayContaining(['react', 'react-native-web', 'moment', 'zxcvbn']),
  );
  expect(ofWeb.formik).toContain('Apache License');
  expect(ofWeb['@expo-google-fonts/figtree']).toMatch(/Figtree Project Authors.*SIL OPEN FONT LICENSE/s);
  expect(ofWeb['@expo-google-fonts/young-serif']).toMatch(
    /Young Serif Project Authors.*SIL OPEN FONT LICENSE/s,
  );
  expect(ofWeb['@expo/vector-icons']).toContain('Joel Arvidsson');
  expect(ofWeb.Feather).toContain('Cole Bemis');
}

test.each(Object.keys(SOURCES))('installed from %s, one command serves everything', async (source) => {
  const folder = temporaryFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--legacy-peer-deps', await SOURCES[source](folder));
  expect(
    readdirSync(join(folder, 'node_modules')).filter((each) => /expo$|react|metro|babel/.test(each)),
  ).toEqual([]);

  const bin = join(folder, 'node_modules/.bin/wellness-server');
  expect(await run(folder, bin, '--version')).toBe(version);
  expect(await run(folder, bin, '--help')).toContain('restore <file>');

  const { address, anonymous, stop } = await spawnServer({}, [bin], folder);
  onTestFinished(() => stop());
  const { api, slug } = await newPractice(anonymous, ONLINE);
  expect((await api.createImport({ kind: 'clients', file: Buffer.from('Name\nAda Byrne') })).added).toBe(1);
  const page = (path) =>
    fetch(address + path, { headers: { accept: 'text/html' } }).then((response) => response.text());
  expect(await page(`/book/${slug}`)).toContain('Deep tissue');
  const script = await page(/<script src="([^"]+)"/.exec(await page('/schedule'))[1]);
  expect(script).toContain('__d(');
  expect(script).not.toContain('sourceMappingURL');
  expectLicences(join(folder, 'node_modules', name, 'dist'), await page('/THIRD-PARTY-NOTICES.txt'));
  expect(await run(folder, bin, 'backup')).toContain(join('data', 'backups'));
});

import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../../..');
const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

const COPIED = ['package.json', 'app/package.json', 'app/app.config.ts', 'app/assets', 'app/plugins'];
const FIREBASE_FILES = {
  android: ['GOOGLE_SERVICES_JSON', 'google-services.json', '{}'],
  ios: ['GOOGLE_SERVICES_PLIST', 'GoogleService-Info.plist', '<plist version="1.0"><dict></dict></plist>'],
};

/**
 * Generates both native projects in a copy of the app, with Firebase's file for each platform in `firebase`.
 * This only writes files, from the template inside the expo package, so it needs no SDK and no network.
 */
export async function prebuild(folder, firebase) {
  const app = join(folder, 'app');
  mkdirSync(app);
  for (const path of COPIED) cpSync(join(ROOT, path), join(folder, path), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));

  const env = { PATH: process.env.PATH, HOME: folder, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  for (const [variable, name, content] of firebase.map((platform) => FIREBASE_FILES[platform])) {
    writeFileSync(join(app, name), content);
    env[variable] = `./${name}`;
  }
  const { stdout, stderr } = await promisify(execFile)(process.execPath, [EXPO, 'prebuild', '--no-install'], {
    cwd: app,
    env,
  });
  return { app, output: stdout + stderr };
}

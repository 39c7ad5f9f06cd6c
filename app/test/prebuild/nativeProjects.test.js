import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { palettes } from '../../src/components/ui/theme';
import { prebuild, ROOT } from './scratchProject';

vi.mock('react-native', () => ({
  StyleSheet: { create: (styles) => styles },
  Appearance: { getColorScheme: () => 'light' },
}));

const MAIN = 'android/app/src/main';
const FCM = 'com.google.firebase.messaging.default_notification_';

const hexOf = ({ red, green, blue }) =>
  `#${Buffer.from([red, green, blue].map((part) => Math.round(part * 255))).toString('hex')}`.toUpperCase();

describe.each([
  ['no Firebase', []],
  ["Android's Firebase file", ['android']],
  ["iOS's Firebase file", ['ios']],
  ['both Firebase files', ['android', 'ios']],
])('with %s', (_, firebase) => {
  let folder, app, output, application;
  const has = (path) => existsSync(join(app, path));
  const read = (path) => readFileSync(join(app, path), 'utf8');
  const readPlist = (name) => plist.parse(read(`ios/Wellness/${name}`));
  const androidColor = (values, name) =>
    new RegExp(`name="${name}">(.*?)<`).exec(read(`${MAIN}/res/${values}/colors.xml`))[1];
  const mainApplication = () => read(`${MAIN}/java/com/example/wellness/MainApplication.kt`);
  const fcmDefault = (setting) =>
    application['meta-data'].find(({ $ }) => $['android:name'] === FCM + setting)?.$;

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'wellness-'));
    ({ app, output } = await prebuild(folder, firebase));
    const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    application = getMainApplicationOrThrow(
      await readAndroidManifestAsync(join(app, MAIN, 'AndroidManifest.xml')),
    );
  });
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  test('no plugin warns that it skipped its work', () => {
    expect(output).not.toMatch(/» (ios|android):/);
  });

  test('iOS starts from a scene', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    const delegate = read('ios/Wellness/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  test('iOS allows the orientations that modals do', () => {
    expect(readPlist('Info.plist').UISupportedInterfaceOrientations).toEqual(
      ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight'].map(
        (name) => `UIInterfaceOrientation${name}`,
      ),
    );
  });

  test('iOS has Firebase and push only if its file is given', () => {
    const given = firebase.includes('ios');
    expect({
      file: has('ios/Wellness/GoogleService-Info.plist'),
      bundled: read('ios/Wellness.xcodeproj/project.pbxproj').includes('GoogleService-Info.plist'),
      started: read('ios/Wellness/AppDelegate.swift').includes('FirebaseApp.configure()'),
      entitled: readPlist('Wellness.entitlements')['aps-environment'] === 'development',
      woken: !!readPlist('Info.plist').UIBackgroundModes?.includes('remote-notification'),
    }).toEqual({ file: given, bundled: given, started: given, entitled: given, woken: given });
    expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe('dynamic');
  });

  test('Android has Firebase and a channel only if its file is given', () => {
    const given = firebase.includes('android');
    expect({
      file: has('android/app/google-services.json'),
      classpath: read('android/build.gradle').includes('com.google.gms:google-services'),
      applied: read('android/app/build.gradle').includes('com.google.gms.google-services'),
      channel: mainApplication().includes('createNotificationChannel'),
    }).toEqual({ file: given, classpath: given, applied: given, channel: given });
  });

  if (firebase.includes('android')) {
    test('pushes default to a high-importance channel that the app creates at start', () => {
      const [, id] =
        /super\.onCreate\(\).*NotificationChannel\("(\w+)", "[^"]+", [\w.]+IMPORTANCE_HIGH\)/s.exec(
          mainApplication(),
        );
      expect(fcmDefault('channel_id')).toMatchObject({
        'android:value': id,
        'tools:replace': 'android:value',
      });
    });

    test("pushes have the app's mark and colour", () => {
      const drawable = fcmDefault('icon')['android:resource'].replace('@drawable/', '');
      expect(readFileSync(join(app, MAIN, `res/drawable-xxxhdpi/${drawable}.png`))).toEqual(
        readFileSync(join(ROOT, 'app/assets/notification-icon.png')),
      );
      const color = fcmDefault('color');
      expect(color['tools:replace']).toBe('android:resource');
      expect(androidColor('values', color['android:resource'].replace('@color/', ''))).toBe(
        palettes.light.accent,
      );
    });
  }

  test("the splash is a mark on the theme's ground, in light and dark", () => {
    const grounds = [palettes.light.ground, palettes.dark.ground];
    expect(application.activity[0].$['android:theme']).toBe('@style/Theme.App.SplashScreen');
    expect(read(`${MAIN}/res/values/styles.xml`)).toContain('AnimatedIcon">@drawable/splashscreen_logo');
    expect(
      ['values', 'values-night'].map((values) => androidColor(values, 'splashscreen_background')),
    ).toEqual(grounds);
    expect(has(`${MAIN}/res/drawable-night-xxxhdpi/splashscreen_logo.png`)).toBe(true);

    const asset = (name) => JSON.parse(read(`ios/Wellness/Images.xcassets/${name}/Contents.json`));
    expect(read(`ios/Wellness/${readPlist('Info.plist').UILaunchStoryboardName}.storyboard`)).toContain(
      'image="SplashScreenLogo"',
    );
    expect(
      asset('SplashScreenBackground.colorset').colors.map(({ color }) => hexOf(color.components)),
    ).toEqual(grounds);
    expect(asset('SplashScreenLogo.imageset').images.map(({ filename }) => filename)).toEqual(
      expect.arrayContaining(['image@3x.png', 'dark_image@3x.png']),
    );
  });

  test('Android makes no backup, and has room for the cache', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  });
});

const { cp } = require('node:fs/promises');
const { join, resolve } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidColors,
  withAndroidManifest,
  withDangerousMod,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins');

// Phones keep the user's sound and banner choices under this id, so it must not change.
const CHANNEL_ID = 'appointments';
const ICON = 'notification_icon';
const COLOR = 'notification_icon_color';

const FCM_DEFAULTS = [
  ['channel_id', 'android:value', CHANNEL_ID],
  ['icon', 'android:resource', `@drawable/${ICON}`],
  ['color', 'android:resource', `@color/${COLOR}`],
];

// Firebase does not create the channel that the manifest names, and its fallback shows no banner.
// Application.onCreate runs before any message is handled, also when a push is what starts the app.
const CREATE_CHANNEL = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.O) {
      getSystemService(android.app.NotificationManager::class.java)?.createNotificationChannel(
        android.app.NotificationChannel("${CHANNEL_ID}", "Bookings and reminders", android.app.NotificationManager.IMPORTANCE_HIGH)
      )
    }`;

const withChannel = (config) =>
  withMainApplication(config, (application) => {
    application.modResults.contents = CodeGenerator.mergeContents({
      src: application.modResults.contents,
      newSrc: CREATE_CHANNEL,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'notification-channel',
      comment: '    //',
    }).contents;
    return application;
  });

const withIcon = (config, icon) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { projectRoot, platformProjectRoot } = project.modRequest;
      const target = join(platformProjectRoot, `app/src/main/res/drawable-xxxhdpi/${ICON}.png`);
      await cp(resolve(projectRoot, icon), target);
      return project;
    },
  ]);

const withColor = (config, value) =>
  withAndroidColors(config, (colors) => ({
    ...colors,
    modResults: AndroidConfig.Colors.assignColorValue(colors.modResults, { name: COLOR, value }),
  }));

const withFcmDefaults = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const [setting, attribute, value] of FCM_DEFAULTS) {
      const name = `com.google.firebase.messaging.default_notification_${setting}`;
      AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
      // The messaging library's manifest has its own values, and the merge fails unless these replace them.
      (application['meta-data'] ??= []).push({
        $: { 'android:name': name, [attribute]: value, 'tools:replace': attribute },
      });
    }
    return manifest;
  });

/** Gives pushes an icon (white on clear, 96 pixels square), a colour and a high-importance channel. */
module.exports = (config, { icon, color }) =>
  config.android.googleServicesFile
    ? withPlugins(config, [withChannel, [withIcon, icon], [withColor, color], withFcmDefaults])
    : config;

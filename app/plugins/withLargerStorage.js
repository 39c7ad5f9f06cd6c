const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage holds 6 MB on Android unless told otherwise, and a busy practice caches more.
const STORAGE_MB = 200;
const KEY = 'AsyncStorage_db_size_in_MB';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(STORAGE_MB) },
    ],
  }));
module.exports.STORAGE_MB = STORAGE_MB;

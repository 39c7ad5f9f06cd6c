// On a phone the app's timers end with its process. Here they would hold Jest open: Money's totals expire after an hour.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();

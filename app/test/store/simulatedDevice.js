import { requestFor } from '@wellness/core';
import { onTestFinished, vi } from 'vitest';
import { PASSWORD } from '../../../server/test/support/apiClient';
import { startPractice } from '../../../server/test/support/testServer';
import { signIn } from '../../src/redux/signIn/thunks';
import { createStore } from '../../src/redux/store';

const UNREACHABLE = { error: { code: 'unreachable', message: 'No connection' } };
const never = () => new Promise(() => {});
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** The devices' calls that the server is working on. Polls are left out, since it holds those on the fake clock. */
const beingAnswered = new Set();

/**
 * Lets `ms` pass on the fake clock, with real turns of the event loop between for the server. The clock stands still
 * while the server hashes a password or writes a file, so the machine's speed decides nothing.
 */
export async function pass(ms, steps = 4) {
  for (let step = 0; step < steps; step++) {
    await vi.advanceTimersByTimeAsync(ms / steps);
    for (let turn = 0; turn < 12; turn++) {
      await Promise.allSettled(beingAnswered);
      await new Promise(setImmediate);
    }
  }
}

/** Passes time until a promise settles. */
export async function settle(promise) {
  let pending = true;
  promise.then(
    () => (pending = false),
    () => (pending = false),
  );
  while (pending) await pass(20, 1);
  return promise;
}

export function startFakeClock(now) {
  vi.useFakeTimers({ now, toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'] });
}

/**
 * A device that runs the real store. Its disk and keychain outlive `kill`. `faulty(kind)` decides each fault,
 * `checkWrite` may refuse an entry as a real disk would, and `beforeRead` may hold up a read.
 */
export class SimulatedDevice {
  disk = new Map();
  keychain = new Map();
  signal = true;
  requests = [];
  copiesOnTheWay = 0;
  faulty = () => false;
  checkWrite = () => {};
  beforeRead = () => {};

  constructor(server) {
    this.server = server;
    onTestFinished(() => this.kill());
  }

  get state() {
    return this.store.getState();
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  start() {
    const life = (this.life = { over: false });
    // A killed app finishes nothing that it began.
    const call =
      (work) =>
      async (...args) => {
        if (this.faulty('slowDisk')) await sleep(30);
        if (life.over) return never();
        if (this.faulty('disk')) throw new Error('Storage failed');
        return work(...args);
      };
    const exclusively = (work) => work();
    const unwatched = () => () => {};
    const storage = {
      exclusively,
      keys: call(() => [...this.disk.keys()]),
      read: call(async (keys) => {
        await this.beforeRead(keys);
        return keys.map((key) => this.disk.get(key));
      }),
      remove: call((keys) => keys.forEach((key) => this.disk.delete(key))),
      write: call((entries) => {
        for (const [key, text] of entries) {
          if (this.faulty('disk')) throw new Error('Storage failed halfway');
          this.checkWrite(key, text);
          this.disk.set(key, text);
        }
      }),
    };
    const tokenVault = {
      exclusively,
      watch: unwatched,
      read: call(() => this.keychain.get('key') ?? null),
      write: call((text) => this.keychain.set('key', text)),
    };
    const transport = async (...request) => {
      const result = life.over ? undefined : await this.send(...request);
      return life.over ? never() : result;
    };
    this.store = createStore(
      {
        storage,
        tokenVault,
        newId: () => crypto.randomUUID(),
        watchForeground: unwatched,
        watchNetwork: unwatched,
      },
      transport,
    );
    this.disconnect = this.store.connect();
    return this;
  }

  kill() {
    this.life.over = true;
    this.disconnect();
  }

  restart() {
    this.kill();
    return this.start();
  }

  async send(name, routeArguments, { accessToken } = {}) {
    this.requests.push(name);
    if (!this.signal || this.faulty('dropRequest')) return UNREACHABLE;
    if (this.faulty('serverFault')) return { error: { code: 'internal', message: 'Something went wrong.' } };
    const { method, url, query = {}, body } = requestFor(name, routeArguments);
    const inject = () => {
      const reply = this.server.inject({
        method,
        url: `/api${url}`,
        query: JSON.parse(JSON.stringify(query)),
        body,
        headers: { authorization: `Bearer ${accessToken}` },
      });
      if (name !== 'sync') beingAnswered.add(reply);
      return reply.finally(() => beingAnswered.delete(reply));
    };
    // A copy of the request that the network delivers late.
    if (this.faulty('repeat')) {
      this.copiesOnTheWay++;
      void sleep(300)
        .then(() => this.copiesOnTheWay--)
        .then(inject);
    }
    const response = await inject();
    if (this.faulty('delay')) await sleep(2500);
    if (!this.signal || this.faulty('dropReply')) return UNREACHABLE;
    const json = response.body ? response.json() : undefined;
    return response.statusCode < 300 ? { data: json } : { error: json };
  }
}

export async function signInOn(device, email, password = PASSWORD) {
  await pass(100);
  await settle(device.dispatch(signIn('login', { email, password })));
  await pass(200);
  return device;
}

/** A practice, and a device that is signed in to it, on a fake clock. */
export async function startDevice(options) {
  const practice = await startPractice(options);
  startFakeClock(practice.clock.now);
  return {
    ...practice,
    device: await signInOn(new SimulatedDevice(practice.server).start(), practice.email),
  };
}

import type { CalendarFeed } from '@wellness/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi, useOffline } from '../../redux/hooks';

/** The address is known only to the screen that made it. */
type KnownFeed = CalendarFeed & { url?: string };

export interface FeedControl {
  /** Missing until the server has answered. */
  feed?: KnownFeed;
  failure?: string;
  load: () => Promise<void>;
  create: () => Promise<void>;
  nameClients: (on: boolean) => Promise<void>;
  revoke: () => Promise<void>;
}

export function useCalendarFeed(): FeedControl {
  const api = useApi();
  const offline = useOffline();
  const [feed, setFeed] = useState<KnownFeed>();
  const [failure, setFailure] = useState<string>();
  // An address that has been replaced, here or on another device, is no longer shown.
  const learn = (latest: KnownFeed): void =>
    setFeed((known) => (known?.createdAt === latest.createdAt ? { ...known, ...latest } : latest));
  const load = (): Promise<void> =>
    api('getCalendarFeed', {}).then(learn, (error: Error) => setFailure(error.message));
  const loadIfOnline = useEffectEvent(() => void (offline || load()));
  useEffect(() => loadIfOnline(), [offline]);
  // A call whose reply was lost may still have ended the address that is on show.
  const reloadAndThrow = async (error: Error): Promise<never> => {
    await load();
    throw error;
  };
  return {
    feed,
    failure,
    load,
    create: () => api('createCalendarFeed', { namesClients: feed?.namesClients }).then(learn, reloadAndThrow),
    nameClients: (namesClients) => api('updateCalendarFeed', { namesClients }).then(learn, reloadAndThrow),
    revoke: () =>
      api('deleteCalendarFeed', {}).then(
        () => learn({ createdAt: null, namesClients: false }),
        reloadAndThrow,
      ),
  };
}

import type { SyncReply } from '@wellness/core';

type Lists = Record<string, unknown[] | undefined>;

function joinLists<Joined extends Lists>(earlier: Joined, later: Joined): Joined {
  const joined: Lists = { ...earlier };
  for (const [resource, list = []] of Object.entries(later))
    joined[resource] = (joined[resource] ?? []).concat(list);
  return joined as Joined;
}

/** The pages so far and the next one, as one reply. A page that starts a snapshot replaces those before it. */
export function joinPages(earlier: SyncReply | undefined, page: SyncReply): SyncReply {
  if (!earlier || page.reset) return page;
  return {
    ...page,
    reset: earlier.reset,
    changes: joinLists(earlier.changes, page.changes),
    deleted: joinLists(earlier.deleted, page.deleted),
  };
}

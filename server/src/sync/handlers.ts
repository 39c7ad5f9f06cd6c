import { getPractitioner } from '../accounts/practitioners';
import { requireLiveSession } from '../accounts/sessions';
import type { Call, Handlers } from '../base/http/handler';
import { cursorAt } from './cursor';
import { nothingSince, readChanges } from './readChanges';

/** Says whether there may be something to read. */
async function waitForChange(
  { context, practitionerId, sessionId, query, onClose }: Call<'sync'>,
  seconds: number,
): Promise<boolean> {
  let wake = (): void => {};
  const woken = new Promise<void>((resolve) => (wake = resolve));
  // Listening starts before the counter is read, or a write between the two would go unnoticed.
  const unsubscribe = context.changes.subscribe(practitionerId, wake);
  const timer = setTimeout(wake, seconds * 1000);
  onClose(wake);
  try {
    const practitioner = await getPractitioner({ db: context.db, practitionerId });
    if (cursorAt(practitioner, practitioner.changeCounter) !== query.cursor) return true;
    if (!context.changes.closed) await woken;
    // A server that is stopping answers all its polls at once, and reads for none.
    if (context.changes.closed) return false;
    await requireLiveSession(context, sessionId);
    return true;
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

export const syncHandlers = {
  async sync(call) {
    const { cursor, wait } = call.query;
    if (cursor && wait && !(await waitForChange(call, wait))) return nothingSince(cursor);
    return call.heavy(() => readChanges(call.context, call.practitionerId, cursor));
  },
} satisfies Partial<Handlers>;

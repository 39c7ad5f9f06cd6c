import { requireLiveSession } from '../accounts/sessions';
import type { Call, Handlers } from '../http/handler';
import { getPractitioner } from '../practitioner/store';
import { cursorOf } from './cursor';
import { readChanges } from './readChanges';

async function waitForChange(
  { context, practitionerId, sessionId, query, onClose }: Call<'sync'>,
  seconds: number,
): Promise<void> {
  let wake = (): void => {};
  const woken = new Promise<void>((resolve) => (wake = resolve));
  // Listening starts before the counter is read, or a write between the two would go unnoticed.
  const unsubscribe = context.changes.subscribe(practitionerId, wake);
  const timer = setTimeout(wake, seconds * 1000);
  onClose(wake);
  try {
    const practitioner = await getPractitioner({ db: context.db, practitionerId });
    if (cursorOf(practitioner) !== query.cursor || context.changes.closed) return;
    await woken;
    await requireLiveSession(context, sessionId);
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

export const syncHandlers = {
  async sync(call) {
    if (call.query.wait) await waitForChange(call, call.query.wait);
    return readChanges(call.context, call.practitionerId, call.query.cursor);
  },
} satisfies Partial<Handlers>;

import { isAnyOf } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import type { ApiFailure } from '../../types/api';
import type { QueuedNote } from '../../types/notes';
import { sortedBy } from '../../utils/sortedBy';
import { callApi } from '../api';
import type { StartListening } from '../listeners';
import { signedIn } from '../session/slice';
import type { Thunk } from '../state';
import { foregroundChanged } from '../sync/connection';
import { synced } from '../sync/records';
import { noteQueued } from './slice';
import { loadUnsentNotes, queueNote, dequeueNote } from './thunks';

const PAUSE_AFTER_FAILURE_MS = 2000;
const FINAL_REFUSALS: ApiFailure['code'][] = ['invalid', 'malformed', 'too_large'];

/** The note's id makes sending it twice harmless, so it leaves the device only once the server has it. */
function sendNote(note: QueuedNote): Thunk {
  return async (dispatch, getState, { cache }) => {
    const { id, clientId, appointmentId, body, createdAt } = note;
    const failure = await dispatch(
      callApi('createNote', { id, clientId, appointmentId, body, createdAt }),
    ).then(noop, (error: ApiFailure) => error);
    if (failure && !FINAL_REFUSALS.includes(failure.code)) throw failure;
    // A refused id means that an earlier try arrived, and that the note has been deleted since.
    if (failure && !failure.fields?.id) return dispatch(queueNote({ ...note, refusal: failure.message }));
    // Cached first, or a restart without signal would show it nowhere.
    await cache.save(getState().records).catch(noop);
    await dispatch(dequeueNote(id));
  };
}

function sendAll(): Thunk {
  return async (dispatch, getState) => {
    // Storage may hold notes from another tab, or some that an earlier read missed.
    await dispatch(loadUnsentNotes());
    const { session, unsent } = getState();
    for (const note of sortedBy(unsent.queue, ({ createdAt }) => createdAt)) {
      if (getState().connection.offline || getState().session !== session) return;
      if (!note.refusal) await dispatch(sendNote(note));
    }
  };
}

export function sendQueuedNotes(startListening: StartListening): void {
  let running = false;
  let wanted = false;
  startListening({
    matcher: isAnyOf(signedIn, synced, noteQueued, foregroundChanged),
    async effect(_, { dispatch, getState, condition }) {
      wanted = true;
      if (running) return;
      running = true;
      while (wanted && getState().session.status === 'signedIn') {
        wanted = false;
        await dispatch(sendAll()).catch(async () => {
          if (!getState().connection.inFront) return;
          await condition(foregroundChanged.match, PAUSE_AFTER_FAILURE_MS);
          wanted = true;
        });
      }
      running = false;
    },
  });
}

import { isAnyOf } from '@reduxjs/toolkit';
import { sameContent } from '@wellness/core';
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
import { keepTextsOfDeletedClients, moveDraftsOfMergedClients } from './goneClients';
import { idsOfQueued } from './selectors';
import { noteQueued } from './slice';
import { loadUnsentNotes, settleNote } from './thunks';

const PAUSE_AFTER_FAILURE_MS = 2000;
const FINAL_REFUSALS: ApiFailure['code'][] = ['invalid', 'malformed', 'too_large'];

/** Resolves once the server has what the note says. Its id makes doing this twice harmless. */
function deliver(note: QueuedNote): Thunk {
  return async (dispatch) => {
    const { id, clientId, appointmentId, body, measures, createdAt, corrected } = note;
    const stored = await dispatch(
      callApi('createNote', { id, clientId, appointmentId, body, measures, createdAt }),
    ).catch(
      // A refused id means that an earlier try arrived, and that the note has been deleted since.
      (failure: ApiFailure) => (failure.fields?.id ? undefined : Promise.reject(failure)),
    );
    if (!corrected || (stored && sameContent(stored, note))) return;
    if (stored && corrected.earlier.some((earlier) => sameContent(earlier, stored))) {
      await dispatch(callApi('updateNote', { id, version: stored.version, body, measures }));
      return;
    }
    // Another device has changed it. If it did so after an earlier try of this correction arrived, all is in.
    const revisions = stored ? (await dispatch(callApi('listNoteRevisions', { id }))).items : [];
    const [spareId, ...spareIds] = corrected.spareIds;
    if (spareId && !revisions.some((revision) => sameContent(revision, note)))
      await dispatch(deliver({ ...note, id: spareId, corrected: { ...corrected, spareIds } }));
  };
}

/** A try whose reply was lost may have arrived, and one that is late may yet. */
function takeBack(note: QueuedNote): Thunk {
  return async (dispatch) => {
    const { arrivedIds } = await dispatch(callApi('withdrawNotes', { ids: idsOfQueued(note) }));
    for (const id of arrivedIds) await dispatch(callApi('deleteNote', { id }));
  };
}

function sendNote(note: QueuedNote): Thunk {
  return async (dispatch, getState, { cache }) => {
    const failure = await dispatch(note.withdrawn ? takeBack(note) : deliver(note)).then(
      noop,
      (error: ApiFailure) => error,
    );
    // The visit has gone to another client meanwhile. The note is still about its own.
    if (failure?.fields?.appointmentId && note.appointmentId)
      return dispatch(sendNote({ ...note, appointmentId: undefined }));
    if (failure && !FINAL_REFUSALS.includes(failure.code)) throw failure;
    // Cached first, or a restart without signal would show it nowhere.
    if (!failure) await cache.save(getState().records).catch(noop);
    await dispatch(settleNote(note, failure?.message));
  };
}

function sendAll(justSynced: boolean): Thunk {
  return async (dispatch, getState, { cacheRead }) => {
    // A note's client may be dormant.
    await cacheRead();
    // Storage may hold notes from another tab, or some that an earlier read missed.
    await dispatch(loadUnsentNotes());
    dispatch(moveDraftsOfMergedClients());
    // Otherwise a client may be missing only because another tab has just added them.
    if (justSynced) await dispatch(keepTextsOfDeletedClients());
    const { session, unsent } = getState();
    for (const { id } of sortedBy(unsent.queue, ({ createdAt }) => createdAt)) {
      if (getState().connection.offline || getState().session !== session) return;
      // It may have been deleted while those before it were sent.
      const note = getState().unsent.queue.find((each) => each.id === id);
      if (note && !note.refusal) await dispatch(sendNote(note));
    }
  };
}

export function sendQueuedNotes(startListening: StartListening): void {
  let running = false;
  let wanted = false;
  let justSynced = false;
  startListening({
    matcher: isAnyOf(signedIn, synced, noteQueued, foregroundChanged),
    async effect(action, { dispatch, getState, condition }) {
      wanted = true;
      if (!noteQueued.match(action)) justSynced = synced.match(action);
      // At once, since sending may be held up by a slow reply.
      if (synced.match(action)) dispatch(moveDraftsOfMergedClients());
      if (running) return;
      running = true;
      while (wanted && getState().session.status === 'signedIn') {
        wanted = false;
        await dispatch(sendAll(justSynced)).catch(async () => {
          if (!getState().connection.inFront) return;
          await condition(foregroundChanged.match, PAUSE_AFTER_FAILURE_MS);
          wanted = true;
        });
      }
      running = false;
    },
  });
}

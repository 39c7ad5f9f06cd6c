import { isoOf, noteContentOf, stateMeasures } from '@wellness/core';
import countBy from 'lodash/countBy';
import noop from 'lodash/noop';
import { expect } from 'vitest';
import { callApi } from '../../src/redux/api';
import { correctQueuedNote, writeNote } from '../../src/redux/notes/thunks';

/** Writes, corrects and deletes notes, and remembers what the user was told is safe. No two versions read alike. */
export class SimulatedNotes {
  acknowledged = [];
  /** Bodies that were corrected on the device, and so may never have left it. */
  replaced = new Set();
  bodiesOfNote = new Map();
  deletedIds = new Set();
  /** The running apps whose editor is still saving, and so cannot begin another correction. */
  saving = new Set();

  constructor(random) {
    this.random = random;
  }

  contentAt(step) {
    const measures = [{ name: 'Step', value: step + 0.5, unit: 'cm' }];
    const text = `Step ${step}`;
    return this.random.pick([
      noteContentOf(text),
      noteContentOf(text, measures),
      noteContentOf('', measures),
    ]);
  }

  remember(id, ...versions) {
    this.bodiesOfNote.set(id, [...(this.bodiesOfNote.get(id) ?? []), ...versions.map(({ body }) => body)]);
  }

  write(device, { id: clientId }, step) {
    const written = { clientId, ...this.contentAt(step), createdAt: isoOf(Date.now()) };
    device.dispatch(writeNote(written)).then(() => {
      this.remember(device.state.unsent.queue.find(({ body }) => body === written.body)?.id, written);
      this.acknowledged.push(written);
    }, noop);
  }

  correctWith(send, note, step) {
    const content = this.contentAt(step);
    this.remember(note.id, note, content);
    return send(content).then(() => this.acknowledged.push({ clientId: note.clientId, ...content }), noop);
  }

  correct(device, note, step) {
    const { id, version } = note;
    this.correctWith(
      (content) => device.dispatch(callApi('updateNote', { id, version, ...content })),
      note,
      step,
    );
  }

  correctQueued(device, note, step) {
    const { store } = device;
    if (this.saving.has(store)) return;
    this.saving.add(store);
    this.replaced.add(note.body);
    this.correctWith((content) => store.dispatch(correctQueuedNote(note, content)), note, step).then(() =>
      this.saving.delete(store),
    );
  }

  delete(device, note) {
    this.remember(note.id, note);
    this.deletedIds.add(note.id);
    device.dispatch(callApi('deleteNote', { id: note.id })).catch(noop);
  }

  expectNoneLostOrDoubled({ clients, progressNotes, noteRevisions }, refused) {
    const createdAtOf = new Map(progressNotes.map(({ id, createdAt }) => [id, createdAt]));
    const revisions = noteRevisions.map((each) => ({ ...each, createdAt: createdAtOf.get(each.noteId) }));
    // A merge writes notes of its own.
    const stored = [...progressNotes, ...revisions].filter(({ body }) => body.startsWith('Step'));
    const copies = countBy([...stored, ...refused], 'body');
    expect(Object.keys(copies).filter((body) => copies[body] > 1)).toEqual([]);
    for (const { body, measures } of stored)
      if (body.startsWith('Step:')) expect(body).toBe(stateMeasures(measures));

    const erased = [...this.deletedIds].flatMap((id) => this.bodiesOfNote.get(id));
    for (const version of this.acknowledged) {
      const client = clients.find(({ id, mergedIds }) => [id, ...mergedIds].includes(version.clientId));
      const mayBeGone = !client || erased.includes(version.body) || this.replaced.has(version.body);
      if (!mayBeGone || stored.some(({ body }) => body === version.body))
        expect(stored).toContainEqual(expect.objectContaining({ ...version, clientId: client.id }));
    }
    const counts = countBy(progressNotes, 'clientId');
    for (const { id, noteCount } of clients) expect(noteCount).toBe(counts[id] ?? 0);
  }
}

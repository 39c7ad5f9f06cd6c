import { sameContent } from '@wellness/core';
import type { DeviceStorage } from '../../types/device';
import type { Correction, NoteDraft, QueuedNote, UnsentNotes } from '../../types/notes';
import { createTurns } from '../../utils/inTurn';
import { draftKeyOf } from '../../utils/notes/typedNote';
import { entryText, parseEntry, type Entry } from './storedEntries';

const ownerPrefix = (owner: string): string => `unsent.${owner}.`;
const keyOf = (owner: string, kind: keyof Entry, id: string): string => `${ownerPrefix(owner)}${kind}.${id}`;

/**
 * Unsent notes on the device, apart from the cache. Each has a key of its own, and nothing is ever written back
 * from a list, so neither a failed read nor a second tab can overwrite one.
 */
export class UnsentNoteStorage {
  private readonly inTurn = createTurns();

  constructor(private readonly storage: DeviceStorage) {}

  private async keysOf(owner: string): Promise<string[]> {
    return (await this.storage.keys()).filter((key) => key.startsWith(ownerPrefix(owner)));
  }

  /** An entry that cannot be understood is left where it is. */
  private async entriesAt(keys: string[]): Promise<Entry[]> {
    return (await this.storage.read(keys)).map(parseEntry);
  }

  private store(key: string, entry: Entry | undefined): Promise<void> {
    return entry ? this.storage.write([[key, entryText(entry)]]) : this.storage.remove([key]);
  }

  protect(options: { mayAsk: boolean }): void {
    this.storage.protect?.(options);
  }

  read(owner: string): Promise<UnsentNotes> {
    return this.inTurn(async () => {
      const entries = await this.entriesAt(await this.keysOf(owner));
      return {
        queue: entries.flatMap(({ note }) => note ?? []),
        drafts: entries.flatMap(({ draft }) => draft ?? []),
        corrections: entries.flatMap(({ correction }) => correction ?? []),
      };
    });
  }

  putNote(owner: string, note: QueuedNote): Promise<void> {
    return this.inTurn(() => this.store(keyOf(owner, 'note', note.id), { note }));
  }

  /** Removes a note, or marks it as refused, unless it has been corrected or removed since it was read. */
  settleNote(owner: string, settled: QueuedNote, refusal?: string): Promise<void> {
    const key = keyOf(owner, 'note', settled.id);
    return this.inTurn(async () => {
      const note = (await this.entriesAt([key]))[0]?.note;
      if (note && sameContent(note, settled))
        await this.store(key, refusal ? { note: { ...note, refusal } } : undefined);
    });
  }

  /** An empty draft is removed. */
  putDraft(owner: string, draft: NoteDraft): Promise<void> {
    const isEmpty = draft.body === '' && draft.measures.length === 0;
    return this.inTurn(() =>
      this.store(keyOf(owner, 'draft', draftKeyOf(draft)), isEmpty ? undefined : { draft }),
    );
  }

  putCorrection(owner: string, noteId: string, correction: Correction | undefined): Promise<void> {
    return this.inTurn(() => this.store(keyOf(owner, 'correction', noteId), correction && { correction }));
  }

  /** Removes everything, or what is about one client. */
  clear(owner: string, clientId?: string): Promise<void> {
    return this.inTurn(async () => {
      const keys = await this.keysOf(owner);
      const about =
        clientId &&
        (await this.entriesAt(keys)).map(
          ({ note, draft, correction }) => (note ?? draft ?? correction?.note)?.clientId,
        );
      const unwanted = keys.filter((_, index) => !about || about[index] === clientId);
      if (unwanted.length > 0) await this.storage.remove(unwanted);
    });
  }
}

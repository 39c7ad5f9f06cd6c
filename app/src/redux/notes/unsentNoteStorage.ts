import attempt from 'lodash/attempt';
import type { DeviceStorage } from '../../types/device';
import type { NoteDraft, QueuedNote, UnsentNotes } from '../../types/notes';
import { createTurns } from '../../utils/inTurn';

const FORMAT = 1;

const ownerPrefix = (owner: string): string => `unsent.${owner}.`;
const noteKey = (owner: string, id: string): string => `${ownerPrefix(owner)}note.${id}`;
const draftKey = (owner: string, clientId: string): string => `${ownerPrefix(owner)}draft.${clientId}`;

interface Entry {
  format: number;
  note?: QueuedNote;
  draft?: NoteDraft;
}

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

  private put(key: string, entry: Omit<Entry, 'format'>): Promise<void> {
    return this.inTurn(() => this.storage.write([[key, JSON.stringify({ format: FORMAT, ...entry })]]));
  }

  /** An entry that cannot be understood is left where it is. */
  read(owner: string): Promise<UnsentNotes> {
    return this.inTurn(async () => {
      const texts = await this.storage.read(await this.keysOf(owner));
      const entries = texts
        .map((text) => attempt(() => JSON.parse(text ?? '')) as Entry)
        .filter(({ format }) => format === FORMAT);
      return {
        queue: entries.flatMap(({ note }) => note ?? []),
        drafts: entries.flatMap(({ draft }) => draft ?? []),
      };
    });
  }

  putNote(owner: string, note: QueuedNote): Promise<void> {
    return this.put(noteKey(owner, note.id), { note });
  }

  removeNote(owner: string, id: string): Promise<void> {
    return this.inTurn(() => this.storage.remove([noteKey(owner, id)]));
  }

  /** An empty draft is removed. */
  putDraft(owner: string, draft: NoteDraft): Promise<void> {
    const key = draftKey(owner, draft.clientId);
    return draft.body ? this.put(key, { draft }) : this.inTurn(() => this.storage.remove([key]));
  }

  clear(owner: string): Promise<void> {
    return this.inTurn(async () => {
      const keys = await this.keysOf(owner);
      if (keys.length > 0) await this.storage.remove(keys);
    });
  }
}

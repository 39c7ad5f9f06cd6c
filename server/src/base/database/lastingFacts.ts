import { integer, nullable, text, type RowOf } from './columns';
import { declareTable } from './tables';

/** Each kind has a line in `hosting/lasting/reapplyFacts.ts`, which says what a restore does about it. */
export type FactKind =
  /** The highest number given so far, by the name of the count. */
  | 'count'
  /** Its subject is the link's hash. */
  | 'revokedLink'
  /** The hash of a client's address, by their id. It is empty if they have none. */
  | 'email'
  | 'phone'
  /** Whether a client gets messages, by their id. */
  | 'messages'
  /** Whether an address has asked for no mail, by its hash. */
  | 'optOut'
  /** The client who remained, by the id of the one who was merged away. */
  | 'merged'
  /** Whose row it was, by its id. Only for a deleted client whose merge a restore had undone. */
  | 'erasedRow'
  /** Hashes of what files have called a deleted client, so that no import adds them again. */
  | 'deletedImport'
  /** The names of the details that such a client, and the one parted from them, had then. By the client's id. */
  | 'heldDetails';

/** The numbers that must never go back. A calendar entry's SEQUENCE is the sum of the last two. */
export type CountName = 'receipts' | 'calendarSequence' | 'entryVersion';

const columns = {
  practitionerId: text(),
  kind: text<FactKind>(),
  subject: text(),
  /** It has no spaces, and is never anyone's name or address. */
  value: text(),
  /** The client with whom the row is erased. */
  clientId: nullable(text()),
  /** Of two facts about one subject, the one with the higher stamp is the later, also across restores. Counts go by value. */
  stamp: integer(),
};
export type LastingFact = RowOf<typeof columns>;

declare module './tables' {
  interface Tables {
    lastingFacts: LastingFact;
  }
}

/** What must stay true when the database is lost. Each row is copied to a file beside the backups. */
export const lastingFacts = declareTable({
  name: 'lastingFacts',
  columns,
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
});

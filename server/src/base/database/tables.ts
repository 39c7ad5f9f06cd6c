import type { Kysely } from 'kysely';
import type { Columns } from './columns';

/** Each table's row, by name. The file that declares a table adds it here, so that this floor knows no feature. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by module augmentation
export interface Tables {}

export type Database = Kysely<Tables>;

/** For queries on a table that is chosen at run time, which Kysely cannot type. */
export function untyped(db: Database): Kysely<Record<string, Record<string, unknown>>> {
  return db as never;
}

/** Whose rows a query may see. */
export interface Scope {
  /** Inside a write this is its transaction. On SQLite, using the outer connection meanwhile would hang. */
  db: Database;
  practitionerId: string;
}

export type ClientErasure<Name extends string = string> =
  | 'holds nothing of a client'
  | 'goes with the row that it refers to'
  | {
      /** The column that leads to the client: their id, or the id of one of their appointments. */
      foundBy: Name & ('id' | 'clientId' | 'appointmentId');
      /** The whole row, or these columns of it, `foundBy` among them. */
      erase: 'row' | Name[];
    };

/** What erasure and the move to PostgreSQL know of a table. A test holds it against the migrated schema. */
export interface Table<Of extends Columns = Columns> {
  name: string;
  columns: Of;
  whenClientIsErased: ClientErasure<keyof Of & string>;
}

export function declareTable<Of extends Columns>(table: Table<Of>): Table {
  return table as never;
}

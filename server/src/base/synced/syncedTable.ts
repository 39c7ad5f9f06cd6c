import { RECORDS, type RecordOf, type Resource } from '@wellness/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  integer,
  storedValues,
  text,
  wholeRow,
  type Columns,
  type NewRow,
  type RowChanges,
  type RowOf,
} from '../database/columns';
import { LIST_START, rowsAfter, type Position } from '../database/paging';
import { insertOf, precompiled, precompiledChange } from '../database/precompiled';
import { untyped, type ClientErasure, type Scope, type Table } from '../database/tables';
import { invalid, notFound, Refusal, requireVersion } from '../refusal';
import { noteWritten, type Write } from '../runtime/write';
import { recordDeletions, wasDeleted } from './deletions';
import { adjustCount } from './recordCounts';
import { batchOf, READ_BATCH, type Batch, type ReadBatch, type SyncedRecord } from './syncedRecord';

const OWNED = { id: text(), practitionerId: text(), stamp: integer() };

// Hidden from the planner, or SQLite walks all the practice's rows instead of looking up a long list of ids.
const OWNER_UNINDEXED = sql`"practitionerId" || ''`;

/** A row that belongs to one practitioner and is synced to their devices. */
export type SyncedRow<Of extends Columns> = RowOf<typeof OWNED> & RowOf<Of>;

interface Declaration<R extends Resource, Of extends Columns> {
  /** The name of both the resource and its table. */
  name: R;
  /** What messages call one. */
  noun: string;
  columns: Of;
  recordOf: (row: SyncedRow<Of>) => RecordOf<R>;
  /** A time that never changes, indexed with the practitioner and the id. Without one, the id alone needs that index. */
  createdAt?: keyof Of & string;
  /** How many a practice can have. One more is refused, unless the oldest may make room for it. */
  limit: { rows: number; dropsOldest?: true };
  whenClientIsErased: ClientErasure<'id' | (keyof Of & string)>;
  /** Runs after every update, with the rows as they now are and the values that were set. */
  afterUpdate?(write: Write, rows: SyncedRow<Of>[], values: object): Promise<void>;
}

/** A version 7 UUID. Rows made together then share index pages, which makes their commit much smaller. */
export function timeOrderedId(now: number): string {
  const time = now.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${crypto.randomUUID().slice(15)}`;
}

/** The one declaration of a synced record on the server. Every query here is scoped, so another's row does not exist. */
export class SyncedTable<R extends Resource, Of extends Columns> implements Table, SyncedRecord<R> {
  readonly name: R;
  readonly columns: Columns;
  readonly whenClientIsErased: ClientErasure;
  readonly limit: Declaration<R, Of>['limit'];
  readonly recordOf: (row: SyncedRow<Of>) => RecordOf<R>;
  readonly reachesDevices: boolean;

  constructor(private readonly declared: Declaration<R, Of>) {
    this.name = declared.name;
    this.recordOf = declared.recordOf;
    this.reachesDevices = RECORDS[declared.name].kept !== 'nothing';
    this.limit = declared.limit;
    this.whenClientIsErased = declared.whenClientIsErased;
    this.columns = { ...OWNED, ...declared.columns };
  }

  /** A query for the practitioner's rows, to narrow further. */
  select({
    db,
    practitionerId,
  }: Scope): SelectQueryBuilder<Record<string, Record<string, unknown>>, string, SyncedRow<Of>> {
    return untyped(db)
      .selectFrom<string>(this.name)
      .selectAll()
      .where('practitionerId', '=', practitionerId)
      .$castTo() as never;
  }

  private readonly selectOne = precompiled((db, args: { practitionerId: string; id: string }) =>
    this.select({ db, practitionerId: args.practitionerId }).where('id', '=', args.id),
  );

  private readonly selectChanged = precompiled((db, args: Position & { practitionerId: string }) =>
    rowsAfter(this.select({ db, practitionerId: args.practitionerId }), 'stamp', args, READ_BATCH),
  );

  private readonly insertOne = precompiledChange((db, row: object) =>
    insertOf(db, this, row).onConflict((conflict) => conflict.column('id').doNothing()),
  );

  async find({ db, practitionerId }: Scope, id: string): Promise<SyncedRow<Of> | undefined> {
    return (await this.selectOne(db, { practitionerId, id }))[0] as SyncedRow<Of> | undefined;
  }

  /** The row that a path names. With a version, refuses a change that did not start from the stored one. */
  async get(scope: Scope, id: string, version?: number): Promise<SyncedRow<Of>> {
    const row = await this.find(scope, id);
    if (!row) throw notFound(this.declared.noun);
    requireVersion(version, row.version, `This ${this.declared.noun}`);
    return row;
  }

  /** The row that a field of a request names. */
  async referencedBy(field: string, scope: Scope, id: string): Promise<SyncedRow<Of>> {
    const row = await this.find(scope, id);
    if (!row) throw invalid({ [field]: `This ${this.declared.noun} does not exist.` });
    return row;
  }

  private recordsOf(selected: object[], column?: string): Batch<RecordOf<R>> {
    const rows = selected as SyncedRow<Of>[];
    const { next } = batchOf(rows, (last) => ({ time: column ? Number(last[column]) : 0, id: last.id }));
    return { items: rows.map(this.recordOf), next };
  }

  readonly readChanged: ReadBatch<RecordOf<R>> = async ({ db, practitionerId }, after) =>
    this.recordsOf(await this.selectChanged(db, { practitionerId, ...after }), 'stamp');

  readonly readAll: ReadBatch<RecordOf<R>> = async (scope, after) => {
    const { createdAt } = this.declared;
    if (createdAt) return this.readBy(createdAt)(scope, after);
    return this.recordsOf(
      await this.select(scope).where('id', '>', after.id).orderBy('id').limit(sql.lit(READ_BATCH)).execute(),
    );
  };

  readBy(column: string): ReadBatch<RecordOf<R>> {
    return async (scope, after) =>
      this.recordsOf(await rowsAfter(this.select(scope), column, after, READ_BATCH).execute(), column);
  }

  /** Runs `create`, unless the caller chose an id and an earlier try already stored it. */
  async createOnce(
    write: Write,
    id: string | undefined,
    create: () => Promise<SyncedRow<Of>>,
  ): Promise<RecordOf<R>> {
    const stored = id && (await this.find(write, id));
    if (id && !stored && (await wasDeleted(write.db, this.name, id)))
      throw invalid({ id: `This ${this.declared.noun} has been deleted.` });
    return this.recordOf(stored || (await create()));
  }

  /** Every declared column, as it is stored. */
  wholeRow(fields: NewRow<Of>): RowOf<Of> {
    return wholeRow(this.declared.columns, fields);
  }

  async insert(
    write: Write,
    fields: NewRow<Of>,
    id: string = timeOrderedId(write.now),
  ): Promise<SyncedRow<Of>> {
    const { practitionerId, stamp } = write;
    const row = Object.assign(wholeRow(this.columns, fields) as RowOf<Of>, { id, practitionerId, stamp });
    if (!(await this.insertOne(write.db, row))) throw invalid({ id: 'This id cannot be used.' });
    if ((await adjustCount(write, this.name, 1)) > this.limit.rows) await this.makeRoom(write);
    return this.noted(write, row);
  }

  private async makeRoom(write: Write): Promise<void> {
    const { limit, createdAt = 'stamp' } = this.declared;
    if (!limit.dropsOldest)
      throw new Refusal('too_large', `This list is full, at ${limit.rows.toLocaleString('en')} entries.`);
    const oldest = await rowsAfter(this.select(write), createdAt, LIST_START, 1).executeTakeFirstOrThrow();
    await this.removeAll(write, [oldest.id]);
  }

  /** For what the server derives. The version stays, so nobody's edit is refused because of it. */
  async update(write: Write, { id }: { id: string }, changes: RowChanges<Of>): Promise<SyncedRow<Of>> {
    const [row] = await this.updateAll(write, [id], storedValues(this.declared.columns, changes));
    if (!row) throw notFound(this.declared.noun);
    return row;
  }

  /** For what somebody changed: stores it as the row's next version. */
  revise(write: Write, row: SyncedRow<Of>, changes: RowChanges<Of>): Promise<SyncedRow<Of>> {
    return this.update(write, row, { ...changes, version: Number(row.version) + 1, updatedAt: write.now });
  }

  async updateAll(write: Write, ids: string[], values: object): Promise<SyncedRow<Of>[]> {
    const rows = await untyped(write.db)
      .updateTable<string>(this.name)
      .set({ ...values, stamp: write.stamp })
      .where(OWNER_UNINDEXED, '=', write.practitionerId)
      .where('id', 'in', ids)
      .returningAll()
      .execute();
    await this.declared.afterUpdate?.(write, rows as SyncedRow<Of>[], values);
    return rows.map((row) => this.noted(write, row as SyncedRow<Of>));
  }

  async remove(write: Write, id: string): Promise<void> {
    await this.get(write, id);
    await this.removeAll(write, [id]);
  }

  /** The rows must exist. */
  async removeAll(write: Write, ids: string[]): Promise<void> {
    await untyped(write.db)
      .deleteFrom<string>(this.name)
      .where(OWNER_UNINDEXED, '=', write.practitionerId)
      .where('id', 'in', ids)
      .execute();
    await adjustCount(write, this.name, -ids.length);
    if (!this.reachesDevices) return;
    await recordDeletions(write, this.name, ids);
    for (const id of ids) noteWritten(write, this.name, id, null);
  }

  private noted(write: Write, row: SyncedRow<Of>): SyncedRow<Of> {
    if (write.written && this.reachesDevices) noteWritten(write, this.name, row.id, this.recordOf(row));
    return row;
  }
}

import { invalid, notFound, Refusal } from '../http/refusal';
import { recordDeletion, wasDeleted } from '../sync/deletions';
import type { Write } from '../sync/writePractice';
import { precompiled, type Query } from './precompiled';
import type { Database, OwnedRow, OwnedTables, Scope } from './tables';

export type Fields<Row> = Omit<Row, keyof OwnedRow>;

/** Access to a practitioner's rows. Every query here is scoped, so another's row does not exist. */
export class OwnedTable<Name extends keyof OwnedTables, Row extends OwnedRow = OwnedTables[Name]> {
  private readonly selectOne;
  private readonly selectChanged;
  private insertOne?: Query<Row, unknown>;
  // Kysely cannot type a query on a table chosen at run time. Any owned table stands for their shared columns.
  private readonly table: 'services';

  constructor(
    private readonly name: Name,
    private readonly noun: string,
    private readonly maxRows?: number,
  ) {
    this.table = name as 'services';
    const owned = (db: Database, practitionerId: string) =>
      db.selectFrom(this.table).selectAll().where('practitionerId', '=', practitionerId).$castTo<Row>();
    this.selectOne = precompiled((db, args: { practitionerId: string; id: string }) =>
      owned(db, args.practitionerId).where('id', '=', args.id),
    );
    this.selectChanged = precompiled((db, args: { practitionerId: string; stamp: number }) =>
      owned(db, args.practitionerId).where('stamp', '>', args.stamp),
    );
  }

  async find({ db, practitionerId }: Scope, id: string): Promise<Row | undefined> {
    return (await this.selectOne(db, { practitionerId, id }))[0];
  }

  /** The row that a path names. */
  async get(scope: Scope, id: string): Promise<Row> {
    const row = await this.find(scope, id);
    if (!row) throw notFound(this.noun);
    return row;
  }

  /** The row that a field of a request names. */
  async referencedBy(field: string, scope: Scope, id: string): Promise<Row> {
    const row = await this.find(scope, id);
    if (!row) throw invalid({ [field]: `This ${this.noun} does not exist.` });
    return row;
  }

  changedSince({ db, practitionerId }: Scope, stamp: number): Promise<Row[]> {
    return this.selectChanged(db, { practitionerId, stamp });
  }

  all(scope: Scope): Promise<Row[]> {
    return this.changedSince(scope, -1);
  }

  /** Runs `create`, unless the caller chose an id and an earlier try already stored it. */
  async createOnce(write: Write, id: string | undefined, create: () => Promise<Row>): Promise<Row> {
    if (!id) return create();
    const stored = await this.find(write, id);
    if (stored) return stored;
    if (await wasDeleted(write.db, this.name, id))
      throw invalid({ id: `This ${this.noun} has been deleted.` });
    return create();
  }

  async insert(write: Write, fields: Fields<Row>, id: string = crypto.randomUUID()): Promise<Row> {
    if (this.maxRows && (await this.all(write)).length >= this.maxRows) {
      throw new Refusal('too_large', `This list is full, at ${this.maxRows} entries. Delete or reuse one.`);
    }
    const row = { ...fields, id, practitionerId: write.practitionerId, stamp: write.stamp } as Row;
    this.insertOne ??= precompiled((db, args: Row) =>
      db
        .insertInto(this.table)
        .values(
          Object.fromEntries(Object.keys(row).map((column) => [column, args[column as keyof Row]])) as never,
        )
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id'),
    );
    const inserted = await this.insertOne(write.db, row);
    if (inserted.length === 0) throw invalid({ id: 'This id cannot be used.' });
    return row;
  }

  /** Fields that are undefined keep their value. */
  async update(write: Write, row: Row, changes: Partial<Fields<Row>>): Promise<Row> {
    const updated = await write.db
      .updateTable(this.table)
      .set({ ...changes, stamp: write.stamp })
      .where('practitionerId', '=', write.practitionerId)
      .where('id', '=', row.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return updated as OwnedRow as Row;
  }

  async remove(write: Write, id: string): Promise<void> {
    await this.get(write, id);
    await write.db
      .deleteFrom(this.table)
      .where('practitionerId', '=', write.practitionerId)
      .where('id', '=', id)
      .execute();
    await recordDeletion(write, this.name, id);
  }

  /** Refuses a change that did not start from the stored version. */
  checkVersion(row: Row & { version: number }, version: number | undefined): void {
    if (version !== undefined && version !== row.version)
      throw new Refusal('version_conflict', `This ${this.noun} changed elsewhere`);
  }
}

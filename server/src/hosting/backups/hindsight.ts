import type { LastingFact } from '../../base/database/lastingFacts';
import type { Database, Tables } from '../../base/database/tables';
import { holdsFacts, latestFacts, listedFacts } from '../lasting/factFiles';
import { markedAccounts } from './erasedAccounts';
import { erasuresIn, listedErasures, type Erasure } from './erasedRecords';

/** What is known to have happened since a backup: from the lists beside it, and from the file that it replaces. */
export class Hindsight {
  /** What the replaced file could not be read for. */
  readonly unread = new Set<string>();
  private tables?: Promise<string[]>;
  private erased?: Promise<Erasure[]>;

  constructor(
    private readonly backupFolders: string[],
    private readonly replaced?: Database,
  ) {}

  /**
   * Reads the replaced file as it is: it may be missing or damaged, or from a release that lacked the table.
   * `what` ends the sentence "The replaced file could not be read for …".
   */
  async readReplaced<Row>(
    what: string,
    table: keyof Tables,
    read: (replaced: Database) => Promise<Row[]>,
  ): Promise<Row[]> {
    try {
      if (!this.replaced) throw new Error('No file is replaced.');
      this.tables ??= this.replaced.introspection.getTables().then((all) => all.map(({ name }) => name));
      if ((await this.tables).length === 0) throw new Error('The replaced file is empty.');
      return (await this.tables).includes(table) ? await read(this.replaced) : [];
    } catch {
      this.unread.add(what);
      return [];
    }
  }

  /** False if the folder of backups was lost along with the database. */
  get hasListedFacts(): boolean {
    return this.backupFolders.some(holdsFacts);
  }

  private async listed<Item>(read: (backups: string) => Promise<Item[]>): Promise<Item[]> {
    return (await Promise.all(this.backupFolders.map(read))).flat();
  }

  async erasedAccounts(): Promise<string[]> {
    const closed = await this.readReplaced('deleted accounts', 'practitioners', (db) =>
      db.selectFrom('practitioners').select('id').where('deletionRequestedAt', 'is not', null).execute(),
    );
    return [...(await this.listed(markedAccounts)), ...closed.map(({ id }) => id)];
  }

  erasures(): Promise<Erasure[]> {
    return (this.erased ??= this.readErasures());
  }

  private async readErasures(): Promise<Erasure[]> {
    const stored = await this.readReplaced('deleted clients and notes', 'deletions', async (db) => {
      const erasures: Erasure[] = [];
      for await (const batch of erasuresIn(db)) erasures.push(...batch);
      return erasures;
    });
    return [...(await this.listed(listedErasures)), ...stored];
  }

  /** An account's latest fact about each subject. */
  async facts(practitionerId: string): Promise<LastingFact[]> {
    const listed = await this.listed((backups) => listedFacts(backups, practitionerId));
    const stored = await this.readReplaced('lasting facts', 'lastingFacts', (db) =>
      db.selectFrom('lastingFacts').selectAll().where('practitionerId', '=', practitionerId).execute(),
    );
    return latestFacts([...listed, ...stored]);
  }
}

import { deserialize } from 'node:v8';
import { getPractitioner } from '../accounts/practitioners';
import type { Scope } from '../base/database/tables';
import type { Context } from '../base/runtime/context';
import { imports } from '../importHistory/imports';
import { Additions } from './additions';
import { Catalogue } from './catalogue';
import { ClientWriter } from './clientWriter';
import type { FileReading } from './entries';
import { ImportRun } from './importRun';
import { KnownClients } from './knownClients';
import { VisitWriter } from './visitWriter';

/** Works out what each batch adds. A preview and the import itself both go through it, so they cannot differ. */
export class Planner {
  private readonly known: KnownClients;
  private readonly catalogue: Catalogue;
  private readonly writer: ClientWriter | VisitWriter;
  /** What was written up to this stamp is known here. */
  private knownTo: number;

  private constructor(readonly run: ImportRun) {
    this.known = new KnownClients(run);
    this.catalogue = new Catalogue(run);
    const clientWriter = new ClientWriter(run, this.known);
    this.writer =
      run.reading.kind === 'clients'
        ? clientWriter
        : new VisitWriter(run, this.known, clientWriter, this.catalogue);
    this.knownTo = run.practitioner.changeCounter;
  }

  static async load(context: Context, practitionerId: string, reading: FileReading): Promise<Planner> {
    const scope = { db: context.db, practitionerId };
    const [practitioner, earlier] = [await getPractitioner(scope), await imports.select(scope).execute()];
    const planner = new Planner(new ImportRun(reading, practitioner, context.now(), earlier));
    if (reading.batches.length === 0) return planner;
    await context.heavyWork.repeat(practitionerId, () => planner.known.loadSome(scope));
    await planner.catalogue.load(scope);
    return planner;
  }

  /** For a write. The practice goes on working between two batches. */
  async catchUp(write: Scope & { stamp: number }): Promise<void> {
    if (write.stamp > this.knownTo + 1) {
      await this.known.catchUp(write, this.knownTo);
      await this.catalogue.load(write);
    }
    this.knownTo = write.stamp;
  }

  async plan(scope: Scope, batch: Uint8Array): Promise<Additions> {
    const additions = new Additions();
    await this.writer.plan(scope, deserialize(batch), additions);
    return additions;
  }
}

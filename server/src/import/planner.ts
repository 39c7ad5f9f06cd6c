import type { ImportChoices } from '@wellness/core';
import { deserialize } from 'node:v8';
import { getPractitioner } from '../accounts/practitioners';
import type { Scope } from '../base/database/tables';
import type { Context } from '../base/runtime/context';
import { imports } from '../importHistory/imports';
import { appointments } from '../schedule/appointments';
import { Additions } from './additions';
import { Catalogue } from './catalogue';
import { ClientMatches } from './clientMatches';
import { ClientWriter } from './clientWriter';
import type { FileReading, VisitEntry } from './entries';
import { HeldTime } from './heldTime';
import { ImportRun } from './importRun';
import { KnownClients } from './knownClients';
import { VisitMatches, type VisitMatch } from './visitMatches';
import { VisitOutcomes } from './visitOutcomes';
import { VisitUpdater } from './visitUpdater';
import { VisitWriter } from './visitWriter';

export interface ImportRequest {
  context: Context;
  practitionerId: string;
  reading: FileReading;
  choices: ImportChoices;
}

/** As much of an import as one write holds. */
export interface Step {
  plan: (scope: Scope, additions: Additions) => Promise<void>;
  /** Which batch of the file it adds, if it adds any. */
  adds?: number;
}

/** Works out what each step writes. A preview and the import itself both go through it, so they cannot differ. */
export class Planner {
  readonly catalogue: Catalogue;
  private readonly known = new KnownClients();
  private readonly matches: ClientMatches;
  private readonly clientWriter: ClientWriter;
  /** What was written up to this stamp is known here. */
  private knownTo: number;
  steps: Step[] = [];

  private constructor(
    readonly run: ImportRun,
    choices: ImportChoices,
  ) {
    this.catalogue = new Catalogue(run, choices);
    this.matches = new ClientMatches(run, this.known);
    this.clientWriter = new ClientWriter(run, this.matches);
    this.knownTo = run.practitioner.changeCounter;
  }

  static async load(
    { context, practitionerId, reading, choices }: ImportRequest,
    isDry: boolean,
  ): Promise<Planner> {
    const scope = { db: context.db, practitionerId };
    const [practitioner, earlier] = [await getPractitioner(scope), await imports.select(scope).execute()];
    const planner = new Planner(new ImportRun(reading, practitioner, context.now(), earlier), choices);
    if (reading.batches.length === 0) return planner;
    await context.heavyWork.repeat(practitionerId, () => planner.known.loadSome(scope));
    await context.heavyWork.step(practitionerId, () => planner.matches.load(scope));
    await planner.catalogue.load(scope);
    planner.steps =
      reading.kind === 'clients' ? planner.stepsOfList() : await planner.stepsOfDiary(scope, isDry);
    return planner;
  }

  /** For a write. The practice goes on working between two steps. */
  async catchUp(write: Scope & { stamp: number }): Promise<void> {
    if (write.stamp > this.knownTo + 1) {
      await this.known.catchUp(write, this.knownTo);
      await this.catalogue.load(write);
    }
    this.knownTo = write.stamp;
  }

  async plan(scope: Scope, step: Step): Promise<Additions> {
    const additions = new Additions();
    await step.plan(scope, additions);
    return additions;
  }

  private stepsOfList(): Step[] {
    return this.run.reading.batches.map((batch, adds) => ({
      adds,
      plan: (scope, additions) => this.clientWriter.plan(scope, deserialize(batch), additions),
    }));
  }

  /** What is here is brought up to date first, since a new row may take the time that a changed one has left. */
  private async stepsOfDiary(stored: Scope, isDry: boolean): Promise<Step[]> {
    const { run, matches, catalogue, clientWriter } = this;
    const { batches } = run.reading;
    const held = new HeldTime(isDry);
    const outcomes = new VisitOutcomes(run, catalogue);
    const visits = new VisitMatches(run, matches, catalogue, outcomes);
    const updater = new VisitUpdater(run, matches, catalogue, outcomes, held);
    const writer = new VisitWriter(run, { matches, clientWriter, catalogue, outcomes, updater, held });
    const updating = (find: (scope: Scope, entries: VisitEntry[]) => Promise<VisitMatch[]>): Step[] =>
      batches.map((batch) => ({
        async plan(scope, additions) {
          for (const match of await find(scope, deserialize(batch))) updater.plan(match, additions);
        },
      }));
    const hasVisits = !!(await appointments.select(stored).limit(1).executeTakeFirst());
    const hasImportedVisits = hasVisits && run.earlier.some(({ kind }) => kind === 'appointments');
    return [
      ...(hasVisits ? updating((scope, entries) => visits.inPlace(scope, entries)) : []),
      ...(hasImportedVisits ? updating((scope, entries) => visits.elsewhere(scope, entries)) : []),
      ...(hasVisits ? [{ plan: updater.planMoves.bind(updater) }] : []),
      ...batches.map((batch, adds): Step => ({
        adds,
        plan: (scope, additions) => writer.plan(scope, deserialize(batch), additions),
      })),
    ];
  }
}

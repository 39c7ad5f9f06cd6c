import type { ImportReport } from '@wellness/core';
import { refreshStatistics } from '../base/database/postgres';
import type { Scope } from '../base/database/tables';
import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { recountClients } from '../clients/totals';
import { imports, type ImportRow } from '../importHistory/imports';
import { warnOfClashes } from '../outsideCalendars/covered';
import { Planner, type ImportRequest } from './planner';
import { reportOf, storeRemarks } from './reports';
import { requireServing, whenFree } from './turns';
import { undoImport } from './undo';
import { leftUnfinished, undoUnfinishedOf } from './unfinished';
import { needsSnapshot } from './visitWriter';

const CLIENTS_PER_RECOUNT = 200;
const PERCENT_FOR_ROWS = 90;
const BATCHES_BEFORE_STATISTICS = [16, 256];

export async function tryImport(request: ImportRequest): Promise<Planner> {
  const { context, practitionerId } = request;
  const planner = await Planner.load(request, true);
  for (const step of planner.steps) {
    requireServing(context);
    await context.heavyWork.step(practitionerId, () =>
      planner.plan({ db: context.db, practitionerId }, step),
    );
  }
  return planner;
}

async function writeRows(
  { context, practitionerId }: ImportRequest,
  planner: Planner,
  id: string,
): Promise<ImportRow> {
  const { run } = planner;
  const step = <Result>(work: (write: Write) => Promise<Result>, quietly = true): Promise<Result> =>
    context.heavyWork.step(practitionerId, () =>
      writePractice({ context, practitionerId, quietly }, async (write) => {
        requireServing(context);
        // Another process takes an import for dead if this one loses its connection to the database.
        const { state, idPrefix } = await imports.get(write, id);
        if (state !== 'running' || idPrefix !== run.ids.prefix)
          throw new Refusal('unavailable', 'The import was interrupted, and is being undone. Try again.');
        return work(write);
      }),
    );

  const { steps } = planner;
  for (const [index, next] of steps.entries()) {
    if (BATCHES_BEFORE_STATISTICS.includes(next.adds ?? 0))
      await refreshStatistics(context.db, run.reading.kind);
    await step(async (write) => {
      await planner.catchUp(write);
      await (await planner.plan(write, next)).store(write);
      const percent = Math.floor((PERCENT_FOR_ROWS * (index + 1)) / steps.length);
      await imports.update(
        write,
        { id },
        { percent, added: run.counts.added, clientsAdded: run.counts.clientsAdded },
      );
    });
  }

  const clientIds = [...run.toRecount].sort();
  for (let done = 0; done < clientIds.length; done += CLIENTS_PER_RECOUNT)
    await step(async (write) => {
      await recountClients(write, clientIds.slice(done, done + CLIENTS_PER_RECOUNT));
      const percent = PERCENT_FOR_ROWS + Math.floor(((100 - PERCENT_FOR_ROWS) * done) / clientIds.length);
      await imports.update(write, { id }, { percent });
    });

  return step(async (write) => {
    await storeRemarks(write, id, run.remarks());
    await warnOfClashes(
      write,
      (bookingId) => bookingId.startsWith(run.ids.prefix) || run.movedIds.has(bookingId),
    );
    if (needsSnapshot(run) && run.counts.added > 0)
      await write.db
        .updateTable('practitioners')
        .set({ epoch: crypto.randomUUID() })
        .where('id', '=', practitionerId)
        .execute();
    const ending = {
      state: 'done',
      percent: 100,
      finishedAt: write.now,
      lastStartsAt: run.lastStartsAt,
    } as const;
    return imports.update(write, { id }, { ...run.totals(), ...ending });
  }, false);
}

async function undoIfRunning(context: Context, scope: Scope, id: string, prefix: string): Promise<void> {
  const row = await imports.get(scope, id);
  if (row.state === 'running' && row.idPrefix === prefix) await undoImport(context, row);
}

/** One import of a practice runs at a time, so a second upload of a file finds all that the first has added. */
export function runImport(request: ImportRequest, chosenId?: string): Promise<ImportReport> {
  const { context, practitionerId } = request;
  const scope = { db: context.db, practitionerId };
  return whenFree(context, practitionerId, async () => {
    await undoUnfinishedOf(context, practitionerId);
    const earlierTry = chosenId ? await imports.find(scope, chosenId) : undefined;
    if (earlierTry && earlierTry.state !== 'failed') return reportOf(scope, earlierTry);

    const planner = await Planner.load(request, false);
    const { ids } = planner.run;
    const fields = planner.run.firstRow();
    const { id } = await writePractice({ context, practitionerId }, async (write) =>
      earlierTry
        ? imports.update(write, earlierTry, fields)
        : imports.createOnce(write, chosenId, () => imports.insert(write, fields, chosenId)),
    );
    try {
      return { ...imports.recordOf(await writeRows(request, planner, id)), ...planner.run.remarks() };
    } catch (error) {
      const isUndone = await undoIfRunning(context, scope, id, ids.prefix).then(
        () => true,
        () => false,
      );
      throw isUndone ? error : leftUnfinished(error, 'The import stopped halfway.');
    }
  });
}

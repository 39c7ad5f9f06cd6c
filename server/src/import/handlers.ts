import type { ImportChoices } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { Handlers, SignedInCall } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { invalid, Refusal } from '../base/refusal';
import { runReader } from '../base/runtime/readerPool';
import { imports } from '../importHistory/imports';
import type { ImportRequest } from './planner';
import { setReminders } from './reminders';
import { reportOf } from './reports';
import { runImport, tryImport } from './runImport';
import { admitted, whenFree } from './turns';
import { undoImport } from './undo';
import { leftUnfinished, undoUnfinishedOf } from './unfinished';

const READING_LIMITS = {
  heapMb: 1024,
  timeMs: 120_000,
  tooLarge: 'This file takes too much memory or time to read. Save it as CSV, or split it, and try again.',
};

function withFile<Result>(
  call: SignedInCall & { query: ImportChoices; file: Buffer },
  work: (request: ImportRequest) => Promise<Result>,
): Promise<Result> {
  const { context, practitionerId, query, file } = call;
  return admitted(context, practitionerId, async () => {
    await countAttempt(context, 'importByAccount', practitionerId);
    const { timeZone, currency } = await getPractitioner(call);
    const limits = { ...READING_LIMITS, owner: practitionerId };
    const reading = await runReader(context, 'importFile', limits, file, {
      ...query,
      timeZone,
      currency,
      now: context.now(),
    });
    return work({ context, practitionerId, reading, choices: query });
  });
}

export const importHandlers = {
  previewImport: (call) =>
    withFile(call, async (request) => {
      const { run, catalogue } = await tryImport(request);
      const shown = { rows: run.shown.all(), sharedServices: catalogue.shared() };
      return { ...request.reading.layout, ...run.totals(), ...run.remarks(), ...shown };
    }),

  createImport: (call) =>
    withFile(call, async (request) => {
      const { id, dryRun } = call.query;
      const { question } = request.reading.layout;
      if (question) throw invalid({ [question.field]: question.message });
      if (!dryRun) return runImport(request, id);
      const { run } = await tryImport(request);
      const row = { ...run.firstRow(), ...run.totals(), lastStartsAt: run.lastStartsAt };
      const unstored = { id: id ?? crypto.randomUUID(), practitionerId: call.practitionerId, stamp: 0 };
      return { ...imports.recordOf({ ...row, ...unstored, state: 'done', percent: 100 }), ...run.remarks() };
    }),

  getImport: async (call) => reportOf(call, await imports.get(call, call.params.id)),

  async updateImport(call) {
    const row = await imports.get(call, call.params.id);
    if (row.state === 'running') throw new Refusal('invalid_transition', 'This import has not finished yet.');
    return imports.recordOf(await setReminders(call.context, row, call.body.reminders));
  },

  async undoImport(call) {
    const { context, practitionerId, params } = call;
    await imports.get(call, params.id);
    await admitted(context, practitionerId, () =>
      whenFree(context, practitionerId, async () => {
        await undoUnfinishedOf(context, practitionerId);
        await undoImport(context, await imports.get(call, params.id)).catch(async (error: unknown) => {
          const hasBegun = (await imports.get(call, params.id)).state === 'undoing';
          throw hasBegun ? leftUnfinished(error, 'Undoing stopped halfway.') : error;
        });
      }),
    );
  },
} satisfies Partial<Handlers>;

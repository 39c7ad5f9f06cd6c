import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { bookSeries, extendSeries } from './repeating';
import { series } from './series';

export const seriesHandlers = {
  createSeries: (call) =>
    writePractice(call, (write) =>
      series.createOnce(write, call.body.id, () => bookSeries(write, call.body)),
    ),

  getSeries: async (call) => series.recordOf(await series.get(call, call.params.id)),

  extendSeries: (call) =>
    writePractice(call, async (write) =>
      series.recordOf(
        await extendSeries(write, await series.get(write, call.params.id, call.body.version), call.body),
      ),
    ),

  updateSeries: (call) =>
    writePractice(call, async (write) => {
      const stored = await series.get(write, call.params.id, call.body.version);
      return series.recordOf(await series.revise(write, stored, { ended: call.body.ended }));
    }),
} satisfies Partial<Handlers>;

import { getPractitioner } from '../accounts/practitioners';
import type { Handlers } from '../base/http/handler';
import { invalid } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { appointments } from './appointments';
import { classes } from './classes';
import { listedOf, planClasses, planVisits } from './followingPlan';
import { bookSeries, extendSeries } from './repeating';
import { series } from './series';

export const seriesHandlers = {
  createSeries: (call) =>
    writePractice(call, (write) =>
      series.createOnce(write, call.body.id, () => bookSeries(write, call.body)),
    ),

  getSeries: async (call) => series.recordOf(await series.get(call, call.params.id)),

  async planFollowing(call) {
    const { id, of } = await series.get(call, call.params.id);
    const reading = { ...call, now: call.context.now(), practitioner: await getPractitioner(call) };
    const { body } = call;
    const { targets, stored } = await (of === 'classes'
      ? planClasses(reading, await classes.referencedBy('fromId', call, body.fromId), body)
      : planVisits(reading, await appointments.referencedBy('fromId', call, body.fromId), body));
    if (stored?.id !== id) throw invalid({ fromId: 'This is not one of this series’ dates.' });
    return { items: targets.map(listedOf) };
  },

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

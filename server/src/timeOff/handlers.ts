import { timeOffInput, type Parsed } from '@wellness/core';
import type { Fields } from '../database/ownedTable';
import type { TimeOffRow } from '../database/tables';
import type { Handlers } from '../http/handler';
import { parseOrRefuse } from '../http/refusal';
import { writePractice } from '../sync/writePractice';
import { timeOff, timeOffOf } from './store';

function columnsOf({ startsAt, endsAt, reason = null }: Parsed<'createTimeOff', 'body'>): Fields<TimeOffRow> {
  return { startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt), reason };
}

export const timeOffHandlers = {
  listTimeOff: async (call) => ({
    items: (await timeOff.all(call)).sort((a, b) => a.startsAt - b.startsAt).map(timeOffOf),
  }),

  createTimeOff: (call) =>
    writePractice(call, async (write) => {
      const { id } = call.body;
      return timeOffOf(
        await timeOff.createOnce(write, id, () => timeOff.insert(write, columnsOf(call.body), id)),
      );
    }),

  updateTimeOff: (call) =>
    writePractice(call, async (write) => {
      const stored = await timeOff.get(write, call.params.id);
      const changed = parseOrRefuse(timeOffInput, { ...timeOffOf(stored), ...call.body });
      return timeOffOf(await timeOff.update(write, stored, columnsOf(changed)));
    }),

  deleteTimeOff: (call) => writePractice(call, (write) => timeOff.remove(write, call.params.id)),
} satisfies Partial<Handlers>;

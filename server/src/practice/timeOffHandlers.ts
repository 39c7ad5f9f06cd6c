import { timeOffInput, type Parsed } from '@wellness/core';
import { LIST_START, positionOf, rowsAfter } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { parseOrRefuse } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { timeOff } from './timeOff';

function columnsOf({ startsAt, endsAt, reason }: Parsed<'createTimeOff', 'body'>) {
  return { startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt), reason };
}

export const timeOffHandlers = {
  listTimeOff: (call) =>
    listPage(call, timeOff, 'startsAt', () =>
      rowsAfter(
        timeOff.select(call),
        'startsAt',
        positionOf(call.query.cursor, LIST_START),
        LIST_ROWS,
      ).execute(),
    ),

  createTimeOff: (call) =>
    writePractice(call, (write) =>
      timeOff.createOnce(write, call.body.id, () =>
        timeOff.insert(write, columnsOf(call.body), call.body.id),
      ),
    ),

  updateTimeOff: (call) =>
    writePractice(call, async (write) => {
      const stored = await timeOff.get(write, call.params.id, call.body.version);
      const changed = parseOrRefuse(timeOffInput, { ...timeOff.recordOf(stored), ...call.body });
      return timeOff.recordOf(await timeOff.revise(write, stored, columnsOf(changed)));
    }),

  deleteTimeOff: (call) => writePractice(call, (write) => timeOff.remove(write, call.params.id)),
} satisfies Partial<Handlers>;

import { dayNumberOf } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import { LIST_START, positionOf, rowsAfter } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { requireVersion } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { dateHours, findDateHours } from './dateHours';
import { availabilityOf, replaceWeeklyHours } from './weeklyHours';

export const weeklyHoursHandlers = {
  getAvailability: async (call) => availabilityOf(await getPractitioner(call)),

  replaceAvailability: (call) =>
    writePractice(call, async (write) => availabilityOf(await replaceWeeklyHours(write, call.body))),

  listDateHours: (call) =>
    listPage(call, dateHours, 'day', () =>
      rowsAfter(
        dateHours.select(call),
        'day',
        positionOf(call.query.cursor, LIST_START),
        LIST_ROWS,
      ).execute(),
    ),

  setDateHours: (call) =>
    writePractice(call, async (write) => {
      const stored = await findDateHours(write, call.params.date);
      requireVersion(call.body.version, stored?.version ?? 0, 'This day’s hours');
      const fields = { day: dayNumberOf(call.params.date), ranges: JSON.stringify(call.body.ranges) };
      if (stored) return dateHours.recordOf(await dateHours.revise(write, stored, fields));
      // Higher than any version of hours that this date had before, so a change to those cannot pass as current.
      return dateHours.recordOf(await dateHours.insert(write, { ...fields, version: write.stamp }));
    }),

  deleteDateHours: (call) =>
    writePractice(call, async (write) => {
      const stored = await findDateHours(write, call.params.date);
      if (stored) await dateHours.remove(write, stored.id);
    }),
} satisfies Partial<Handlers>;

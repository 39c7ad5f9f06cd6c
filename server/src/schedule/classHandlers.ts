import { LIST_END, LIST_START, positionOf, rowsAfter } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { writePractice } from '../base/runtime/writePractice';
import { cancelClass, editClass, markAttendance } from './classChanges';
import { classes } from './classes';
import { classMakerOf } from './classMaker';
import { scheduleRepeatingClass } from './repeating';

export const classHandlers = {
  listClasses(call) {
    const { from, to, cursor } = call.query;
    const after = positionOf(cursor, from ? { time: Date.parse(from), id: '' } : LIST_START);
    const before = classes.select(call).where('startsAt', '<', to ? Date.parse(to) : LIST_END.time);
    return listPage(call, classes, 'startsAt', () =>
      rowsAfter(before, 'startsAt', after, LIST_ROWS).execute(),
    );
  },

  getClass: async (call) => classes.recordOf(await classes.get(call, call.params.id)),

  createClass: (call) =>
    writePractice(call, (write) =>
      classes.createOnce(write, call.body.id, async () => {
        const { id, startsAt, repeat } = call.body;
        if (repeat) return scheduleRepeatingClass(write, { ...call.body, repeat });
        return (await classMakerOf(write, call.body))(Date.parse(startsAt), { id });
      }),
    ),

  updateClass: (call) =>
    writePractice(call, async (write) =>
      classes.recordOf(
        await editClass(write, await classes.get(write, call.params.id, call.body.version), call.body),
      ),
    ),

  cancelClass: (call) =>
    writePractice(call, async (write) =>
      classes.recordOf(
        await cancelClass(write, await classes.get(write, call.params.id, call.body.version), call.body),
      ),
    ),

  markAttendance: (call) =>
    writePractice(call, async (write) => {
      const marked = await classes.get(write, call.params.id);
      await markAttendance(write, marked, call.body);
      return classes.recordOf(marked);
    }),
} satisfies Partial<Handlers>;

import { LIST_END, positionOf, rowsAfter } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { writePractice } from '../base/runtime/writePractice';
import { activity, markRead } from './activity';

export const activityHandlers = {
  async listActivity(call) {
    const page = await listPage(call, activity, 'at', () =>
      rowsAfter(
        activity.select(call),
        'at',
        positionOf(call.query.cursor, LIST_END),
        LIST_ROWS,
        'desc',
      ).execute(),
    );
    // Items of one millisecond are paged by id, but happened in order of stamp.
    page.items.sort((a, b) => (a.at === b.at ? b.stamp - a.stamp : 0));
    return page;
  },

  markActivityRead: (call) => writePractice(call, (write) => markRead(write, call.body.ids)),
} satisfies Partial<Handlers>;

import { LIST_END, pageOf, positionOf } from '../database/paging';
import type { Handlers } from '../http/handler';
import { writePractice } from '../sync/writePractice';
import { activityOf, activityPage, markRead } from './store';

export const activityHandlers = {
  async listActivity({ db, practitionerId, query }) {
    const page = pageOf(
      await activityPage(db, { practitionerId, ...positionOf(query.cursor, LIST_END) }),
      (row) => row.at,
      activityOf,
    );
    // Items of one millisecond are paged by id, but happened in order of stamp.
    page.items.sort((a, b) => (a.at === b.at ? b.stamp - a.stamp : 0));
    return page;
  },

  markActivityRead: (call) => writePractice(call, (write) => markRead(write, call.body.ids)),
} satisfies Partial<Handlers>;

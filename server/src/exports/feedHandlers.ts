import { CALENDAR_REFRESH_MIN, calendarFeed, requestFor } from '@wellness/core';
import type { Handlers } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { notFound } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import {
  describeFeed,
  feedOf,
  feedWithToken,
  replaceFeed,
  revokeFeed,
  setNamesClients,
} from '../practice/calendarFeeds';
import { raiseCalendarSequence } from '../practice/calendarSequence';
import { feedEvents } from './feedEvents';

export const feedHandlers = {
  getCalendarFeed: async (call) => describeFeed(await feedOf(call)),

  async createCalendarFeed(call) {
    const { feed, token } = await writePractice({ ...call, quietly: true }, (write) =>
      replaceFeed(write, call.body.namesClients ?? false),
    );
    const { url } = requestFor('readCalendarFeed', { feedToken: token });
    return { ...describeFeed(feed), url: `${call.context.publicUrl()}/api${url}` };
  },

  async updateCalendarFeed(call) {
    const { namesClients } = call.body;
    if (namesClients !== undefined)
      await writePractice({ ...call, quietly: true }, async (write) => {
        await setNamesClients(write, namesClients);
        await raiseCalendarSequence(write);
      });
    const feed = await feedOf(call);
    if (!feed) throw notFound('calendar address');
    return describeFeed(feed);
  },

  deleteCalendarFeed: revokeFeed,

  async readCalendarFeed({ context, params }) {
    const feed = await feedWithToken(context.db, params.feedToken);
    await countAttempt(context, 'feedReadsByFeed', feed.tokenHash);
    const name = [feed.displayName, 'Bookings'].filter(Boolean).join(' · ');
    return calendarFeed(name, CALENDAR_REFRESH_MIN * 60, feedEvents(context, feed));
  },
} satisfies Partial<Handlers>;

import { idParams } from '../schemas/fields';
import {
  extendSeriesInput,
  followingPlanInput,
  followingPlanReply,
  seriesInput,
  seriesPatch,
} from '../schemas/series';
import { givesRecord, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const seriesRoutes = {
  createSeries: {
    method: 'POST',
    path: '/series',
    summary: 'Book a repeating appointment, all dates or none',
    body: seriesInput,
    status: 201,
    ...givesWritten('series'),
    errors: ['overlap', 'outside_availability'],
  },
  getSeries: {
    method: 'GET',
    path: '/series/:id',
    summary: 'Fetch a series',
    params: idParams,
    status: 200,
    ...givesRecord('series'),
  },
  planFollowing: {
    method: 'POST',
    path: '/series/:id/plan',
    summary: 'List what an edit or a cancellation of “this and following” would do. Changes nothing',
    params: idParams,
    body: followingPlanInput,
    status: 200,
    reply: followingPlanReply,
  },
  extendSeries: {
    method: 'POST',
    path: '/series/:id/extend',
    summary: 'Add the next dates to a series of appointments or classes, all or none',
    params: idParams,
    body: extendSeriesInput,
    status: 200,
    ...givesWritten('series'),
    errors: ['version_conflict', 'invalid_transition', 'overlap', 'outside_availability'],
  },
  updateSeries: {
    method: 'PATCH',
    path: '/series/:id',
    summary: 'Let a series end with its last date, or take that back',
    params: idParams,
    body: seriesPatch,
    status: 200,
    ...givesWritten('series'),
    errors: ['version_conflict'],
  },
} as const satisfies RouteTable;

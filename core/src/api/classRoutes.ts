import { idParams } from '../schemas/fields';
import {
  attendanceInput,
  cancelClassInput,
  classesQuery,
  classInput,
  classPatch,
} from '../schemas/groupClass';
import { givesList, givesRecord, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const classRoutes = {
  listClasses: {
    method: 'GET',
    path: '/classes',
    summary: 'List classes in order of start',
    query: classesQuery,
    status: 200,
    ...givesList('classes'),
  },
  getClass: {
    method: 'GET',
    path: '/classes/:id',
    summary: 'Fetch a class',
    params: idParams,
    status: 200,
    ...givesRecord('classes'),
  },
  createClass: {
    method: 'POST',
    path: '/classes',
    summary: 'Schedule a class, once or repeating, all dates or none. Gives the first',
    body: classInput,
    status: 201,
    ...givesWritten('classes'),
    errors: ['overlap', 'outside_availability'],
  },
  updateClass: {
    method: 'PATCH',
    path: '/classes/:id',
    summary: 'Move a class with its seats, or change its place or capacity',
    params: idParams,
    body: classPatch,
    status: 200,
    ...givesWritten('classes'),
    errors: ['version_conflict', 'invalid_transition', 'overlap', 'outside_availability'],
  },
  cancelClass: {
    method: 'POST',
    path: '/classes/:id/cancel',
    summary: 'Cancel a class and its seats',
    params: idParams,
    body: cancelClassInput,
    status: 200,
    ...givesWritten('classes'),
    errors: ['version_conflict', 'invalid_transition'],
  },
  markAttendance: {
    method: 'POST',
    path: '/classes/:id/attendance',
    summary: 'Mark seats completed or no-show, all or none. One that is already so is left alone',
    params: idParams,
    body: attendanceInput,
    status: 200,
    ...givesWritten('classes'),
    errors: ['invalid_transition'],
  },
} as const satisfies RouteTable;

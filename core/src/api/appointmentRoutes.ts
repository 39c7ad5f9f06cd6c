import {
  appointmentInput,
  appointmentPatch,
  appointmentsQuery,
  slotsQuery,
  slotsReply,
  statusInput,
} from '../schemas/appointment';
import { idParams, pageQuery } from '../schemas/fields';
import { givesList, givesRecord, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const appointmentRoutes = {
  listSlots: {
    method: 'GET',
    path: '/slots',
    summary: 'List the free start times of a service',
    query: slotsQuery,
    status: 200,
    reply: slotsReply,
  },
  listAppointments: {
    method: 'GET',
    path: '/appointments',
    summary: 'List appointments in order of start',
    query: appointmentsQuery,
    status: 200,
    ...givesList('appointments'),
  },
  getAppointment: {
    method: 'GET',
    path: '/appointments/:id',
    summary: 'Fetch an appointment',
    params: idParams,
    status: 200,
    ...givesRecord('appointments'),
  },
  createAppointment: {
    method: 'POST',
    path: '/appointments',
    summary: 'Book an appointment',
    body: appointmentInput,
    status: 201,
    ...givesWritten('appointments'),
    errors: ['overlap', 'outside_availability'],
  },
  updateAppointment: {
    method: 'PATCH',
    path: '/appointments/:id',
    summary: 'Change or move an appointment',
    params: idParams,
    body: appointmentPatch,
    status: 200,
    ...givesWritten('appointments'),
    errors: ['version_conflict', 'invalid_transition', 'overlap', 'outside_availability'],
  },
  setAppointmentStatus: {
    method: 'POST',
    path: '/appointments/:id/status',
    summary: 'Accept, cancel or complete an appointment, or mark a no-show',
    params: idParams,
    body: statusInput,
    status: 200,
    ...givesWritten('appointments'),
    errors: ['version_conflict', 'invalid_transition'],
  },
  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: 'List activity, newest first',
    query: pageQuery,
    status: 200,
    ...givesList('activity'),
  },
} as const satisfies RouteTable;

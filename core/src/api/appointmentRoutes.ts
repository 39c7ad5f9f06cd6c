import {
  appointmentInput,
  appointmentRecord,
  slotsQuery,
  slotsReply,
  statusInput,
} from '../schemas/appointment';
import { idParams } from '../schemas/fields';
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
  createAppointment: {
    method: 'POST',
    path: '/appointments',
    summary: 'Book an appointment',
    body: appointmentInput,
    status: 201,
    reply: appointmentRecord,
    errors: ['overlap', 'outside_availability'],
    stores: 'appointments',
  },
  setAppointmentStatus: {
    method: 'POST',
    path: '/appointments/:id/status',
    summary: 'Cancel an appointment',
    params: idParams,
    body: statusInput,
    status: 200,
    reply: appointmentRecord,
    errors: ['not_found', 'version_conflict', 'invalid_transition'],
    stores: 'appointments',
  },
} as const satisfies RouteTable;

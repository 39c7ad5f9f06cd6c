import { availabilityInput, availabilityRecord } from '../schemas/availability';
import { idParams, listOf } from '../schemas/fields';
import { practitionerPatch, practitionerRecord } from '../schemas/practitioner';
import { serviceInput, servicePatch, serviceRecord } from '../schemas/service';
import { timeOffInput, timeOffPatch, timeOffRecord } from '../schemas/timeOff';
import type { RouteTable } from './routeSpec';

export const practiceRoutes = {
  getPractitioner: {
    method: 'GET',
    path: '/practitioner',
    summary: 'Fetch the profile',
    status: 200,
    reply: practitionerRecord,
  },
  updatePractitioner: {
    method: 'PATCH',
    path: '/practitioner',
    summary: 'Change the profile',
    body: practitionerPatch,
    status: 200,
    reply: practitionerRecord,
    stores: 'practitioner',
  },
  getAvailability: {
    method: 'GET',
    path: '/availability',
    summary: 'Fetch the weekly hours',
    status: 200,
    reply: availabilityRecord,
  },
  replaceAvailability: {
    method: 'PUT',
    path: '/availability',
    summary: 'Replace the weekly hours',
    body: availabilityInput,
    status: 200,
    reply: availabilityRecord,
    stores: 'availability',
  },
  listTimeOff: {
    method: 'GET',
    path: '/time-off',
    summary: 'List time off',
    status: 200,
    reply: listOf(timeOffRecord),
  },
  createTimeOff: {
    method: 'POST',
    path: '/time-off',
    summary: 'Add time off. No appointment is cancelled',
    body: timeOffInput,
    status: 201,
    reply: timeOffRecord,
    stores: 'timeOff',
  },
  updateTimeOff: {
    method: 'PATCH',
    path: '/time-off/:id',
    summary: 'Change time off',
    params: idParams,
    body: timeOffPatch,
    status: 200,
    reply: timeOffRecord,
    stores: 'timeOff',
  },
  deleteTimeOff: {
    method: 'DELETE',
    path: '/time-off/:id',
    summary: 'Delete time off',
    params: idParams,
    status: 204,
    removes: 'timeOff',
  },
  listServices: {
    method: 'GET',
    path: '/services',
    summary: 'List services, archived ones too',
    status: 200,
    reply: listOf(serviceRecord),
  },
  createService: {
    method: 'POST',
    path: '/services',
    summary: 'Add a service',
    body: serviceInput,
    status: 201,
    reply: serviceRecord,
    stores: 'services',
  },
  updateService: {
    method: 'PATCH',
    path: '/services/:id',
    summary: 'Change a service',
    params: idParams,
    body: servicePatch,
    status: 200,
    reply: serviceRecord,

    stores: 'services',
  },
  deleteService: {
    method: 'DELETE',
    path: '/services/:id',
    summary: 'Delete a service that was never booked',
    params: idParams,
    status: 204,
    errors: ['has_appointments'],
    removes: 'services',
  },
} as const satisfies RouteTable;

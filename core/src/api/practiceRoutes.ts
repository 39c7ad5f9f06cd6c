import { availabilityChange } from '../schemas/availability';
import { idParams, pageQuery } from '../schemas/fields';
import { practitionerPatch } from '../schemas/practitioner';
import { serviceInput, servicePatch } from '../schemas/service';
import { timeOffInput, timeOffPatch } from '../schemas/timeOff';
import { givesList, givesRecord, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const practiceRoutes = {
  getPractitioner: {
    method: 'GET',
    path: '/practitioner',
    summary: 'Fetch the profile',
    status: 200,
    ...givesRecord('practitioner'),
  },
  updatePractitioner: {
    method: 'PATCH',
    path: '/practitioner',
    summary: 'Change the profile',
    body: practitionerPatch,
    errors: ['version_conflict'],
    status: 200,
    ...givesWritten('practitioner'),
  },
  getAvailability: {
    method: 'GET',
    path: '/availability',
    summary: 'Fetch the weekly hours',
    status: 200,
    ...givesRecord('availability'),
  },
  replaceAvailability: {
    method: 'PUT',
    path: '/availability',
    summary: 'Replace the weekly hours',
    body: availabilityChange,
    errors: ['version_conflict'],
    status: 200,
    ...givesWritten('availability'),
  },
  listTimeOff: {
    method: 'GET',
    path: '/time-off',
    summary: 'List time off in order of start',
    query: pageQuery,
    status: 200,
    ...givesList('timeOff'),
  },
  createTimeOff: {
    method: 'POST',
    path: '/time-off',
    summary: 'Add time off. No appointment is cancelled',
    body: timeOffInput,
    status: 201,
    ...givesWritten('timeOff'),
  },
  updateTimeOff: {
    method: 'PATCH',
    path: '/time-off/:id',
    summary: 'Change time off',
    params: idParams,
    body: timeOffPatch,
    errors: ['version_conflict'],
    status: 200,
    ...givesWritten('timeOff'),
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
    ...givesList('services'),
  },
  createService: {
    method: 'POST',
    path: '/services',
    summary: 'Add a service',
    body: serviceInput,
    status: 201,
    ...givesWritten('services'),
  },
  updateService: {
    method: 'PATCH',
    path: '/services/:id',
    summary: 'Change a service',
    params: idParams,
    body: servicePatch,
    errors: ['version_conflict'],
    status: 200,
    ...givesWritten('services'),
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

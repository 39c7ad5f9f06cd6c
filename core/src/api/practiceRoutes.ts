import { availabilityInput, availabilityRecord } from '../schemas/availability';
import { idParams } from '../schemas/fields';
import { practitionerPatch, practitionerRecord } from '../schemas/practitioner';
import { serviceInput, servicePatch, serviceRecord } from '../schemas/service';
import type { RouteTable } from './routeSpec';

export const practiceRoutes = {
  updatePractitioner: {
    method: 'PATCH',
    path: '/practitioner',
    summary: 'Change the profile',
    body: practitionerPatch,
    status: 200,
    reply: practitionerRecord,
    stores: 'practitioner',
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
    errors: ['not_found'],
    stores: 'services',
  },
} as const satisfies RouteTable;

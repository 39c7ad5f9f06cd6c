import { isoOf, visitInterval } from '@wellness/core';
import type { Handlers } from '../http/handler';
import { getPractitioner } from '../practitioner/store';
import { services } from '../services/store';
import { writePractice } from '../sync/writePractice';
import { book, cancel } from './booking';
import { findSlots } from './findSlots';
import { appointmentOf, appointments } from './store';

export const appointmentHandlers = {
  async listSlots({ context: { db, now }, practitionerId, query }) {
    const service = await services.referencedBy('serviceId', { db, practitionerId }, query.serviceId);
    const practitioner = await getPractitioner({ db, practitionerId });
    const starts = await findSlots(db, practitioner, {
      service,
      date: query.date,
      days: query.days ?? 1,
      notBefore: now(),
    });
    return {
      items: starts.map((start) => ({
        startsAt: isoOf(start),
        endsAt: isoOf(visitInterval(start, service).end),
      })),
    };
  },

  createAppointment: (call) =>
    writePractice(call, async (write) =>
      appointmentOf(await appointments.createOnce(write, call.body.id, () => book(write, call.body))),
    ),

  setAppointmentStatus: (call) =>
    writePractice(call, async (write) =>
      appointmentOf(await cancel(write, await appointments.get(write, call.params.id), call.body)),
    ),
} satisfies Partial<Handlers>;

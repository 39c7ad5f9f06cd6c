import type { Appointment } from '@wellness/core';
import { clients } from '../clients/store';
import { LIST_END, LIST_START, pageOf, positionOf } from '../database/paging';
import type { AppointmentRow } from '../database/tables';
import type { Call, Handlers } from '../http/handler';
import { getPractitioner } from '../practitioner/store';
import { services } from '../services/store';
import { writePractice, type Write } from '../sync/writePractice';
import { book, edit } from './booking';
import { changeStatus } from './changeStatus';
import { findSlots, slotListOf } from './findSlots';
import { appointmentOf, appointments, appointmentsPage, clientAppointmentsPage, lengthOf } from './store';

function changeCurrentVersion(
  call: Call<'updateAppointment'> | Call<'setAppointmentStatus'>,
  change: (write: Write, appointment: AppointmentRow) => Promise<AppointmentRow>,
): Promise<Appointment> {
  return writePractice(call, async (write) => {
    const appointment = await appointments.get(write, call.params.id);
    appointments.checkVersion(appointment, call.body.version);
    return appointmentOf(await change(write, appointment));
  });
}

export const appointmentHandlers = {
  async listSlots(call) {
    const { serviceId, excludeAppointmentId, date, days = 1 } = call.query;
    const service = await services.referencedBy('serviceId', call, serviceId);
    const moving = excludeAppointmentId
      ? await appointments.referencedBy('excludeAppointmentId', call, excludeAppointmentId)
      : undefined;
    const keepsService = moving?.serviceId === serviceId;
    if (service.archived && !keepsService) return { items: [] };
    const length = keepsService ? lengthOf(moving) : service;
    const search = { service: length, date, days, moving, notBefore: call.context.now() };
    return slotListOf(await findSlots(call.db, await getPractitioner(call), search), length);
  },

  async listAppointments(call) {
    const { from, to, clientId, cursor } = call.query;
    const first = from ? { time: Date.parse(from), id: '' } : LIST_START;
    const page = {
      ownerId: clientId ?? call.practitionerId,
      to: to ? Date.parse(to) : LIST_END.time,
      ...positionOf(cursor, first),
    };
    if (clientId) await clients.referencedBy('clientId', call, clientId);
    const rows = await (clientId ? clientAppointmentsPage : appointmentsPage)(call.db, page);
    return pageOf(rows, (row) => row.startsAt, appointmentOf);
  },

  getAppointment: async (call) => appointmentOf(await appointments.get(call, call.params.id)),

  createAppointment: (call) =>
    writePractice(call, async (write) =>
      appointmentOf(await appointments.createOnce(write, call.body.id, () => book(write, call.body))),
    ),

  updateAppointment: (call) =>
    changeCurrentVersion(call, (write, appointment) => edit(write, appointment, call.body)),

  setAppointmentStatus: (call) =>
    changeCurrentVersion(call, (write, appointment) => changeStatus(write, appointment, call.body)),
} satisfies Partial<Handlers>;

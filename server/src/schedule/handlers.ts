import type { Appointment } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import { LIST_END, LIST_START, positionOf } from '../base/database/paging';
import type { Call, Handlers } from '../base/http/handler';
import { listPage } from '../base/http/listPage';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { services } from '../practice/services';
import { appointmentLists, appointments, type AppointmentRow } from './appointments';
import { book } from './booking';
import { changeService } from './changeService';
import { changeStatus } from './changeStatus';
import { cancelClasses } from './classChanges';
import { classes, type ClassRow } from './classes';
import { edit } from './editing';
import { listSlots } from './findSlots';
import { cancelFollowing, editFollowing } from './following';
import { deletePlaceInSteps, deleteService } from './removals';
import { lengthOf } from './visitTimes';
import { keepOldTime } from './waitingMoves';

function changeCurrentVersion(
  call: Call<'updateAppointment'> | Call<'setAppointmentStatus'> | Call<'keepOldTime'>,
  change: (write: Write, appointment: AppointmentRow) => Promise<AppointmentRow>,
): Promise<Appointment> {
  return writePractice(call, async (write) => {
    const appointment = await appointments.get(write, call.params.id, call.body.version);
    return appointments.recordOf(await change(write, appointment));
  });
}

export const scheduleHandlers = {
  async listSlots(call) {
    const { serviceId, excludeAppointmentId, date, days = 1 } = call.query;
    const service = await services.referencedBy('serviceId', call, serviceId);
    const moving = excludeAppointmentId
      ? await appointments.referencedBy('excludeAppointmentId', call, excludeAppointmentId)
      : undefined;
    const keepsService = moving?.serviceId === serviceId;
    if (service.archived && !keepsService) return { items: [] };
    const sought = { ...service, ...(keepsService && lengthOf(moving)) };
    const search = { service: sought, date, days, moving, notBefore: call.context.now() };
    return listSlots(call.db, await getPractitioner(call), search);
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
    return listPage(call, appointments, 'startsAt', () =>
      appointmentLists[clientId ? 'clientId' : 'practitionerId'](call.db, page),
    );
  },

  getAppointment: async (call) => appointments.recordOf(await appointments.get(call, call.params.id)),

  createAppointment: (call) =>
    writePractice(call, (write) =>
      appointments.createOnce(write, call.body.id, () => book(write, call.body)),
    ),

  updateAppointment: (call) =>
    changeCurrentVersion(call, (write, appointment) =>
      (call.body.scope === 'following' ? editFollowing : edit)(write, appointment, call.body),
    ),

  setAppointmentStatus: (call) =>
    changeCurrentVersion(call, (write, appointment) =>
      (call.body.scope === 'following' ? cancelFollowing : changeStatus)(write, appointment, call.body),
    ),

  keepOldTime: (call) =>
    changeCurrentVersion(call, (write, appointment) =>
      keepOldTime(write, appointment, call.body.notifyClient),
    ),

  cancelAppointments: (call) =>
    writePractice(call, async (write) => {
      const { items, classes: classItems = [], ...telling } = call.body;
      const versionsOf = (named: typeof items): Map<string, number> =>
        new Map(named.map(({ id, version }) => [id, version]));
      write.events.push({ type: 'changedForAll' });
      const cancelled: Appointment[] = [];
      for (const [id, version] of versionsOf(items)) {
        const appointment = await appointments.get(write, id, version);
        cancelled.push(
          appointments.recordOf(await changeStatus(write, appointment, { ...telling, status: 'cancelled' })),
        );
      }
      const cancelling: ClassRow[] = [];
      for (const [id, version] of versionsOf(classItems))
        cancelling.push(await classes.get(write, id, version));
      if (cancelling.length > 0) await cancelClasses(write, cancelling, telling);
      return { items: cancelled };
    }),

  updateService: (call) =>
    writePractice(call, async (write) =>
      services.recordOf(
        await changeService(write, await services.get(write, call.params.id, call.body.version), call.body),
      ),
    ),

  deleteService: (call) => writePractice(call, (write) => deleteService(write, call.params.id)),

  deletePlace: ({ context, practitionerId, params }) =>
    context.heavyWork.repeat(practitionerId, () =>
      writePractice({ context, practitionerId }, (write) => deletePlaceInSteps(write, params.id)),
    ),
} satisfies Partial<Handlers>;

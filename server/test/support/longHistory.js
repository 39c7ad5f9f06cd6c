import { DAY_MS } from '@wellness/core';
import { writePractice } from '../../src/base/runtime/writePractice';
import { recountClients } from '../../src/clients/totals';
import { notes } from '../../src/notes/notes';
import { appointments } from '../../src/schedule/appointments';

/** Gives a client a completed visit with a note on each of `days` past days, quicker than the API would. */
export function addLongHistory({ server, practitioner, service }, { id: clientId }, days) {
  return writePractice({ context: server.context, practitionerId: practitioner.id }, async (write) => {
    for (let day = 1; day <= days; day++) {
      const startsAt = write.now - day * DAY_MS;
      const endsAt = startsAt + 60_000;
      const { id: appointmentId } = await appointments.insert(write, {
        ...{ clientId, serviceId: service.id, serviceName: service.name, priceMinor: 0, currency: 'GBP' },
        ...{
          startsAt,
          endsAt,
          heldUntil: endsAt,
          status: 'completed',
          source: 'practitioner',
          updatedAt: endsAt,
        },
      });
      await notes.insert(write, { clientId, appointmentId, body: `Finding ${day}.`, createdAt: endsAt });
    }
    await recountClients(write, [clientId]);
  });
}

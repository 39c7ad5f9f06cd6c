import { birthDateFault, dateAt } from '@wellness/core';
import { LIST_START, positionOf, rowsAfter } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { invalid } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { reviseNamingFeed } from '../practice/calendarSequence';
import { addClient, clients } from './clients';
import { chooseMail } from './mailChoice';

function checkBirthDate({ now, practitioner }: Write, birthDate: string | null | undefined): void {
  const fault = birthDateFault(birthDate, dateAt(now, practitioner.timeZone));
  if (fault) throw invalid({ birthDate: fault });
}

export const clientHandlers = {
  createClient: (call) =>
    writePractice(call, (write) => {
      checkBirthDate(write, call.body.birthDate);
      return clients.createOnce(write, call.body.id, () => addClient(write, call.body));
    }),

  listClients: (call) =>
    listPage(call, clients, 'createdAt', () =>
      rowsAfter(
        clients.select(call),
        'createdAt',
        positionOf(call.query.cursor, LIST_START),
        LIST_ROWS,
      ).execute(),
    ),

  getClient: async (call) => clients.recordOf(await clients.get(call, call.params.id)),

  updateClient: (call) =>
    writePractice(call, async (write) => {
      const client = await clients.get(write, call.params.id, call.body.version);
      checkBirthDate(write, call.body.birthDate);
      const revised = await clients.revise(write, client, {
        ...call.body,
        ...(await chooseMail(write, client, call.body)),
      });
      if (revised.fullName !== client.fullName) await reviseNamingFeed(write);
      if (revised.email !== client.email)
        write.events.push({ type: 'clientEmailChanged', clientId: client.id });
      return clients.recordOf(revised);
    }),
} satisfies Partial<Handlers>;

import { dayNumberOf } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import { LIST_START, positionOf, rowsAfter } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { requireVersion } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { appointments } from '../schedule/appointments';
import { IS_UNSETTLED } from './balances';
import { hasCharge, setCharge } from './charges';
import { recordPayment, voidPayment } from './ledger';
import { changePack, deletePack, sellPack } from './packChanges';
import { packs } from './packs';
import { payments } from './payments';
import { paymentSettingsOf, updatePaymentSettings } from './paymentSettings';

const PAYMENT_FILTERS = { clientId: clients, appointmentId: appointments, packId: packs };

export const moneyHandlers = {
  setCharge: (call) =>
    writePractice(call, async (write) => {
      const visit = await appointments.get(write, call.params.id);
      // A second try of a call that got through finds its work done.
      if (hasCharge(visit, call.body)) return appointments.recordOf(visit);
      requireVersion(call.body.version, visit.version, 'This appointment');
      return appointments.recordOf(await setCharge(write, visit, call.body, 'revise'));
    }),

  createPayment: (call) =>
    writePractice(call, (write) =>
      payments.createOnce(write, call.body.id, () => recordPayment(write, call.body)),
    ),

  async listPayments(call) {
    const { from, to, cursor } = call.query;
    let query = call.db.selectFrom('payments').selectAll();
    let isNarrowed = false;
    for (const field of ['clientId', 'appointmentId', 'packId'] as const) {
      const id = call.query[field];
      if (!id) continue;
      await PAYMENT_FILTERS[field].referencedBy(field, call, id);
      [query, isNarrowed] = [query.where(field, '=', id), true];
    }
    // Beside another filter, this would lead SQLite to walk all the practice's payments by day.
    if (!isNarrowed) query = query.where('practitionerId', '=', call.practitionerId);
    if (to) query = query.where('paidDay', '<=', dayNumberOf(to));
    const after = positionOf(cursor, from ? { time: dayNumberOf(from), id: '' } : LIST_START);
    return listPage(call, payments, 'paidDay', () => rowsAfter(query, 'paidDay', after, LIST_ROWS).execute());
  },

  getPayment: async (call) => payments.recordOf(await payments.get(call, call.params.id)),

  voidPayment: (call) =>
    writePractice(call, async (write) =>
      payments.recordOf(await voidPayment(write, await payments.get(write, call.params.id))),
    ),

  createPack: (call) =>
    writePractice(call, (write) => packs.createOnce(write, call.body.id, () => sellPack(write, call.body))),

  async listPacks(call) {
    const { clientId, cursor } = call.query;
    if (clientId) await clients.referencedBy('clientId', call, clientId);
    const query = call.db
      .selectFrom('packs')
      .selectAll()
      .where(clientId ? 'clientId' : 'practitionerId', '=', clientId ?? call.practitionerId);
    return listPage(call, packs, 'createdAt', () =>
      rowsAfter(query, 'createdAt', positionOf(cursor, LIST_START), LIST_ROWS).execute(),
    );
  },

  updatePack: (call) =>
    writePractice(call, async (write) => {
      const pack = await packs.get(write, call.params.id, call.body.version);
      return packs.recordOf(await changePack(write, pack, call.body));
    }),

  deletePack: (call) =>
    writePractice(call, async (write) => deletePack(write, await packs.get(write, call.params.id))),

  getBalance: async (call) => ({ items: clients.recordOf(await clients.get(call, call.params.id)).balances }),

  async listUnsettledVisits(call) {
    const { id } = await clients.get(call, call.params.id);
    const query = call.db
      .selectFrom('appointments')
      .selectAll()
      .where('clientId', '=', id)
      .where(IS_UNSETTLED);
    return listPage(call, appointments, 'startsAt', () =>
      rowsAfter(query, 'startsAt', positionOf(call.query.cursor, LIST_START), LIST_ROWS).execute(),
    );
  },

  getPaymentSettings: async (call) => paymentSettingsOf(await getPractitioner(call)),

  updatePaymentSettings: (call) =>
    writePractice(call, async (write) => paymentSettingsOf(await updatePaymentSettings(write, call.body))),
} satisfies Partial<Handlers>;

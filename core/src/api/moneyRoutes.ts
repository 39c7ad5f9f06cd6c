import * as z from 'zod';
import { chargeInput } from '../schemas/appointment';
import { balance } from '../schemas/balance';
import { idParams, pageQuery } from '../schemas/fields';
import { packInput, packPatch, packsQuery } from '../schemas/pack';
import { paymentInput, paymentsQuery } from '../schemas/payment';
import { paymentSettingsPatch } from '../schemas/paymentSettings';
import { givesList, givesRecord, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const moneyRoutes = {
  setCharge: {
    method: 'PUT',
    path: '/appointments/:id/charge',
    summary: 'Set or clear what a visit costs its client, or have it use a pack',
    params: idParams,
    body: chargeInput,
    status: 200,
    ...givesWritten('appointments'),
    errors: ['version_conflict', 'invalid_transition'],
  },
  createPayment: {
    method: 'POST',
    path: '/payments',
    summary: 'Record a payment or a refund',
    body: paymentInput,
    status: 201,
    ...givesWritten('payments'),
    errors: ['version_conflict'],
  },
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments, voided ones too, in order of the day paid',
    query: paymentsQuery,
    status: 200,
    ...givesList('payments'),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Fetch a payment',
    params: idParams,
    status: 200,
    ...givesRecord('payments'),
  },
  voidPayment: {
    method: 'POST',
    path: '/payments/:id/void',
    summary: 'Void a payment or a refund that was recorded by mistake',
    params: idParams,
    status: 200,
    ...givesWritten('payments'),
    errors: ['invalid_transition'],
  },
  createPack: {
    method: 'POST',
    path: '/packs',
    summary: 'Sell a pack of visits, or enter what is left of one',
    body: packInput,
    status: 201,
    ...givesWritten('packs'),
  },
  listPacks: {
    method: 'GET',
    path: '/packs',
    summary: 'List packs',
    query: packsQuery,
    status: 200,
    ...givesList('packs'),
  },
  updatePack: {
    method: 'PATCH',
    path: '/packs/:id',
    summary: 'Change a pack',
    params: idParams,
    body: packPatch,
    status: 200,
    ...givesWritten('packs'),
    errors: ['version_conflict'],
  },
  deletePack: {
    method: 'DELETE',
    path: '/packs/:id',
    summary: 'Delete a pack that was never used or paid for',
    params: idParams,
    status: 204,
    errors: ['invalid_transition'],
    removes: 'packs',
  },
  getBalance: {
    method: 'GET',
    path: '/clients/:id/balance',
    summary: 'Fetch what a client owes or has in credit, in each currency that is not settled',
    params: idParams,
    status: 200,
    reply: z.object({ items: z.array(balance) }),
  },
  listUnsettledVisits: {
    method: 'GET',
    path: '/clients/:id/unsettled-visits',
    summary: 'List a client’s visits that are owed or in credit, oldest first',
    params: idParams,
    query: pageQuery,
    status: 200,
    ...givesList('appointments'),
  },
  getPaymentSettings: {
    method: 'GET',
    path: '/payment-settings',
    summary: 'Fetch the details on receipts, the tax and the payment instructions',
    status: 200,
    ...givesRecord('paymentSettings'),
  },
  updatePaymentSettings: {
    method: 'PATCH',
    path: '/payment-settings',
    summary: 'Change the details on receipts, the tax or the payment instructions',
    body: paymentSettingsPatch,
    status: 200,
    ...givesWritten('paymentSettings'),
    errors: ['version_conflict'],
  },
} as const satisfies RouteTable;

import { visitPasses } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import { LIST_START, positionOf, type Position } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { payments } from '../money/payments';
import { appointments } from '../schedule/appointments';
import { batchesOf, instantsOf } from './batches';
import { incomeOf } from './income';
import { paymentsMatching, sifted } from './rows';
import { visitTotalsOf } from './visitTotals';

const resumedAt = (cursor?: string): Position | undefined =>
  cursor ? positionOf(cursor, LIST_START) : undefined;

async function rowsForPage<Row>(batches: AsyncIterable<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const batch of batches) if (rows.push(...batch) >= LIST_ROWS) break;
  return rows.slice(0, LIST_ROWS);
}

export const reportHandlers = {
  async getIncome(call) {
    const practitioner = await getPractitioner(call);
    return {
      items: await incomeOf(call, call.query, practitioner.currency),
      visits: await visitTotalsOf(call, practitioner, call.query),
    };
  },

  async listReportPayments(call) {
    const rows = await rowsForPage(paymentsMatching(call, call.query, resumedAt(call.query.cursor)));
    return listPage(call, payments, 'paidDay', async () => rows);
  },

  async listReportVisits(call) {
    const span = instantsOf(call.query, (await getPractitioner(call)).timeZone);
    const batches = batchesOf(
      call,
      appointments.select(call),
      'startsAt',
      span,
      resumedAt(call.query.cursor),
    );
    const rows = await rowsForPage(sifted(batches, (visit) => visitPasses(visit, call.query)));
    return listPage(call, appointments, 'startsAt', async () => rows);
  },
} satisfies Partial<Handlers>;

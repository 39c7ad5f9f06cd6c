import { getPractitioner } from '../accounts/practitioners';
import { LIST_START, positionOf, type Position } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { payments } from '../money/payments';
import { appointments } from '../schedule/appointments';
import { incomeOf } from './income';
import { paymentsMatching, visitsMatching } from './rows';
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
    const { timeZone } = await getPractitioner(call);
    const rows = await rowsForPage(visitsMatching(call, call.query, timeZone, resumedAt(call.query.cursor)));
    return listPage(call, appointments, 'startsAt', async () => rows);
  },
} satisfies Partial<Handlers>;

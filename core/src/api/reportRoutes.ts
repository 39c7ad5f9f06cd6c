import {
  appointmentsCsvQuery,
  balancesCsvQuery,
  csvQuery,
  incomeQuery,
  incomeReport,
  paymentsCsvQuery,
  reportPaymentsQuery,
  reportVisitsQuery,
} from '../schemas/income';
import { givesList } from './recordReplies';
import type { RouteTable } from './routeSpec';

const csvFile = (kind: string) =>
  ({
    method: 'GET',
    path: `/exports/${kind}.csv`,
    givesFile: { name: `${kind}.csv`, type: 'text/csv' },
    status: 200,
  }) as const;

export const reportRoutes = {
  getIncome: {
    method: 'GET',
    path: '/reports/income',
    summary: 'Total the payments and visits of a range of days',
    query: incomeQuery,
    status: 200,
    reply: incomeReport,
  },
  listReportPayments: {
    method: 'GET',
    path: '/reports/income/payments',
    summary: 'List the payments behind a figure of the report, in order of the day paid',
    query: reportPaymentsQuery,
    status: 200,
    ...givesList('payments'),
  },
  listReportVisits: {
    method: 'GET',
    path: '/reports/income/visits',
    summary: 'List the appointments behind a figure of the report, in order of their start',
    query: reportVisitsQuery,
    status: 200,
    ...givesList('appointments'),
  },
  exportClients: {
    ...csvFile('clients'),
    summary: 'Download clients as a spreadsheet: those added or booked on the given days',
    query: csvQuery,
  },
  exportAppointments: {
    ...csvFile('appointments'),
    summary: 'Download appointments as a spreadsheet',
    query: appointmentsCsvQuery,
  },
  exportNotes: {
    ...csvFile('notes'),
    summary: 'Download progress notes as a spreadsheet, by the day on which they were written',
    query: csvQuery,
  },
  exportPayments: {
    ...csvFile('payments'),
    summary: 'Download payments as a spreadsheet, by the day paid',
    query: paymentsCsvQuery,
  },
  exportBalances: {
    ...csvFile('balances'),
    summary: 'Download who owes what, and who is in credit, as a spreadsheet',
    query: balancesCsvQuery,
  },
} as const satisfies RouteTable;

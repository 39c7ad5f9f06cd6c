import { foldText, MAX_IMPORT_ROWS, type DateOrder, type FileLayout, type ImportKind } from '@wellness/core';
import type { Layout } from './layout';
import { momentIn, orderShownBy } from './moments';
import { tooLarge } from './sheet';
import { cutTo, oneLine, remembered } from './values';

/** What can be known only from all of a file's rows. */
export interface Survey {
  rows: number;
  /** Undefined if the dates show no order, or both. */
  dateOrder?: DateOrder;
  /** The first date that the order decides. */
  twoWays?: { row: number; text: string };
  has24Hours: boolean;
  /** The staff members, those with most rows first. */
  staff: FileLayout['staff'];
}

const NUMERIC_DATE = /(?<!\d)\d\d? ?[-/. ] ?\d\d? ?[-/. ] ?'?\d\d/;
const WHOLE_DATE = /^\d\d?[-/.]\d\d?[-/.](?:19|20)\d\d\b/;
const AFTERNOON = /(?<![\d./-])(?:1[3-9]|2[0-3])(?::|h|\.\d\d$)/;

export function surveyOf({ sheet, headerRow, columns }: Layout, kind: ImportKind): Survey {
  const survey: Survey = { rows: 0, has24Hours: false, staff: [] };
  const indexesWhere = (test: (column: Layout['columns'][number]) => boolean): number[] =>
    columns.flatMap((column, index) => (test(column) ? [index] : []));
  const used = indexesWhere(({ meaning }) => ['birthDate', 'start', 'end'].includes(meaning));
  // One program wrote them all, so a column that is not imported can settle the order too.
  const unused = indexesWhere(
    ({ meaning, samples }) => meaning === 'ignore' && WHOLE_DATE.test(samples[0] ?? ''),
  );
  const [staffColumn = -1] = indexesWhere(({ meaning }) => meaning === 'staff');
  const orders = { used: new Set<DateOrder>(), unused: new Set<DateOrder>() };
  const staff = new Map<string, Survey['staff'][number]>();
  const fold = remembered(foldText);
  const orderIn = remembered((cell) => {
    const moment = NUMERIC_DATE.test(cell) && momentIn(cell);
    return moment ? orderShownBy(moment) : null;
  });

  sheet.eachRow((cells, row) => {
    if (row <= headerRow) return;
    if (++survey.rows > MAX_IMPORT_ROWS[kind])
      throw tooLarge(`This file has more than ${MAX_IMPORT_ROWS[kind].toLocaleString('en')} rows.`);
    for (const index of used) {
      const text = cells[index] ?? '';
      const order = orderIn(text);
      if (order === 'either') survey.twoWays ??= { row, text };
      else if (order) orders.used.add(order);
      survey.has24Hours ||= AFTERNOON.test(text);
    }
    for (const index of orders.used.size === 0 ? unused : []) {
      const order = orderIn(cells[index] ?? '');
      if (order && order !== 'either') orders.unused.add(order);
    }
    const name = cells[staffColumn];
    if (!name || name === columns[staffColumn]?.heading) return;
    const member = staff.get(fold(name)) ?? { name: cutTo(200, oneLine(name)), rows: 0 };
    staff.set(fold(name), member);
    member.rows++;
  });

  const shown = orders.used.size > 0 ? orders.used : orders.unused;
  if (shown.size === 1) [survey.dateOrder] = shown;
  survey.staff = [...staff.values()].sort((a, b) => b.rows - a.rows);
  return survey;
}

import { MAX_ROWS_LISTED, type RowRemark } from '@wellness/core';
import type { Remarks } from './entries';

const LONGEST_QUOTE = 120;

export const noRemarks = (): Remarks => ({ listed: [], count: 0 });

/** The reason is stored, so it must not quote the file. That is for `about`. */
export function remarkOn(row: number, reason: string, ...about: (string | undefined)[]): RowRemark {
  const quoted = about
    .filter(Boolean)
    .join(' · ')
    .slice(0, LONGEST_QUOTE)
    .replace(/\p{Cs}/gu, '');
  return { row, reason, about: quoted || undefined };
}

export function addRemarks(remarks: Remarks, ...added: RowRemark[]): void {
  for (const each of added) if (remarks.count++ < MAX_ROWS_LISTED) remarks.listed.push(each);
}

import { MAX_ROWS_LISTED, type RowRemark } from '@wellness/core';
import type { Remarks } from './entries';

const LONGEST_QUOTE = 120;

/** As much of a text as a preview shows, without half a character at its end. */
export const excerptOf = (text: string, length = 200): string =>
  text.slice(0, length).replace(/\p{Cs}/gu, '');

export const noRemarks = (): Remarks => ({ listed: [], count: 0 });

/** The reason is stored, so it must not quote the file. That is for `about`. */
export function remarkOn(row: number, reason: string, ...about: (string | undefined)[]): RowRemark {
  return { row, reason, about: excerptOf(about.filter(Boolean).join(' · '), LONGEST_QUOTE) || undefined };
}

export function addRemarks(remarks: Remarks, ...added: RowRemark[]): void {
  for (const each of added) if (remarks.count++ < MAX_ROWS_LISTED) remarks.listed.push(each);
}

import type { PractitionerRow } from '../database/tables';

export function cursorOf({ epoch, changeCounter }: PractitionerRow): string {
  return `${epoch}.${changeCounter}`;
}

/** The stamp that a cursor has seen, or null if this database cannot continue from it. */
export function stampOf(
  cursor: string | undefined,
  { epoch, changeCounter }: PractitionerRow,
): number | null {
  const match = /^(.+)\.(\d+)$/.exec(cursor ?? '');
  return match?.[1] === epoch && Number(match[2]) <= changeCounter ? Number(match[2]) : null;
}

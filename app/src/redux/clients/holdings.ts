import type { RootState } from '../state';
import { rowsOf } from '../sync/records';

/** A device keeps every pack, and each client's latest form and payment, so this is true of all their history. */
export function selectHasAny(
  { records }: RootState,
  resource: 'formResponses' | 'packs' | 'payments',
  clientId: string,
): boolean {
  return rowsOf<{ clientId: string | null }>(records[resource]).some((each) => each.clientId === clientId);
}

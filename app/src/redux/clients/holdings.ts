import type { RootState } from '../state';

/** A device keeps every pack, and each client's latest form and payment, so this is true of all their history. */
export function selectHasAny(
  { records }: RootState,
  resource: 'formResponses' | 'packs' | 'payments',
  clientId: string,
): boolean {
  return Object.values<{ clientId: string | null }>(records[resource]).some(
    (each) => each.clientId === clientId,
  );
}

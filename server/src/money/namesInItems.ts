import { foldText } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import type { ClientRow } from '../clients/clients';
import { UNNAMED_PACK } from './packs';
import { payments } from './payments';

const wordsOf = (text: string): string[] => foldText(text).match(/[\p{L}\p{M}]{2,}/gu) ?? [];

function mentions(text: string, name: string): boolean {
  const words = wordsOf(text);
  return (
    foldText(text).includes(foldText(name)) ||
    wordsOf(name).some((part) => words.includes(part) || words.includes(`${part}s`))
  );
}

/** For a client who is being deleted. Receipts copy a pack's name, which can be "Zoë's summer pack". */
export async function eraseNameFromItems(write: Write, { id, fullName }: ClientRow): Promise<void> {
  const ofPacks = await write.db
    .selectFrom('payments')
    .select(['id', 'item', 'clientName'])
    .where('clientId', '=', id)
    .where('packId', 'is not', null)
    .execute();
  for (const payment of ofPacks)
    if ([fullName, payment.clientName].some((name) => name && mentions(payment.item, name)))
      await payments.update(write, payment, { item: UNNAMED_PACK });
}

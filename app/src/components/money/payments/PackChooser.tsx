import type { ReactNode } from 'react';
import { formatDate } from '../../../utils/format/dates';
import { describeVisitsLeft } from '../../../utils/format/packs';
import { nameOfPack } from '../../../utils/format/payments';
import { chosenPack } from '../../../utils/money/charges';
import type { VisitAccount } from '../../../utils/money/visitAccount';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';

interface Props {
  account: VisitAccount;
  value: string | undefined;
  onChange: (packId: string) => void;
}

/** Shown only where there is a choice. */
export function PackChooser({ account, value, onChange }: Props): ReactNode {
  const { today } = usePracticeClock();
  const chosen = chosenPack(account, value);
  if (account.packs.every((pack) => pack === chosen)) return null;
  return (
    <Field label="Which pack?">
      <Chips
        label="Which pack?"
        options={account.packs.map((pack) => ({
          value: pack.id,
          label: nameOfPack(pack),
          detail: describeVisitsLeft(pack, today),
        }))}
        value={chosen?.id}
        onChange={onChange}
      />
    </Field>
  );
}

/** Says why no pack is on offer to a client who may think that they have one. */
export function ExpiredPack({ account: { packs, expiredPacks } }: Pick<Props, 'account'>): ReactNode {
  const { today } = usePracticeClock();
  const pack = expiredPacks.at(-1);
  if (!pack?.expiresOn || packs.length > 0) return null;
  const ends = pack.expiresOn < today ? 'expired' : 'ends';
  return (
    <Text variant="small" color="muted">
      “{nameOfPack(pack)}” {ends} on {formatDate(pack.expiresOn)}, before this visit, with {pack.visitsLeft}{' '}
      unused.
    </Text>
  );
}

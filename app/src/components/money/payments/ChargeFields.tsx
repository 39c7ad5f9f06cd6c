import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import {
  chargeChoiceOf,
  describeCancelling,
  describeCharging,
  readCharge,
  type ChargeChoice,
} from '../../../utils/money/charges';
import type { VisitAccount } from '../../../utils/money/visitAccount';
import type { Form } from '../../editing/useForm';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import type { Option } from '../../ui/RadioGroup';
import { AmountField } from './AmountField';
import { ExpiredPack, PackChooser } from './PackChooser';

interface Props {
  account: VisitAccount;
  /** What the amount is called. */
  noun: 'Fee' | 'Charge';
  form: Pick<Form<{ charge: Partial<ChargeChoice> }>, 'values' | 'set' | 'errorOf'>;
}

/** Chooses between no charge, an amount and a pack's visit, and says what follows. */
export function ChargeFields({ account, noun, form }: Props): ReactNode {
  const value = chargeChoiceOf(account.visit, form.values.charge);
  const onChange = (changes: Partial<ChargeChoice>): void =>
    form.set({ charge: { ...form.values.charge, ...changes } });
  const error = form.errorOf('charge');
  const { kind, amount, packId } = value;
  const read = readCharge(value, account);
  const kinds: Option<ChargeChoice['kind']>[] = [
    { value: 'none', label: 'Nothing' },
    { value: 'amount', label: noun === 'Fee' ? 'A fee' : 'An amount' },
    ...(account.packs.length > 0 ? [{ value: 'pack', label: 'A pack’s visit' } as const] : []),
  ];
  return (
    <>
      <Field label="What is charged?" error={kind === 'pack' ? error : undefined}>
        <Chips
          label="What is charged?"
          options={kinds}
          value={kind}
          onChange={(chosen) => onChange({ kind: chosen, packId: undefined })}
        />
        <ExpiredPack account={account} />
      </Field>
      {kind === 'amount' && (
        <AmountField
          label={noun}
          currency={account.visit.currency}
          value={amount}
          error={error}
          onChangeText={(typed) => onChange({ amount: typed })}
        />
      )}
      {kind === 'pack' && (
        <PackChooser account={account} value={packId} onChange={(chosen) => onChange({ packId: chosen })} />
      )}
      <Notice tone="neutral" icon="info" message={!read.error && describeCharging(account, read.charge)} />
    </>
  );
}

/** Says what cancelling does to charges, packs and prepayments, if the visits have any. */
export function CancellingNotice({ visits }: { visits: Appointment[] }): ReactNode {
  return <Notice tone="neutral" icon="info" message={describeCancelling(visits)} />;
}

import type { Pack } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectUsedUpPack } from '../../../redux/money/payments/usual';
import { formatMoney } from '../../../utils/format/amounts';
import { describeBalance } from '../../../utils/format/balances';
import { nameOfPack } from '../../../utils/format/payments';
import { nameHow } from '../../../utils/money/howNames';
import {
  isMethod,
  takesTip,
  type AmountName,
  type How,
  type PaymentChoice,
  type ReadChoice,
} from '../../../utils/money/settlement';
import { amountText } from '../../../utils/money/typedAmount';
import { dueOf, type VisitAccount } from '../../../utils/money/visitAccount';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Layout';
import { PickerField } from '../../ui/PickerField';
import { space } from '../../ui/theme';
import { AmountField } from './AmountField';
import { MethodChooser } from './MethodChooser';
import { ExpiredPack, PackChooser } from './PackChooser';

interface Props {
  account: VisitAccount;
  choice: PaymentChoice;
  read: ReadChoice;
  onChange: (changes: Partial<PaymentChoice>) => void;
  showErrors: boolean;
}

function describeAccount({ visit, otherOwedMinor }: VisitAccount, usedUp: Pack | undefined): string {
  const { currency, paidMinor } = visit;
  return [
    usedUp && `“${nameOfPack(usedUp)}” is used up.`,
    paidMinor > 0 && `${formatMoney(paidMinor, currency)} is paid already.`,
    otherOwedMinor !== 0 &&
      `${describeBalance({ currency, owedMinor: otherOwedMinor })}, apart from this visit.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Asks what it means that more or less is paid than is due. */
function DifferenceChooser({ account, choice, read: { shortMinor }, onChange }: Props): ReactNode {
  if (shortMinor === 0) return null;
  const { currency } = account.visit;
  const isShort = shortMinor > 0;
  const label = `The ${isShort ? 'other' : 'extra'} ${formatMoney(Math.abs(shortMinor), currency)} is`;
  const options = [
    {
      value: 'carried',
      label: isShort ? 'Still owed' : account.otherOwedMinor > 0 ? 'For what they owe' : 'Credit',
    },
    { value: 'charged', label: isShort ? 'A discount' : 'A higher price' },
    ...(isShort || choice.secondMethod || choice.tip ? [] : [{ value: 'tip', label: 'A tip' }]),
  ];
  const asTip = { amount: amountText(dueOf(account), currency), tip: amountText(-shortMinor, currency) };
  return (
    <Field label={label}>
      <Chips
        label={label}
        options={options}
        value={choice.changesCharge ? 'charged' : 'carried'}
        onChange={(value) => onChange(value === 'tip' ? asTip : { changesCharge: value === 'charged' })}
      />
    </Field>
  );
}

/** How a visit was paid. Only the first row shows until a way is chosen. */
export function PaymentChoiceFields(props: Props): ReactNode {
  const { account, choice, read, onChange, showErrors } = props;
  const { how, secondMethod } = choice;
  const usedUp = useAppSelector((state) => selectUsedUpPack(state, account));
  const hows: How[] = ['cash', 'card', 'transfer', 'other', 'pack', 'owes', 'nothing'];
  const isOffered = (each: How): boolean =>
    each === 'other' ? how === 'other' : each !== 'pack' || account.packs.length > 0;
  const amountField = (name: AmountName, label: string): ReactNode => (
    <AmountField
      label={label}
      currency={account.visit.currency}
      value={read.texts[name]}
      error={showErrors ? read.errors[name] : undefined}
      onChangeText={(typed) => onChange({ [name]: typed })}
    />
  );
  const [canTip, hasTip] = [takesTip(choice, account), choice.tip !== undefined];
  return (
    <>
      <Field label="How was it paid?" hint={describeAccount(account, usedUp)} error={read.errors.how}>
        <Chips
          label="How was it paid?"
          options={hows.filter(isOffered).map((value) => ({ value, label: nameHow(value, account) }))}
          perRow={3}
          value={how}
          onChange={(chosen) => onChange({ how: chosen, packId: undefined })}
        />
        <ExpiredPack account={account} />
      </Field>
      {how === 'pack' && (
        <PackChooser account={account} value={choice.packId} onChange={(packId) => onChange({ packId })} />
      )}
      {how === 'owes' && amountField('charge', 'Charge')}
      {isMethod(how) && amountField('amount', 'Amount')}
      {isMethod(how) && secondMethod && (
        <>
          <MethodChooser
            label="Second method"
            value={secondMethod}
            onChange={(method) => onChange({ secondMethod: method })}
          />
          {amountField('secondAmount', 'Second amount')}
        </>
      )}
      <DifferenceChooser {...props} />
      {canTip && hasTip && amountField('tip', 'Tip')}
      {canTip && hasTip && !isMethod(how) && (
        <MethodChooser
          label="Tip paid by"
          value={choice.tipMethod ?? 'cash'}
          onChange={(tipMethod) => onChange({ tipMethod })}
        />
      )}
      {choice.paidOn !== undefined && (isMethod(how) || (canTip && hasTip)) && (
        <PickerField
          mode="date"
          label="Paid on"
          value={choice.paidOn}
          onChange={(paidOn) => onChange({ paidOn })}
        />
      )}
      {(isMethod(how) || (canTip && !hasTip)) && (
        <Row wrap gap="xs" style={{ marginVertical: -space.md, marginLeft: -space.sm }}>
          {isMethod(how) && account.otherOwedMinor > 0 && choice.amount === undefined && !secondMethod && (
            <Button
              label="What they owe"
              fullLabel="Add what they owe"
              icon="plus"
              variant="plain"
              onPress={() =>
                onChange({
                  amount: amountText(dueOf(account) + account.otherOwedMinor, account.visit.currency),
                })
              }
            />
          )}
          {!hasTip && (
            <Button
              label="Tip"
              fullLabel="Add a tip"
              icon="plus"
              variant="plain"
              onPress={() => onChange({ tip: '' })}
            />
          )}
          {isMethod(how) && (
            <Button
              label="Second method"
              fullLabel={`${secondMethod ? 'Remove the' : 'Add a'} second method`}
              icon={secondMethod ? 'minus' : 'plus'}
              variant="plain"
              onPress={() =>
                onChange({ secondMethod: secondMethod ? undefined : how === 'card' ? 'cash' : 'card' })
              }
            />
          )}
        </Row>
      )}
    </>
  );
}

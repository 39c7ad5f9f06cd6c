import { isOpen, syncWindowStart, type Appointment, type Client } from '@wellness/core';
import sumBy from 'lodash/sumBy';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../../redux/hooks';
import { selectRecordsMoney } from '../../../redux/money/income/selectors';
import { selectPaymentsFor } from '../../../redux/money/payments/selectors';
import { useHistory } from '../../../redux/sync/history';
import { formatMoney } from '../../../utils/format/amounts';
import { describeBalances } from '../../../utils/format/balances';
import { describeVisitsLeft } from '../../../utils/format/packs';
import { nameOfPack } from '../../../utils/format/payments';
import { hasMoney, NO_CHARGE } from '../../../utils/money/charges';
import { standingOf } from '../../../utils/money/standing';
import type { VisitAccount } from '../../../utils/money/visitAccount';
import { ActionButton } from '../../editing/ActionButton';
import { HistoryNotice } from '../../frame/HistoryNotice';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { ActionRow } from '../../ui/ActionRow';
import { Pill } from '../../ui/Badges';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { BalanceRow } from './BalanceRow';
import { ChargeButton } from './ChargeButton';
import { ExpiredPack } from './PackChooser';
import { PaymentButton } from './PaymentButton';
import { PaymentRow } from './PaymentRow';
import { useAccount } from './useAccount';

export function StandingPill({ visit }: { visit: Appointment }): ReactNode {
  const standing = standingOf(useAccount(visit));
  if (!standing) return null;
  return <Pill label={standing.label} icon="credit-card" tone={standing.isOwed ? 'warning' : 'neutral'} />;
}

/** On a visit that is still to come: what the client owes or has in credit, unless that is all this visit's own. */
export function ClientBalance({ visit, client }: { visit: Appointment; client: Client }): ReactNode {
  const { otherOwedMinor } = useAccount(visit);
  const { balances } = client;
  const hasMore = balances.some(({ currency }) => currency !== visit.currency || otherOwedMinor !== 0);
  if (!isOpen(visit.status) || !hasMore) return null;
  return (
    <BalanceRow client={client} title={describeBalances(balances)} detail="Over all their visits and packs" />
  );
}

/** The pack that the visit uses, or else the one that it would. */
function PackRow({ account: { visit, packs } }: { account: VisitAccount }): ReactNode {
  const api = useApi();
  const { today } = usePracticeClock();
  const { id, version, packId } = visit;
  const [pack] = packs;
  if (!pack) return null;
  return (
    <ActionRow
      title={packId ? `Paid from “${nameOfPack(pack)}”` : nameOfPack(pack)}
      detail={describeVisitsLeft(pack, today)}
      beside={
        <ActionButton
          label={packId ? 'Undo' : 'Use'}
          fullLabel={packId ? 'Undo the use of the pack' : 'Use the pack'}
          variant="soft"
          action={() => api('setCharge', { id, version, ...NO_CHARGE, packId: packId ? null : pack.id })}
        />
      }
    />
  );
}

function ChargeRow({ account }: { account: VisitAccount }): ReactNode {
  const { chargeMinor, paidMinor, priceMinor, currency, status } = account.visit;
  const money = (minor: number): string => formatMoney(minor, currency);
  const isFee = chargeMinor !== null && (status === 'cancelled' || status === 'no_show');
  const details = [
    !isFee && chargeMinor !== null && chargeMinor < priceMinor && `${money(priceMinor - chargeMinor)} off`,
    paidMinor > 0 && paidMinor !== chargeMinor && `${money(paidMinor)} paid`,
    standingOf(account)?.label,
  ];
  return (
    <ListRow
      title={isFee ? 'Fee' : 'Charge'}
      detail={details.filter(Boolean).join(' · ')}
      trailing={<Text variant="strong">{chargeMinor === null ? 'None' : money(chargeMinor)}</Text>}
    />
  );
}

/** A visit's charge, pack and payments. For whoever records no money it is one button. */
export function VisitMoney({ visit }: { visit: Appointment }): ReactNode {
  const { now } = usePracticeClock();
  const account = useAccount(visit);
  const { id, status, chargeMinor, paidMinor, packId } = visit;
  const payments = useAppSelector((state) => selectPaymentsFor(state, id));
  const standing = payments.filter(({ voidedAt }) => !voidedAt);
  const mayLackSome =
    Date.parse(visit.startsAt) < syncWindowStart(now) || sumBy(standing, 'amountMinor') !== paidMinor;
  const recordsMoney = useAppSelector(selectRecordsMoney) || hasMoney(visit);
  const history = useHistory('listPayments', recordsMoney && mayLackSome && { appointmentId: id });
  const [asked, setAsked] = useState(false);
  const takesPayment = status !== 'cancelled' || chargeMinor !== null;
  if (!recordsMoney && !asked)
    return (
      <Row>
        <Button label="Payment" icon="plus" variant="plain" onPress={() => setAsked(true)} />
      </Row>
    );

  const hasChargeRow = chargeMinor !== null || paidMinor > 0;
  const hasPackRow = !!packId || (account.packs.length > 0 && paidMinor === 0 && status !== 'cancelled');
  return (
    <Section title="Payment">
      {(hasChargeRow || hasPackRow || payments.length > 0) && (
        <RowGroup>
          {hasChargeRow && <ChargeRow account={account} />}
          {hasPackRow && <PackRow account={account} />}
          {payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} titledBy="method" />
          ))}
        </RowGroup>
      )}
      {!hasMoney(visit) && <ExpiredPack account={account} />}
      <HistoryNotice status={history} noun="payments" />
      <Row wrap gap="sm">
        <PaymentButton
          item={visit}
          offered={takesPayment}
          label={packId ? 'Record a tip' : 'Record payment'}
          variant={!hasMoney(visit) || standingOf(account)?.isOwed ? 'soft' : 'plain'}
        />
        <ChargeButton visit={visit} />
        <PaymentButton
          refund
          item={visit}
          offered={paidMinor > 0 || sumBy(standing, 'tipMinor') > 0}
          label="Refund"
          variant="plain"
        />
      </Row>
    </Section>
  );
}

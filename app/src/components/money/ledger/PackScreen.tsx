import { useNavigation } from '@react-navigation/native';
import { dateAt, owedForPack, type Pack } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectAppointmentsOfClient } from '../../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../../redux/hooks';
import { selectPaymentsFor } from '../../../redux/money/payments/selectors';
import { useHistory } from '../../../redux/sync/history';
import type { ScreenProps } from '../../../types/navigation';
import { formatMoney } from '../../../utils/format/amounts';
import { describeBalance } from '../../../utils/format/balances';
import { formatDate } from '../../../utils/format/dates';
import { describeVisitsLeft } from '../../../utils/format/packs';
import { nameOfPack } from '../../../utils/format/payments';
import { OnlineButton } from '../../editing/OnlineButton';
import { RemoveButton } from '../../editing/RemoveButton';
import { HistoryNotice } from '../../frame/HistoryNotice';
import { MissingScreen, StackScreen } from '../../frame/screens';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { Card, RowGroup, Section } from '../../ui/Card';
import { Detail } from '../../ui/Detail';
import { GrowingList } from '../../ui/GrowingList';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { PaymentButton } from '../payments/PaymentButton';
import { PaymentRow } from '../payments/PaymentRow';
import { ClientLink } from './ClientLink';
import { VisitRow } from './VisitRow';

function describePrice(pack: Pack): string {
  if (pack.opening) return 'Sold before, so it is neither owed nor income';
  const owedMinor = owedForPack(pack);
  return `${formatMoney(pack.priceMinor, pack.currency)} · ${owedMinor === 0 ? 'Nothing owed' : describeBalance({ ...pack, owedMinor })}`;
}

function VisitsUsed({ packId, clientId }: { packId: string; clientId: string }): ReactNode {
  const history = useHistory('listAppointments', { clientId });
  const visits = useAppSelector((state) => selectAppointmentsOfClient(state, clientId));
  return (
    <Section title="Visits used">
      <GrowingList
        items={visits.filter((visit) => visit.packId === packId).reverse()}
        renderItem={(visit) => <VisitRow key={visit.id} visit={visit} />}
      />
      <HistoryNotice status={history} noun="visits" />
    </Section>
  );
}

function PackDetail({ pack }: { pack: Pack }): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const { today, timeZone } = usePracticeClock();
  const { id, clientId, serviceIds } = pack;
  const history = useHistory('listPayments', { packId: id });
  const payments = useAppSelector((state) => selectPaymentsFor(state, id));
  const services = useAppSelector((state) => state.records.services);
  const isUsed = pack.visitsLeft < pack.visits;
  return (
    <StackScreen
      title="Pack"
      actions={
        <OnlineButton
          label="Edit"
          variant="plain"
          disabled={!clientId}
          onPress={() => navigation.navigate('EditPack', { id })}
        />
      }
    >
      <Column>
        <Column gap="xxs">
          <Text variant="display">{nameOfPack(pack)}</Text>
          <Text variant="strong">{describeVisitsLeft(pack, today)}</Text>
        </Column>
        <PaymentButton item={pack} label="Record payment" offered={owedForPack(pack) > 0} />
        <RowGroup>
          <ClientLink clientId={clientId} />
        </RowGroup>
        <Card>
          <Detail label="Price" value={describePrice(pack)} />
          <Detail
            label="For"
            value={
              serviceIds?.map((each) => services[each]?.name ?? 'A deleted service').join(', ') ??
              'Any service'
            }
          />
          <Detail
            label={pack.opening ? 'Entered' : 'Sold'}
            value={formatDate(dateAt(Date.parse(pack.createdAt), timeZone))}
          />
        </Card>
      </Column>
      {isUsed && clientId && <VisitsUsed packId={id} clientId={clientId} />}
      {payments.length > 0 && (
        <Section title="Payments">
          <GrowingList
            items={payments}
            renderItem={(payment) => <PaymentRow key={payment.id} payment={payment} titledBy="method" />}
          />
        </Section>
      )}
      <PaymentButton refund item={pack} label="Refund" variant="plain" offered={pack.paidMinor > 0} />
      {!isUsed && payments.length === 0 && history === 'complete' && (
        <RemoveButton
          label="Delete pack"
          question={{ title: `Delete ${nameOfPack(pack)}?`, message: 'It has not been used or paid for.' }}
          remove={() => api('deletePack', { id })}
        />
      )}
    </StackScreen>
  );
}

export function PackScreen({ route }: ScreenProps<'Pack'>): ReactNode {
  const pack = useAppSelector((state) => state.records.packs[route.params.id]);
  return pack ? <PackDetail key={pack.id} pack={pack} /> : <MissingScreen noun="pack" />;
}

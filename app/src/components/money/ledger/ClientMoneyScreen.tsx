import { useNavigation } from '@react-navigation/native';
import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectPacksOfClient,
  selectPaymentsOfClient,
  selectUnsettledVisits,
} from '../../../redux/money/ledger/selectors';
import { useHistory } from '../../../redux/sync/history';
import type { ScreenProps } from '../../../types/navigation';
import { describeBalances } from '../../../utils/format/balances';
import { OnlineButton } from '../../editing/OnlineButton';
import { HistoryNotice } from '../../frame/HistoryNotice';
import { MissingScreen, StackScreen } from '../../frame/screens';
import { Section } from '../../ui/Card';
import { GrowingList } from '../../ui/GrowingList';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { PaymentRow } from '../payments/PaymentRow';
import { PackRow } from './PackRow';
import { VisitRow } from './VisitRow';

function UnsettledVisits({ client: { id, balances } }: { client: Client }): ReactNode {
  const history = useHistory('listUnsettledVisits', balances.length > 0 && { id });
  const visits = useAppSelector((state) => selectUnsettledVisits(state, id));
  if (visits.length === 0) return <HistoryNotice status={history} noun="visits" />;
  return (
    <Section title="Visits to settle">
      <GrowingList items={visits} renderItem={(visit) => <VisitRow key={visit.id} visit={visit} />} />
      <HistoryNotice status={history} noun="visits" />
    </Section>
  );
}

function Payments({ clientId }: { clientId: string }): ReactNode {
  const history = useHistory('listPayments', { clientId });
  const payments = useAppSelector((state) => selectPaymentsOfClient(state, clientId));
  return (
    <Section title="Payments">
      <GrowingList
        items={payments}
        renderItem={(payment) => <PaymentRow key={payment.id} payment={payment} />}
      />
      {payments.length === 0 && history === 'complete' && (
        <Text color="muted">None yet. Record one on a visit, or on a pack.</Text>
      )}
      <HistoryNotice status={history} noun="payments" />
    </Section>
  );
}

export function ClientMoneyScreen({ route }: ScreenProps<'ClientMoney'>): ReactNode {
  const navigation = useNavigation();
  const { id } = route.params;
  const client = useAppSelector((state) => state.records.clients[id]);
  const packs = useAppSelector((state) => selectPacksOfClient(state, id));
  if (!client) return <MissingScreen noun="client" />;
  return (
    <StackScreen title="Payments and packs">
      <Column gap="xxs">
        <Text color="muted">{client.fullName}</Text>
        <Text variant="display">{describeBalances(client.balances) || 'Nothing owed'}</Text>
      </Column>
      <UnsettledVisits client={client} />
      <Section title="Packs">
        <GrowingList items={packs} first={3} renderItem={(pack) => <PackRow key={pack.id} pack={pack} />} />
        <OnlineButton
          label="Sell a pack"
          icon="plus"
          variant="soft"
          onPress={() => navigation.navigate('NewPack', { clientId: id })}
        />
      </Section>
      <Payments clientId={id} />
      <OnlineButton
        label="Statement"
        icon="file-text"
        variant="soft"
        onPress={() => navigation.navigate('Statement', { id })}
      />
    </StackScreen>
  );
}

import type { StatementPeriod } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../../redux/hooks';
import { selectMailedStatements } from '../../../redux/messages/selectors';
import type { ScreenProps } from '../../../types/navigation';
import { describeBalances } from '../../../utils/format/balances';
import { MissingScreen, StackScreen } from '../../frame/screens';
import { describePeriod } from '../../messages/mailWords';
import { faultOfRange, RangeFields } from '../../timePickers/RangeFields';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { Section } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { DocumentActions } from './DocumentActions';
import { PERIODS, type PeriodName } from './statementPeriods';

const OTHER = 'Other dates';
const OPTIONS = [...(Object.keys(PERIODS) as PeriodName[]), OTHER].map((value) => ({ value, label: value }));

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { id } = route.params;
  const api = useApi();
  const { today } = usePracticeClock();
  const client = useAppSelector((state) => state.records.clients[id]);
  const mails = useAppSelector((state) => selectMailedStatements(state, id));
  const [chosen, setChosen] = useState<PeriodName | StatementPeriod>('Last 3 months');
  if (!client) return <MissingScreen noun="client" />;

  const isNamed = typeof chosen === 'string';
  const period = isNamed ? PERIODS[chosen](today) : chosen;
  const range = { from: period.from ?? period.to, to: period.to };
  return (
    <StackScreen title="Statement">
      <Column gap="xs">
        <Text variant="display">{client.fullName}</Text>
        <Text color="muted">{describeBalances(client.balances) || 'Nothing owed'}</Text>
      </Column>
      <Section title="Period">
        <Chips
          label="Period"
          options={OPTIONS}
          value={isNamed ? chosen : OTHER}
          onChange={(name) => setChosen(name === OTHER ? range : (name as PeriodName))}
        />
        {isNamed ? (
          <Text color="muted">{describePeriod(period)}</Text>
        ) : (
          <RangeFields range={range} onChange={setChosen} />
        )}
      </Section>
      {!faultOfRange(range) && (
        <DocumentActions
          key={`${period.from} ${period.to}`}
          fileName={`Statement ${period.to}`}
          fetchPage={() => api('getStatement', { id, from: period.from ?? undefined, to: period.to })}
          document={{ clientId: id, paymentId: null, period }}
          mails={mails}
        />
      )}
    </StackScreen>
  );
}

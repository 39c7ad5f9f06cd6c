import type { DayRange } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { StackScreen } from '../../frame/screens';
import { faultOfRange, RangeFields } from '../../timePickers/RangeFields';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';
import { CsvButton } from './CsvButton';

const FILES = [
  {
    route: 'exportClients',
    title: 'Clients',
    holds: 'Contact details, alerts and preferences.',
    dated: 'added or booked',
  },
  {
    route: 'exportAppointments',
    title: 'Appointments',
    holds: 'Each visit and seat in a class, with its status and price.',
    dated: 'that start',
  },
  { route: 'exportNotes', title: 'Notes', holds: 'Progress notes and their measures.', dated: 'written' },
  {
    route: 'exportPayments',
    title: 'Payments',
    holds: 'Each receipt, with its tip and tax. Refunds and voids too.',
    dated: 'made',
  },
] as const;

const SCOPES = [
  { value: 'all', label: 'Everything' },
  { value: 'dates', label: 'Between dates' },
] as const;

export function ExportScreen(): ReactNode {
  const { today } = usePracticeClock();
  const [scope, setScope] = useState<'all' | 'dates'>('all');
  const [range, setRange] = useState<DayRange>({ from: `${today.slice(0, 4)}-01-01`, to: today });
  const isDated = scope === 'dates';
  return (
    <StackScreen title="Export">
      <Column>
        <Text color="muted">
          CSV files open in Excel, Numbers and Google Sheets. They hold your clients’ details unprotected, so
          keep them somewhere safe.
        </Text>
        <Segments label="What to export" options={SCOPES} value={scope} onChange={setScope} />
        {isDated && <RangeFields range={range} onChange={setRange} />}
        {FILES.map(({ route, title, holds, dated }) => (
          <Card key={route}>
            <Column gap="xxs">
              <Text variant="strong" role="heading" aria-level={2}>
                {title}
              </Text>
              <Text variant="small" color="muted">
                {isDated ? `${holds} Only those ${dated} on these days.` : holds}
              </Text>
            </Column>
            <CsvButton
              route={route}
              query={isDated ? range : {}}
              label={`Download ${title.toLowerCase()}`}
              disabled={isDated && !!faultOfRange(range)}
            />
          </Card>
        ))}
      </Column>
    </StackScreen>
  );
}

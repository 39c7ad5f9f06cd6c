import { dateAt, type PreviewRow } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import { formatDuration, formatMoney } from '../../utils/format/amounts';
import { formatDate, formatTime } from '../../utils/format/dates';
import { StatusPill } from '../appointments/statusLook';
import { Pill } from '../ui/Badges';
import { RowGroup, Section } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function detailOf({ phone, email, birthDate, visit }: PreviewRow, timeZone: string): string {
  if (!visit) return [phone, email, birthDate && `Born ${formatDate(birthDate)}`].filter(Boolean).join('\n');
  const start = Date.parse(visit.startsAt);
  const terms = [
    visit.serviceName,
    formatDuration(visit.durationMin),
    formatMoney(visit.priceMinor, visit.currency),
  ];
  return `${formatDate(dateAt(start, timeZone))}, ${formatTime(start, timeZone)}\n${terms.join(' · ')}`;
}

export function PreviewRows({ rows }: { rows: PreviewRow[] }): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  if (rows.length === 0) return null;
  return (
    <Section title="The first rows">
      <RowGroup>
        {rows.map((row) => (
          <ListRow
            key={row.row}
            title={row.fullName ?? 'Deleted client'}
            detail={detailOf(row, timeZone)}
            extra={
              <>
                {!!row.note && (
                  <Text variant="small" color="muted" numberOfLines={2}>
                    {`Note: ${row.note}`}
                  </Text>
                )}
                <Row wrap gap="xs">
                  {row.outcome === 'added' && row.visit && <StatusPill status={row.visit.status} />}
                  {row.outcome === 'existing' && <Pill label="Already here" icon="check" tone="neutral" />}
                  {row.outcome === 'skipped' && <Pill label="Skipped" icon="slash" tone="warning" />}
                </Row>
              </>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

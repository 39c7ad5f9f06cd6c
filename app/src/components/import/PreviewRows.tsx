import type { PreviewRow } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import { formatDuration, formatMoney } from '../../utils/format/amounts';
import { formatDate } from '../../utils/format/dates';
import { StatusPill } from '../appointments/statusLook';
import { Pill } from '../ui/Badges';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { describeChange, describeStart } from './changeWords';

function detailOf({ phone, email, birthDate, address, visit }: PreviewRow, timeZone: string): string {
  if (!visit)
    return [phone, email, address, birthDate && `Born ${formatDate(birthDate)}`].filter(Boolean).join('\n');
  const terms = [
    visit.serviceName,
    formatDuration(visit.durationMin),
    formatMoney(visit.priceMinor, visit.currency),
  ];
  return `${describeStart(visit.startsAt, timeZone)}\n${terms.join(' · ')}`;
}

function Entry({ row }: { row: PreviewRow }): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  const { outcome, visit, changes } = row;
  // A change shows its own old and new value, and the rest of the row is not stored.
  const { alert, note } = outcome === 'added' ? row : { alert: null, note: null };
  return (
    <ListRow
      title={row.fullName ?? 'Deleted client'}
      detail={visit || changes.length === 0 ? detailOf(row, timeZone) : null}
      extra={
        <>
          {!!alert && <Text variant="small" color="danger">{`Alert: ${alert}`}</Text>}
          {!!note && <Text variant="small" color="muted" numberOfLines={2}>{`Note: ${note}`}</Text>}
          {changes.map((change) => (
            <Text key={change.field} variant="small" color={change.field === 'alert' ? 'danger' : 'text'}>
              {describeChange(change, { timeZone, currency: visit?.currency })}
            </Text>
          ))}
          <Row wrap gap="xs">
            {outcome === 'added' && visit && <StatusPill status={visit.status} />}
            {groupOf(row) === 'Other rows' && outcome === 'existing' && (
              <Pill label="Already here" icon="check" tone="neutral" />
            )}
            {outcome === 'skipped' && <Pill label="Skipped" icon="slash" tone="warning" />}
          </Row>
        </>
      }
    />
  );
}

function groupOf({ outcome, changes }: PreviewRow): string {
  if (changes.length > 0) return changes.some(({ applied }) => applied) ? 'To change' : 'Not applied';
  return outcome === 'added' ? 'The first to add' : 'Other rows';
}

/** In the server's order, which has the changes first. */
export function PreviewRows({ rows }: { rows: PreviewRow[] }): ReactNode {
  return Object.entries(groupBy(rows, groupOf)).map(([title, alike]) => (
    <Section key={title} title={title}>
      <GrowingList
        first={10}
        items={[...alike.entries()]}
        renderItem={([index, row]) => <Entry key={index} row={row} />}
      />
    </Section>
  ));
}

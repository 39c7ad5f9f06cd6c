import { ALL_STAFF, type DateOrder, type ImportPreview } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/format/amounts';
import { formatDayAndLongMonth } from '../../utils/format/dates';
import { RowGroup, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { Choices } from './useFileImport';

export const DATE_ORDERS: { value: DateOrder; label: string }[] = [
  { value: 'dmy', label: 'Day first' },
  { value: 'mdy', label: 'Month first' },
];

/** What a date such as 03/04/1990 means in one order. */
function readingOf(date: string, order: DateOrder): string | undefined {
  const [, first = '', second = ''] = /(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ]/.exec(date) ?? [];
  const [day, month] = (order === 'dmy' ? [first, second] : [second, first]).map((part) =>
    part.padStart(2, '0'),
  );
  return first ? formatDayAndLongMonth(`2000-${month}-${day}`) : undefined;
}

/** The one thing about a file that only its owner can say. */
export function Question({
  preview,
  onChoose,
}: {
  preview: ImportPreview;
  onChoose: (choices: Choices) => void;
}): ReactNode {
  const { question, staff, ambiguousDate } = preview;
  if (question?.field === 'staff')
    return (
      <Section title="Whose appointments?">
        <Text color="muted">This file names several staff members or calendars.</Text>
        <RowGroup>
          {staff.map(({ name, rows }) => (
            <ListRow
              key={name}
              title={name}
              detail={formatCount(rows, 'row')}
              onPress={() => onChoose({ staff: name })}
            />
          ))}
          <ListRow
            title="All of them"
            detail="Upcoming ones that overlap are skipped"
            onPress={() => onChoose({ staff: ALL_STAFF })}
          />
        </RowGroup>
      </Section>
    );
  if (question?.field === 'dateOrder' && ambiguousDate)
    return (
      <Section title="Day or month first?">
        <Text color="muted">{`What does “${ambiguousDate}” mean in this file?`}</Text>
        <RowGroup>
          {DATE_ORDERS.map(({ value, label }) => (
            <ListRow
              key={value}
              title={readingOf(ambiguousDate, value) ?? label}
              detail={label}
              onPress={() => onChoose({ dateOrder: value })}
            />
          ))}
        </RowGroup>
      </Section>
    );
  return <Notice tone="warning" icon="help-circle" message={question?.message} />;
}

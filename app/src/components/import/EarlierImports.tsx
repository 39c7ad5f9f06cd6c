import { dateAt, type Import } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { isUnderWay, selectImports } from '../../redux/import/selectors';
import { selectTimeZone } from '../../redux/practice/selectors';
import { formatDate, formatTime } from '../../utils/format/dates';
import { useLinkTo } from '../frame/useLinkTo';
import { ActionRow } from '../ui/ActionRow';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { ImportBar } from './ImportProgress';
import { titleOf } from './importWords';
import { UndoButton } from './UndoButton';

const STATE_NAMES: Partial<Record<Import['state'], string>> = {
  undoing: 'Being undone',
  undone: 'Undone',
  failed: 'Did not finish, and was undone',
};

export function describeWhen({ createdAt }: Import, timeZone: string): string {
  const at = Date.parse(createdAt);
  return `${formatDate(dateAt(at, timeZone))}, ${formatTime(at, timeZone)}`;
}

export function EarlierImports(): ReactNode {
  const linkTo = useLinkTo();
  const imports = useAppSelector(selectImports);
  const timeZone = useAppSelector(selectTimeZone);
  if (imports.length === 0) return null;
  return (
    <Section title="Earlier imports">
      <GrowingList
        items={imports}
        renderItem={(record) => (
          <ActionRow
            key={record.id}
            title={titleOf(record)}
            detail={[describeWhen(record, timeZone), STATE_NAMES[record.state]].filter(Boolean).join(' · ')}
            extra={isUnderWay(record) && <ImportBar record={record} />}
            beside={record.state === 'done' && <UndoButton record={record} short />}
            {...linkTo('ImportResult', { id: record.id })}
          />
        )}
      />
    </Section>
  );
}

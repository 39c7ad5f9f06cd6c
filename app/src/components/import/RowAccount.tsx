import type { Import, ImportKind, ImportPreview, ImportReport, RowRemark } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import type { PropsWithChildren, ReactNode } from 'react';
import { formatCount } from '../../utils/format/amounts';
import { Card, Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { describeExtras } from './importWords';

export type Remarks = Pick<ImportReport, 'skipped' | 'warnings'>;

function RemarkList({
  title,
  remarks,
  count,
}: {
  title: string;
  remarks: RowRemark[];
  count: number;
}): ReactNode {
  if (remarks.length === 0) return null;
  // The rarest reasons first, so that one clash is not lost under a colleague's thousand rows.
  const ordered = Object.values(groupBy(remarks, 'reason'))
    .sort((a, b) => a.length - b.length)
    .flat();
  return (
    <Section title={title}>
      <GrowingList
        items={[...ordered.entries()]}
        renderItem={([index, { row, reason, about }]) => (
          <ListRow key={index} title={[`Row ${row}`, about].filter(Boolean).join(': ')} detail={reason} />
        )}
      />
      {count > remarks.length && (
        <Text variant="small" color="muted">
          {`${formatCount(count - remarks.length, 'more row')} cannot be listed.`}
        </Text>
      )}
    </Section>
  );
}

interface Props {
  kind: ImportKind;
  counts: Import | ImportPreview;
  remarks?: Remarks;
  isPreview?: boolean;
}

/** What becomes of every row of a file. The children stand between the totals and the single rows. */
export function RowAccount({
  kind,
  counts,
  remarks,
  isPreview,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { added, existing, changed, skippedCount, warningCount } = counts;
  const totals: [number, string][] = [
    [added, isPreview ? 'to add' : 'added'],
    [existing - changed, 'already here'],
    [skippedCount, isPreview ? 'to skip' : 'skipped'],
  ];
  if (changed > 0) totals.splice(1, 0, [changed, isPreview ? 'to change' : 'changed']);
  const extras = describeExtras(kind, counts);
  return (
    <>
      <Card>
        <Row wrap>
          {totals.map(([count, label]) => (
            <Column key={label} gap="xxs" accessible style={{ flexGrow: 1 }}>
              <Text variant="display" color={count > 0 ? 'text' : 'muted'} centered>
                {count}
              </Text>
              <Text variant="small" color="muted" centered>
                {label}
              </Text>
            </Column>
          ))}
        </Row>
        {!!extras && (
          <Text variant="small" color="muted" centered>
            {extras}
          </Text>
        )}
      </Card>
      {children}
      <RemarkList title="Skipped" remarks={remarks?.skipped ?? []} count={skippedCount} />
      <RemarkList title="Worth a look" remarks={remarks?.warnings ?? []} count={warningCount} />
    </>
  );
}

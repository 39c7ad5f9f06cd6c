import type { DayRange } from '@wellness/core';
import type { ReactElement, ReactNode } from 'react';
import type { HistoryStatus } from '../../../redux/sync/history';
import { formatDayRange } from '../../../utils/format/ranges';
import { HistoryNotice } from '../../frame/HistoryNotice';
import { StackScreen } from '../../frame/screens';
import { EmptyState } from '../../ui/EmptyState';
import { LongList } from '../../ui/LongList';
import { Text } from '../../ui/Text';

interface Props<Row> {
  title: string;
  range: DayRange;
  noun: string;
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** What the rows add up to. It is held back until they are all there. */
  total: string;
  history: HistoryStatus;
  download: ReactNode;
}

/** The rows behind a figure of the Money screen. */
export function RowsScreen<Row extends { id: string }>(props: Props<Row>): ReactNode {
  const { title, range, noun, rows, renderRow, total, history, download } = props;
  const isComplete = history === 'complete';
  return (
    <StackScreen
      title={title}
      subtitle={formatDayRange(range)}
      ownScroll
      toolbar={
        isComplete ? (
          rows.length > 0 && <Text variant="strong">{total}</Text>
        ) : (
          <HistoryNotice status={history} noun={noun} />
        )
      }
      footer={rows.length > 0 && download}
    >
      {(isComplete || rows.length > 0) && (
        <LongList
          items={rows}
          keyOf={({ id }) => id}
          renderItem={renderRow}
          empty={<EmptyState icon="inbox" title="Nothing to list" message="Go back to choose other days." />}
        />
      )}
    </StackScreen>
  );
}

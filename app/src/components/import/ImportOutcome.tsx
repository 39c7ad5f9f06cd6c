import type { Import } from '@wellness/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppDispatch, useOffline } from '../../redux/hooks';
import { fetchImport } from '../../redux/import/calls';
import { isUnderWay } from '../../redux/import/selectors';
import { Notice } from '../ui/Notice';
import { ImportProgress } from './ImportProgress';
import { ImportReminders } from './ImportReminders';
import { describeUndoing } from './importWords';
import { RowAccount, type Remarks } from './RowAccount';
import { UndoButton } from './UndoButton';

interface Props {
  record: Import;
  /** From the upload's own reply, which alone has the rows' names. Without it they are fetched. */
  remarks?: Remarks;
  awaitsReply?: boolean;
}

export function ImportOutcome({ record, remarks, awaitsReply }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [fetched, setFetched] = useState<{ data?: Remarks; error?: object }>({});
  const { id, kind, state, skippedCount, warningCount } = record;
  const lacksRemarks =
    state === 'done' && skippedCount + warningCount > 0 && !remarks && !fetched.data && !awaitsReply;
  useEffect(() => {
    if (lacksRemarks) void dispatch(fetchImport(id)).then(setFetched);
  }, [dispatch, id, lacksRemarks, offline]);

  if (isUnderWay(record)) return <ImportProgress record={record} />;
  if (state !== 'done')
    return (
      <>
        <Notice tone="info" icon="rotate-ccw" message={describeUndoing(record)} />
        <ImportReminders record={record} />
        <UndoButton record={record} />
      </>
    );
  return (
    <>
      <RowAccount kind={kind} counts={record} remarks={remarks ?? fetched.data}>
        <ImportReminders record={record} />
      </RowAccount>
      <Notice
        tone="warning"
        message={lacksRemarks && fetched.error && 'The single rows are listed once there is a connection.'}
      />
      <UndoButton record={record} />
    </>
  );
}

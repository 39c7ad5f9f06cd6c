import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectImport } from '../../redux/import/selectors';
import { selectTimeZone } from '../../redux/practice/selectors';
import type { ScreenProps } from '../../types/navigation';
import { MissingScreen, StackScreen } from '../frame/screens';
import { describeWhen } from './EarlierImports';
import { ImportOutcome } from './ImportOutcome';

export function ImportResultScreen({ route }: ScreenProps<'ImportResult'>): ReactNode {
  const record = useAppSelector((state) => selectImport(state, route.params.id));
  const timeZone = useAppSelector(selectTimeZone);
  if (!record) return <MissingScreen noun="import" />;
  return (
    <StackScreen title={`Imported ${record.kind}`} subtitle={describeWhen(record, timeZone)}>
      <ImportOutcome record={record} />
    </StackScreen>
  );
}

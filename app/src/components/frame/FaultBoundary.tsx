import { NavigationContext } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { countUnsentNotes } from '../../redux/notes/selectors';
import { endSession } from '../../redux/signIn/thunks';
import { snapshotRequested } from '../../redux/sync/records';
import { formatCount } from '../../utils/format/amounts';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { OfflineBanner } from './OfflineBanner';

function FaultScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const dispatch = useAppDispatch();
  // Absent when the fault is in the navigation itself.
  const navigation = use(NavigationContext);
  const unsent = useAppSelector(countUnsentNotes);
  const notes =
    unsent > 0
      ? ` Your ${formatCount(unsent, 'unsent note')} stay${unsent > 1 ? '' : 's'} on this device.`
      : '';
  const retry = (): void => {
    dispatch(snapshotRequested());
    resetErrorBoundary();
  };
  return (
    <Screen banner={<OfflineBanner />} onBack={navigation?.canGoBack() ? navigation.goBack : undefined}>
      <EmptyState
        icon="alert-triangle"
        title="This screen could not be shown"
        message={`Trying again fetches your practice anew. If that does not help, update the app.${notes}`}
      >
        <Button label="Try again" onPress={retry} />
        {!navigation && (
          <Button
            label="Sign out"
            variant="plain"
            onPress={() => void dispatch(endSession()).then(resetErrorBoundary)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Keeps a fault in drawing to the screen that has it. The store lives above, so notes are still sent. */
export function FaultBoundary({ children }: PropsWithChildren): ReactNode {
  // The fault may lie in a record, so the screen is tried again once a snapshot has replaced them.
  const awaitsSnapshot = useAppSelector((state) => state.records.cursor === null);
  return (
    <ErrorBoundary FallbackComponent={FaultScreen} resetKeys={[awaitsSnapshot]}>
      {children}
    </ErrorBoundary>
  );
}

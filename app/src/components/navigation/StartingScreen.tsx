import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { endSession, restoreSession } from '../../redux/signIn/thunks';
import { syncRequested } from '../../redux/sync/connection';
import { Button } from '../ui/Button';
import { EmptyState, Loading } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const TROUBLE = {
  locked: {
    icon: 'lock',
    title: 'Your sign-in could not be read',
    message: 'Unlock the device and try again.',
  },
  offline: {
    icon: 'wifi-off',
    title: 'No connection',
    message: 'Your practice opens as soon as the server can be reached.',
  },
} as const;

/** Shown until the app knows who is signed in and has their practice. */
export function StartingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const locked = useAppSelector((state) => state.session.status === 'unreadable');
  const offline = useAppSelector((state) => state.connection.offline);
  return (
    <Screen>
      {locked || offline ? (
        <EmptyState {...TROUBLE[locked ? 'locked' : 'offline']}>
          <Button
            label="Try again"
            onPress={() => (locked ? dispatch(restoreSession()) : dispatch(syncRequested()))}
          />
          <Button label="Sign out" variant="plain" onPress={() => dispatch(endSession())} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

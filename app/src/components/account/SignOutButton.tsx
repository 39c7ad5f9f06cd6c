import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useOffline } from '../../redux/hooks';
import { countUnsentNotes } from '../../redux/notes/selectors';
import { signOut } from '../../redux/signIn/thunks';
import { formatCount } from '../../utils/format/amounts';
import { ActionButton } from '../editing/ActionButton';

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(countUnsentNotes);
  const offline = useOffline();
  const warnings = [
    unsent > 0 && 'Signing out erases unsent and half-written notes from this device.',
    offline &&
      'You are offline. Your schedule leaves this device, and you cannot sign in again until you have a connection.',
  ].filter(Boolean);
  const question = {
    title: unsent > 0 ? `${formatCount(unsent, 'note')} not sent yet` : 'Sign out while offline?',
    message: warnings.join(' '),
    yes: unsent > 0 ? 'Sign out and erase' : 'Sign out anyway',
    no: 'Stay signed in',
    destructive: true,
  };
  return (
    <ActionButton
      label="Sign out"
      icon="log-out"
      variant="soft"
      worksOffline
      question={warnings.length > 0 ? question : undefined}
      action={() => dispatch(signOut())}
    />
  );
}

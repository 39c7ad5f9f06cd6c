import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { countUnsentNotes } from '../../redux/notes/selectors';
import { signOut } from '../../redux/session/thunks';
import { formatCount } from '../../utils/format/amounts';
import { ActionButton } from '../forms/ActionButton';

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(countUnsentNotes);
  const question = {
    title: `${formatCount(unsent, 'note')} not sent yet`,
    message: 'Signing out erases unsent and half-written notes from this device.',
    yes: 'Sign out and erase',
    no: 'Stay signed in',
    destructive: true,
  };
  return (
    <ActionButton
      label="Sign out"
      icon="log-out"
      variant="soft"
      worksOffline
      question={unsent > 0 ? question : undefined}
      action={() => dispatch(signOut())}
    />
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { Client } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectHasAny } from '../../redux/clients/holdings';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUntold } from '../../redux/messages/untold';
import { countUnsentNotes } from '../../redux/notes/selectors';
import { deleteClient } from '../../redux/notes/thunks';
import { formatCount } from '../../utils/format/amounts';
import { describeBalances } from '../../utils/format/balances';
import { ActionButton } from '../editing/ActionButton';
import { OnlineButton } from '../editing/OnlineButton';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ArchiveButton } from './ArchiveButton';

function WhatIsErased({ client: { id, noteCount, balances } }: { client: Client }): ReactNode {
  const notes = noteCount + useAppSelector((state) => countUnsentNotes(state, id));
  const hasForms = useAppSelector((state) => selectHasAny(state, 'formResponses', id));
  const hasPacks = useAppSelector((state) => selectHasAny(state, 'packs', id));
  const hasPayments = useAppSelector((state) => selectHasAny(state, 'payments', id));
  const untold = useAppSelector((state) => selectUntold(state).find(({ clientId }) => clientId === id));
  const lines = [
    `This erases their details and ${formatCount(notes, 'note')}, and cannot be undone.`,
    hasForms && 'Their forms and signed consents are erased too.',
    hasPacks && 'They lose their packs, with any visits left.',
    'Their past appointments stay, as “Deleted client”, without your notes on them, their own notes or reasons for cancelling.',
    hasPayments && 'Their payments stay in your income, without the name.',
    'Their links stop working.',
  ];
  return (
    <>
      <Text color="muted">{lines.filter(Boolean).join(' ')}</Text>
      <Notice
        tone="warning"
        message={balances.length > 0 && `${describeBalances(balances)}. This is forgotten with them.`}
      />
      <Notice
        tone="warning"
        message={
          !!untold && 'They have not been told of a change to a visit. Tell them first, from Needs you.'
        }
      />
    </>
  );
}

/** Says all that goes, and offers archiving instead. */
export function DeleteClientButton({ client }: { client: Client }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { leave } = useLeaveGuard();
  const [open, setOpen] = useState(false);
  const remove = async (): Promise<void> => {
    await dispatch(deleteClient(client.id));
    leave(() => navigation.dispatch(StackActions.popToTop()));
  };
  const afterArchiving = (): void => {
    setOpen(false);
    navigation.goBack();
  };
  return (
    <>
      <OnlineButton label="Delete client" icon="trash-2" variant="danger" onPress={() => setOpen(true)} />
      <Sheet title={`Delete ${client.fullName}?`} open={open} onClose={() => setOpen(false)}>
        <WhatIsErased client={client} />
        {!client.archived && <Text>Archiving takes them out of your lists, and erases nothing.</Text>}
        <Column gap="sm">
          {!client.archived && (
            <ArchiveButton client={client} label="Archive instead" onDone={afterArchiving} />
          )}
          <ActionButton label="Delete" icon="trash-2" variant="danger" action={remove} />
        </Column>
      </Sheet>
    </>
  );
}

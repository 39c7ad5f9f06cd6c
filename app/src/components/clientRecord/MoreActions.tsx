import { useNavigation } from '@react-navigation/native';
import type { Client } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { countUnsentNotes } from '../../redux/notes/selectors';
import { ArchiveButton } from '../clients/ArchiveButton';
import { OnlineButton } from '../editing/OnlineButton';
import { PrintButton, SharePdfButton } from '../editing/PrintButton';
import { IconButton } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function UnsentNotice({ clientId }: { clientId: string }): ReactNode {
  const hasUnsent = useAppSelector((state) => countUnsentNotes(state, clientId) > 0);
  return (
    <Notice
      tone="warning"
      message={hasUnsent && 'Notes that are unfinished or still pending are left out.'}
    />
  );
}

/** What is seldom done with a client, kept off their screen. */
export function MoreActions({ client }: { client: Client }): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const { id, fullName, archived } = client;
  const close = (): void => setOpen(false);
  const fetchPage = (): Promise<string> => api('getClientRecord', { id });
  const merge = (): void => {
    close();
    navigation.navigate('MergeClient', { id });
  };
  return (
    <>
      <IconButton label="Print, merge or archive" icon="more-horizontal" onPress={() => setOpen(true)} />
      <Sheet title={fullName} open={open} onClose={close}>
        <Column gap="sm">
          <PrintButton label="Print record" fetchPage={fetchPage} />
          <SharePdfButton label="Share record as PDF" name={`Record of ${fullName}`} fetchPage={fetchPage} />
          <Text variant="small" color="muted">
            It holds their details, visits and forms, and all your notes: also those on appointments, and the
            earlier text of each correction.
          </Text>
          <UnsentNotice clientId={id} />
        </Column>
        <Column gap="sm">
          <OnlineButton label="Merge with another client" icon="git-merge" variant="soft" onPress={merge} />
          <ArchiveButton client={client} label={archived ? 'Bring back' : 'Archive'} onDone={close} />
        </Column>
      </Sheet>
    </>
  );
}

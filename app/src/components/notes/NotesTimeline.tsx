import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { HistoryNotice } from '../frame/HistoryNotice';
import { Section } from '../ui/Card';
import { NoteComposer } from './NoteComposer';
import { NoteList, useNotesOf } from './NoteList';
import { useOlderNotes } from './useOlderNotes';

export function NotesTimeline({ client }: { client: Client }): ReactNode {
  const notes = useNotesOf(client.id);
  const history = useOlderNotes(client);
  return (
    <Section title="Progress notes">
      <NoteComposer clientId={client.id} />
      <NoteList notes={notes} />
      <HistoryNotice status={history} noun="notes" />
    </Section>
  );
}

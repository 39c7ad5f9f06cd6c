import type { Client } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectNotesOf } from '../../redux/notes/selectors';
import { HistoryNotice } from '../frame/HistoryNotice';
import { IconButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { MeasureCharts } from './MeasureCharts';
import { NoteComposer } from './NoteComposer';
import { NoteList } from './NoteList';
import { NoteSearch } from './NoteSearch';
import { useOlderNotes } from './useOlderNotes';
import { VisitDrafts } from './VisitDrafts';

export function NotesTimeline({ client }: { client: Client }): ReactNode {
  const notes = useAppSelector((state) => selectNotesOf(state, client.id));
  const history = useOlderNotes(client.id);
  const [searching, setSearching] = useState(false);
  const canSearch = searching || Math.max(notes.length, client.noteCount) > 1;
  return (
    <>
      <Section
        title="Progress notes"
        action={
          canSearch && (
            <IconButton
              label={searching ? 'Close search' : 'Search notes'}
              icon={searching ? 'x' : 'search'}
              onPress={() => setSearching(!searching)}
            />
          )
        }
      >
        {searching ? (
          <NoteSearch notes={notes} complete={history === 'complete'} />
        ) : (
          <>
            <NoteComposer clientId={client.id} />
            <VisitDrafts clientId={client.id} />
            <NoteList notes={notes} first={3} />
          </>
        )}
        <HistoryNotice status={history} noun="notes" />
      </Section>
      <MeasureCharts clientId={client.id} history={history} />
    </>
  );
}

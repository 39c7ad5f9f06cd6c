import { useState, type ReactNode } from 'react';
import type { AnyNote } from '../../types/notes';
import { formatCount } from '../../utils/format/amounts';
import { searchNotes } from '../../utils/notes/searchNotes';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';
import { SearchedContext } from './NoteBody';
import { NoteList } from './NoteList';

export function NoteSearch({ notes, complete }: { notes: AnyNote[]; complete: boolean }): ReactNode {
  const [query, setQuery] = useState('');
  const found = searchNotes(notes, query);
  const searched = `${formatCount(notes.length, 'note')}${complete ? '' : ' on this device'}`;
  return (
    <>
      <SearchBox label="Words in a note" value={query} onChangeText={setQuery} />
      {query.trim() !== '' && (
        <Text variant="small" color="muted" role="status" aria-live="polite">
          Found in {found.length || 'none'} of {searched}
        </Text>
      )}
      <SearchedContext value={query}>
        <NoteList notes={found} />
      </SearchedContext>
    </>
  );
}

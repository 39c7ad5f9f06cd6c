import { isOpen, orderOfNote, syncWindowStart, type Appointment, type Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectLastNote, selectNotesOf } from '../../redux/notes/selectors';
import { HistoryNotice } from '../frame/HistoryNotice';
import { Section } from '../ui/Card';
import { useNow } from '../ui/useNow';
import { NoteComposer } from './NoteComposer';
import { NoteList } from './NoteList';
import { useOlderNotes } from './useOlderNotes';

/** A visit's own notes. One that is still to come also shows the client's latest other note, to prepare with. */
export function VisitNotes({ client, appointment }: { client: Client; appointment: Appointment }): ReactNode {
  const now = useNow();
  const notes = useAppSelector((state) => selectNotesOf(state, client.id));
  const own = notes.filter(({ appointmentId }) => appointmentId === appointment.id);
  const latest = useAppSelector((state) => selectLastNote(state, client.id, appointment.id));
  const isOwnNewer = !!latest && own.some((note) => orderOfNote(note) > orderOfNote(latest));
  const isToCome = isOpen(appointment.status);
  const isOld = Date.parse(appointment.startsAt) < syncWindowStart(now);
  // The one old note that a device keeps of a client may be this visit's own.
  const history = useOlderNotes(client.id, isOld || (isToCome && !latest));
  return (
    <>
      {latest && isToCome && (
        <Section title={isOwnNewer ? 'Previous progress note' : 'Latest progress note'}>
          <NoteList notes={[latest]} />
        </Section>
      )}
      <Section title="Notes from this visit">
        <NoteList notes={own} />
        <NoteComposer clientId={client.id} appointmentId={appointment.id} />
        <HistoryNotice status={history} noun="notes" />
      </Section>
    </>
  );
}

import { isMergeNote, isOpen, syncWindowStart, type Appointment, type Client } from '@wellness/core';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectNotesOf } from '../../redux/notes/selectors';
import { HistoryNotice } from '../frame/HistoryNotice';
import { Section } from '../ui/Card';
import { useNow } from '../ui/useNow';
import { NoteComposer } from './NoteComposer';
import { NoteList } from './NoteList';
import { useOlderNotes } from './useOlderNotes';

/** A visit's own notes. One that is still to come also shows the client's latest other note, to prepare with. */
export function VisitNotes({ client, appointment }: { client: Client; appointment: Appointment }): ReactNode {
  const now = useNow();
  const [own, others] = partition(
    useAppSelector((state) => selectNotesOf(state, client.id)),
    ({ appointmentId }) => appointmentId === appointment.id,
  );
  const latest = others.find((note) => !isMergeNote(note));
  // A merge's note may be the only one that the device keeps.
  const lacksLatest = others.length > 0 && !latest && isOpen(appointment.status);
  const isOld = Date.parse(appointment.startsAt) < syncWindowStart(now);
  const history = useOlderNotes(client.id, isOld || lacksLatest);
  return (
    <>
      {latest && isOpen(appointment.status) && (
        <Section title="Latest progress note">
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

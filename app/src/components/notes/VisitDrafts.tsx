import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectDrafts } from '../../redux/notes/selectors';
import { NoteComposer } from './NoteComposer';
import { useDayOf } from './useDayOf';

/** What was begun on a client's visits, which may have been finished, cancelled or removed since. */
export function VisitDrafts({ clientId }: { clientId: string }): ReactNode {
  const dayOf = useDayOf();
  return useAppSelector(selectDrafts)
    .filter((draft) => draft.clientId === clientId && draft.appointmentId)
    .map(({ appointmentId, visitAt }) => (
      <NoteComposer
        key={appointmentId}
        label={visitAt ? `Unfinished note (visit: ${dayOf(visitAt)})` : 'Unfinished note'}
        clientId={clientId}
        appointmentId={appointmentId}
      />
    ));
}

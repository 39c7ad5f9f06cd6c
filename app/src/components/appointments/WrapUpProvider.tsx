import union from 'lodash/union';
import without from 'lodash/without';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../redux/hooks';
import { WrapUpSheet } from './WrapUpSheet';

const StartContext = createContext<((appointmentId: string) => void) | undefined>(undefined);

export function useStartWrapUp(): (appointmentId: string) => void {
  const start = use(StartContext);
  if (!start) throw new Error('No WrapUpProvider');
  return start;
}

/** Holds the sheets above their buttons, which go once a visit is completed, while other parts can still fail. */
export function WrapUpProvider({ children }: PropsWithChildren): ReactNode {
  // A sheet that is closed unfinished keeps what was chosen in it.
  const [begunIds, setBegunIds] = useState<string[]>([]);
  // Only the first shows, so that one visit's late failure does not cover the next one's sheet.
  const [openIds, setOpenIds] = useState<string[]>([]);
  const begun = useAppSelector(
    // A draft of the visit's note is read after the cache.
    ({ records }) => (records.isPartial ? [] : begunIds.flatMap((id) => records.appointments[id] ?? [])),
    shallowEqual,
  );
  const setOpen = (id: string, open: boolean): void =>
    setOpenIds((ids) => (open ? union(ids, [id]) : without(ids, id)));
  const start = (id: string): void => {
    setBegunIds((ids) => union(ids, [id]));
    setOpen(id, true);
  };
  const finish = (id: string): void => {
    setBegunIds((ids) => without(ids, id));
    setOpen(id, false);
  };
  const shownId = openIds.find((id) => begun.some((visit) => visit.id === id));
  return (
    <StartContext value={start}>
      {children}
      {begun.map((visit) => (
        <WrapUpSheet
          // What was chosen for one client must not be written for another.
          key={`${visit.id} ${visit.clientId}`}
          visit={visit}
          open={openIds.includes(visit.id)}
          waiting={visit.id !== shownId}
          setOpen={(open) => setOpen(visit.id, open)}
          onFinished={() => finish(visit.id)}
        />
      ))}
    </StartContext>
  );
}

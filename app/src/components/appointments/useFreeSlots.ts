import { freeSlots, type LocalDate, type VisitLength } from '@wellness/core';
import { selectHeldTimes } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkingHours } from '../../redux/practice/selectors';
import { useNow } from '../ui/useNow';

export type FindSlots = (date: LocalDate, days: number) => number[];

/** Runs the server's own slot engine on the synced records, so that offers need no request and follow other devices. */
export function useFreeSlots(service: VisitLength): FindSlots {
  const hours = useAppSelector(selectWorkingHours);
  const held = useAppSelector(selectHeldTimes);
  // The current minute has already begun.
  const notBefore = useNow() + 1;
  const ahead = held.filter(({ end }) => end > notBefore);
  return (date, days) => freeSlots({ ...hours, date, days, service, held: ahead, notBefore });
}

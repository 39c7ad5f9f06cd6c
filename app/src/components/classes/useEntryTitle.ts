import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';

/** A visit goes by its client's name, and a class by its own. */
export function useEntryTitle(entry: DayEntry): string {
  return useAppSelector((state) =>
    isClassEntry(entry) ? entry.serviceName : selectClientName(state, entry.clientId),
  );
}

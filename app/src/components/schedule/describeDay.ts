import { countedVisits } from '../../redux/appointments/selectors';
import { countEntries, type DayEntry } from '../../utils/schedule/classEntries';

export function describeDay(entries: readonly DayEntry[] | undefined): string | undefined {
  return countEntries(countedVisits(entries)) || undefined;
}

import { selectCaptionOf } from '../../redux/classes/captions';
import { useAppSelector } from '../../redux/hooks';
import type { DayEntry } from '../../utils/schedule/classEntries';

export function useEntryTitle(entry: DayEntry): string {
  return useAppSelector((state) => selectCaptionOf(state)(entry).title);
}

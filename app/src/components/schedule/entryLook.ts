import { isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { RESERVED_LOOK, STATUS_LOOK, type Look } from '../appointments/statusLook';
import { lookOfClass } from '../classes/classLook';

export function lookOfEntry(entry: DayEntry): Look {
  if (isClassEntry(entry)) return lookOfClass(entry);
  return entry.movingTo ? RESERVED_LOOK : STATUS_LOOK[entry.status];
}

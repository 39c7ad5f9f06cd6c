import mapValues from 'lodash/mapValues';
import { isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { RESERVED_LOOK, STATUS_LOOK, type Look } from '../appointments/statusLook';
import { lookOfClass } from '../classes/classLook';
import { themedStyles, tones } from '../ui/theme';

/** An entry's ground and left edge, for each tone of status. */
export const useEntryGrounds = themedStyles((colors) =>
  mapValues(tones, ({ ink, wash }) => ({
    backgroundColor: colors[wash],
    borderLeftWidth: 2,
    borderLeftColor: colors[ink],
  })),
);

export function lookOfEntry(entry: DayEntry): Look {
  if (isClassEntry(entry)) return lookOfClass(entry);
  return entry.movingTo ? RESERVED_LOOK : STATUS_LOOK[entry.status];
}

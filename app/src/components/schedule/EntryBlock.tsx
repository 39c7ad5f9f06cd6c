import { isOpen } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatTimeRange } from '../../utils/format/dates';
import { describeSeats, isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import type { Block } from '../../utils/schedule/dayLayout';
import { RESERVED_LOOK, STATUS_LOOK, type Look } from '../appointments/statusLook';
import { lookOfClass } from '../classes/classLook';
import { useEntryTitle } from '../classes/useEntryTitle';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, tones, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { placeOnTimeline, POINTS_PER_MINUTE } from './timelineScale';

const TWO_LINE_HEIGHT = 44;
const HALF_CLEAR = '80';

interface Props {
  block: Block;
  origin: number;
  timeZone: string;
  /** In a week's column there is room only for a first name. */
  narrow: boolean;
  onPress: (entry: DayEntry) => void;
}

function describe(entry: DayEntry): { status: Look; about: string } {
  if (isClassEntry(entry)) return { status: lookOfClass(entry), about: describeSeats(entry) };
  if (entry.movingTo) return { status: RESERVED_LOOK, about: 'Reserved until you answer' };
  return {
    status: STATUS_LOOK[entry.status],
    about: entry.movedFrom ? 'Asks to move here' : entry.serviceName,
  };
}

/** A week draws about fifty of these, so it is one view, and its buffer is its shadow. */
export function EntryBlock({ block, origin, timeZone, narrow, onPress }: Props): ReactNode {
  const { entry, lane, lanes } = block;
  const colors = useColors();
  const title = useEntryTitle(entry);
  const { status, about } = describe(entry);
  const reserved = status === RESERVED_LOOK;
  const { ink, wash } = tones[status.tone];
  const { top, height } = placeOnTimeline(block, origin);
  const detail = `${formatTimeRange(entry, timeZone)} · ${about}`;
  // A short visit's block already covers the start of its buffer.
  const covered = Math.max(0, block.end - block.start - entry.durationMin);
  const buffer = isOpen(entry.status) ? (entry.bufferMin - covered) * POINTS_PER_MINUTE : 0;
  const placed = {
    top,
    height: height - 1,
    left: `${(100 * lane) / lanes}%`,
    right: `${100 - (100 * (lane + 1)) / lanes}%`,
    backgroundColor: colors[reserved ? 'surface' : wash],
    borderColor: colors[ink],
    boxShadow: buffer > 0 ? `0 ${buffer + 3}px 0 -3px ${colors[wash]}${HALF_CLEAR}` : undefined,
  } as const;
  return (
    <Touchable
      aria-label={narrow ? `${title}, ${detail}, ${status.label}` : undefined}
      onPress={() => onPress(entry)}
      style={[styles.block, narrow ? styles.narrow : styles.wide, reserved && styles.reserved, placed]}
    >
      {narrow ? (
        <>
          <Text
            variant="caption"
            numberOfLines={1}
            ellipsizeMode="clip"
            allowFontScaling={false}
            style={styles.firstName}
          >
            {title.split(' ')[0]}
          </Text>
          {isClassEntry(entry) && (
            <Text
              variant="caption"
              color={ink}
              numberOfLines={1}
              ellipsizeMode="clip"
              allowFontScaling={false}
              style={styles.firstName}
            >
              {entry.seats.length}/{entry.capacity}
            </Text>
          )}
          <Icon name={status.icon} color={ink} size={12} />
        </>
      ) : (
        <>
          <Icon name={status.icon} color={ink} size={13} label={status.label} />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
            {title}
          </Text>
          <Text
            variant="small"
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={height < TWO_LINE_HEIGHT ? styles.beside : styles.beneath}
          >
            {detail}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    marginHorizontal: 1,
    padding: space.xxs,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  narrow: { borderLeftWidth: 2 },
  wide: {
    borderLeftWidth: 3,
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    columnGap: space.xs,
  },
  reserved: { borderWidth: 1, borderLeftWidth: 1, borderStyle: 'dashed' },
  firstName: { flexShrink: 0 },
  name: { maxWidth: '80%' },
  beside: { flex: 1 },
  beneath: { width: '100%' },
});

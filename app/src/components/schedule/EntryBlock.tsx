import { isOpen } from '@wellness/core';
import type { ReactNode } from 'react';
import type { Caption } from '../../redux/classes/captions';
import { formatTimeRange } from '../../utils/format/dates';
import { describeSeats, isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import type { Block } from '../../utils/schedule/dayLayout';
import { RESERVED_LOOK, STATUS_LOOK } from '../appointments/statusLook';
import type { Link } from '../frame/useLinkTo';
import { useServiceEdges } from '../services/ServiceMark';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, themedStyles, tones, typeScale, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { lookOfEntry, useEntryGrounds } from './entryLook';
import { placeOnTimeline, POINTS_PER_MINUTE } from './timelineScale';

const TWO_LINE_HEIGHT = 44;
const HALF_CLEAR = '80';

/** A day has the whole width. A week's column holds a whole name in a wide window, and a first name on a phone. */
export type Room = 'day' | 'wholeName' | 'firstName';

interface Props extends Link {
  block: Block;
  caption: Caption;
  origin: number;
  timeZone: string;
  room: Room;
}

function describe(entry: DayEntry): string {
  if (isClassEntry(entry)) return describeSeats(entry);
  if (entry.movingTo) return 'Reserved until you answer';
  return entry.movedFrom ? 'Asks to move here' : entry.serviceName;
}

/** A week draws about fifty of these, so the buffer is a shadow and the service's mark a border. */
export function EntryBlock({ block, caption, origin, timeZone, room, href, onPress }: Props): ReactNode {
  const { entry, lane, lanes } = block;
  const { title, place } = caption;
  const colors = useColors();
  const styles = useStyles();
  const edge = useServiceEdges()[caption.color ?? ''];
  const status = lookOfEntry(entry);
  const ground = useEntryGrounds()[status.tone];
  const { ink, wash } = tones[status.tone];
  const { top, height } = placeOnTimeline(block, origin);
  const time = formatTimeRange(entry, timeZone);
  const details = [time, describe(entry), place].filter(Boolean);
  const detail = details.join(' · ');
  // A short visit's block already covers the start of its buffer.
  const covered = Math.max(0, block.end - block.start - entry.durationMin);
  const buffer = isOpen(entry.status) ? (entry.bufferMin - covered) * POINTS_PER_MINUTE : 0;
  const placed = {
    top,
    height: height - 1,
    ...(buffer > 0 && { boxShadow: `0 ${buffer + 3}px 0 -3px ${colors[wash]}${HALF_CLEAR}` }),
    ...(lanes > 1 &&
      ({ left: `${(100 * lane) / lanes}%`, right: `${100 - (100 * (lane + 1)) / lanes}%` } as const)),
  };
  const lines = Math.floor((height - 2 * space.xxs) / typeScale.caption.lineHeight);
  // In a week, only what is not simply confirmed has an icon.
  const icon = status !== STATUS_LOOK.confirmed && <Icon name={status.icon} color={ink} size={12} />;
  return (
    <Touchable
      aria-label={room === 'day' ? undefined : `${title}, ${detail}, ${status.label}`}
      purpose={entry.id}
      href={href}
      onPress={onPress}
      style={[styles.block, styles[room], ground, status === RESERVED_LOOK && styles.reserved, edge, placed]}
    >
      {room === 'day' && (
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
      {room === 'wholeName' && (
        <>
          <Text variant="caption" numberOfLines={lines} allowFontScaling={false} style={styles.beside}>
            {title}
            <Text variant="caption" color={ink} style={styles.light}>
              {['', ...details].slice(0, lines).join('\n')}
            </Text>
          </Text>
          {icon}
        </>
      )}
      {room === 'firstName' && (
        <>
          <Text
            variant="caption"
            numberOfLines={1}
            ellipsizeMode="clip"
            allowFontScaling={false}
            style={styles.unshrunk}
          >
            {title.split(' ')[0]}
          </Text>
          {isClassEntry(entry) && (
            <Text variant="caption" color={ink} allowFontScaling={false} style={styles.unshrunk}>
              {entry.seats.length}/{entry.capacity}
            </Text>
          )}
          {icon}
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginHorizontal: 1,
    padding: space.xxs,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  day: {
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    columnGap: space.xs,
  },
  wholeName: { paddingHorizontal: space.xs, flexDirection: 'row', alignItems: 'baseline' },
  firstName: { paddingRight: 0 },
  reserved: {
    borderWidth: 1,
    borderLeftWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  unshrunk: { flexShrink: 0 },
  light: { fontFamily: typeScale.small.fontFamily },
  name: { maxWidth: '80%' },
  beside: { flex: 1 },
  beneath: { width: '100%' },
}));

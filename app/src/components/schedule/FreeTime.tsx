import { timeOfMinutes, type Interval, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { formatMinutes, formatShortDay } from '../../utils/format/dates';
import { themedStyles } from '../ui/theme';
import { useTapGuard } from '../ui/useTapGuard';
import { placeOnTimeline, POINTS_PER_MINUTE } from './timelineScale';

// A thumb is not exact enough for quarter hours.
const SNAP_MIN = 30;

interface Props {
  date: LocalDate;
  free: Interval;
  origin: number;
  disabled: boolean;
  onPress: (date: LocalDate, time: string) => void;
}

export function FreeTime({ date, free, origin, disabled, onPress }: Props): ReactNode {
  const styles = useStyles();
  const counts = useTapGuard(date);
  const book = ({ nativeEvent }: GestureResponderEvent): void => {
    // A browser reports offsetY instead, and a keyboard neither.
    const y = nativeEvent.locationY ?? (nativeEvent as { offsetY?: number }).offsetY ?? 0;
    const tapped = Math.min(free.start + y / POINTS_PER_MINUTE, free.end - 1);
    onPress(date, timeOfMinutes(Math.max(free.start, Math.floor(tapped / SNAP_MIN) * SNAP_MIN)));
  };
  return (
    <Pressable
      role="button"
      aria-label={`Free ${formatShortDay(date)}, ${formatMinutes(free.start)} – ${formatMinutes(free.end)}`}
      onPress={(event) => counts(event) && book(event)}
      disabled={disabled}
      style={({ pressed }) => [styles.free, pressed && styles.pressed, placeOnTimeline(free, origin)]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  free: { position: 'absolute', left: 0, right: 0 },
  pressed: { backgroundColor: colors.accentSoft },
}));

import { useNavigation } from '@react-navigation/native';
import { timeOfMinutes, type Interval, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { useOffline } from '../../redux/hooks';
import { formatMinutes, formatShortDay } from '../../utils/format/dates';
import { themedStyles } from '../ui/theme';
import { placeOnTimeline, POINTS_PER_MINUTE } from './timelineScale';

// A thumb is not exact enough for quarter hours.
const SNAP_MIN = 30;

export function FreeTime({
  date,
  free,
  origin,
}: {
  date: LocalDate;
  free: Interval;
  origin: number;
}): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const offline = useOffline();
  const book = ({ nativeEvent }: GestureResponderEvent): void => {
    // A browser reports offsetY instead, and a keyboard neither.
    const y = nativeEvent.locationY ?? (nativeEvent as { offsetY?: number }).offsetY ?? 0;
    const tapped = Math.min(free.start + y / POINTS_PER_MINUTE, free.end - 1);
    navigation.navigate('NewAppointment', {
      date,
      time: timeOfMinutes(Math.max(free.start, Math.floor(tapped / SNAP_MIN) * SNAP_MIN)),
    });
  };
  return (
    <Pressable
      role="button"
      aria-label={`Free ${formatShortDay(date)}, ${formatMinutes(free.start)} – ${formatMinutes(free.end)}`}
      onPress={book}
      disabled={offline}
      style={({ pressed }) => [styles.free, placeOnTimeline(free, origin), pressed && styles.pressed]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  free: { position: 'absolute', left: 0, right: 0 },
  pressed: { backgroundColor: colors.accentSoft },
}));

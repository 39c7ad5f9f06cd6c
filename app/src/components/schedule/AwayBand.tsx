import type { Interval, LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatMinutes, formatShortDay } from '../../utils/format/dates';
import type { DayLayout } from '../../utils/schedule/dayLayout';
import { nameTimeOff } from '../../utils/schedule/timeOffDays';
import type { Link } from '../frame/useLinkTo';
import { View } from '../ui/elements';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { placeOnTimeline } from './timelineScale';

interface Props {
  date: LocalDate;
  band: DayLayout['away'][number];
  visible: Interval;
  /** In a week's column there is room only for the reason. */
  narrow: boolean;
  /** Time off opens its editor. */
  link?: Link;
}

/** Time off, or an outside calendar's busy time. */
export function AwayBand({ date, band, visible, narrow, link }: Props): ReactNode {
  const styles = useStyles();
  const { timeOff } = band;
  const shown = { start: Math.max(band.start, visible.start), end: Math.min(band.end, visible.end) };
  if (shown.start >= shown.end) return null;
  const name = timeOff ? nameTimeOff([timeOff]) : 'Busy';
  const style = [styles.band, !narrow && styles.wide, placeOnTimeline(shown, visible.start)];
  const label = (
    <Text
      variant={narrow ? 'caption' : 'label'}
      color="muted"
      numberOfLines={1}
      ellipsizeMode={narrow ? 'clip' : 'tail'}
      maxFontSizeMultiplier={narrow ? 1 : 1.2}
    >
      {(narrow && timeOff?.reason) || name}
    </Text>
  );
  if (!link) return <View style={style}>{label}</View>;
  const when = `${formatShortDay(date)}, ${formatMinutes(band.start)} – ${formatMinutes(band.end)}`;
  return (
    <Touchable aria-label={`${name}, ${when}`} {...link} style={style}>
      {label}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    paddingLeft: 1,
    borderLeftWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  wide: { borderLeftWidth: 3, paddingLeft: space.sm, paddingTop: space.xxs },
}));

import type { Interval } from '@wellness/core';
import type { ReactNode } from 'react';
import type { DayLayout } from '../../utils/schedule/dayLayout';
import { nameTimeOff } from '../../utils/schedule/timeOffDays';
import { View } from '../ui/elements';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';
import { placeOnTimeline } from './timelineScale';

interface Props {
  band: DayLayout['away'][number];
  visible: Interval;
  /** In a week's column there is room only for the reason. */
  narrow: boolean;
}

/** Time off, or an outside calendar's busy time. */
export function AwayBand({ band, visible, narrow }: Props): ReactNode {
  const styles = useStyles();
  const { timeOff } = band;
  const shown = { start: Math.max(band.start, visible.start), end: Math.min(band.end, visible.end) };
  if (shown.start >= shown.end) return null;
  return (
    <View style={[styles.band, !narrow && styles.wide, placeOnTimeline(shown, visible.start)]}>
      <Text
        variant={narrow ? 'caption' : 'label'}
        color="muted"
        numberOfLines={1}
        ellipsizeMode={narrow ? 'clip' : 'tail'}
        maxFontSizeMultiplier={narrow ? 1 : 1.2}
      >
        {timeOff ? (narrow && timeOff.reason) || nameTimeOff([timeOff]) : 'Busy'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    paddingLeft: 1,
    borderLeftWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  wide: { borderLeftWidth: 3, paddingLeft: space.sm, paddingTop: space.xxs },
}));

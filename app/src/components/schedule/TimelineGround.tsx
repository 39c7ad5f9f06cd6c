import type { Interval } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { memo, type ReactNode } from 'react';
import { formatHourMark } from '../../utils/format/dates';
import { View } from '../ui/elements';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';
import { GUTTER_WIDTH, placeOnTimeline, POINTS_PER_MINUTE } from './timelineScale';

interface Props {
  visible: Interval;
  /** The working hours of each column's day. */
  open: Interval[][];
}

/** The hours, with unavailable time greyed. Most weeks have the same, so paging seldom draws it again. */
export const TimelineGround = memo(function TimelineGround({ visible, open }: Props): ReactNode {
  const styles = useStyles();
  const share = 100 / open.length;
  return (
    <View aria-hidden>
      <View style={styles.closed}>
        {open.map((ranges, column) =>
          ranges.map((minutes, index) => (
            <View
              key={index}
              style={[
                styles.open,
                {
                  ...placeOnTimeline(minutes, visible.start),
                  left: `${column * share}%`,
                  width: `${share}%`,
                },
              ]}
            />
          )),
        )}
      </View>
      {range(visible.start, visible.end, 60).map((minute) => (
        <Text key={minute} variant="caption" color="muted" allowFontScaling={false} style={styles.hour}>
          {formatHourMark(minute)}
        </Text>
      ))}
    </View>
  );
}, isEqual);

const useStyles = themedStyles((colors) => ({
  closed: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: GUTTER_WIDTH,
    right: 0,
    backgroundColor: colors.sunken,
  },
  open: { position: 'absolute', backgroundColor: colors.surface },
  hour: {
    height: 60 * POINTS_PER_MINUTE,
    marginLeft: space.md,
    paddingTop: space.xxs,
    borderTopWidth: 1,
    borderColor: colors.line,
    userSelect: 'none',
  },
}));

import type { Interval } from '@wellness/core';
import partition from 'lodash/partition';
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../ui/Button';
import { View } from '../ui/elements';
import { radius, space, themedStyles } from '../ui/theme';

/** Less than this of a block is easily missed. */
const GLIMPSE = 16;
const HEADROOM = 72;

interface Props {
  /** Names the dates on show. When it changes, the timeline moves to `opensAt`. */
  page: string;
  opensAt: number;
  /** For each day, where its blocks lie, in points from the top. */
  days: Interval[][];
}

/** Points to what lies above or below on a day that looks empty, such as its one evening class. */
export function TimelineScroll({ page, opensAt, days, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [opened, setOpened] = useState({ page, at: opensAt });
  const [offset, setOffset] = useState(opensAt);
  const [height, setHeight] = useState(Infinity);
  if (page !== opened.page) setOpened({ page, at: opensAt });
  // Scrolling makes a browser lay the page out at once, so a timeline that stays at its top is left alone.
  const moveTo = useEffectEvent((y: number) => {
    if (y > 0 || offset > 0) scroller.current?.scrollTo({ y, animated: false });
  });
  useEffect(() => moveTo(opened.at), [opened]);

  const [brow, fold] = [offset + GLIMPSE, offset + height - GLIMPSE];
  const unseen = days
    .filter((blocks) => !blocks.some(({ start, end }) => start < fold && end > brow))
    .flatMap((blocks) => blocks.map(({ start }) => start));
  const [earlier, later] = partition(unseen, (start) => start < brow);
  const showFirstOf = (starts: number[]): void =>
    scroller.current?.scrollTo({ y: Math.max(0, Math.min(...starts) - HEADROOM) });
  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        // A covered screen measures 0 in a browser.
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      >
        {children}
      </ScrollView>
      {earlier.length > 0 && (
        <View style={[styles.pointer, styles.above]}>
          <Button label={`${earlier.length} earlier`} icon="arrow-up" onPress={() => showFirstOf(earlier)} />
        </View>
      )}
      {later.length > 0 && (
        <View style={[styles.pointer, styles.below]}>
          <Button label={`${later.length} later`} icon="arrow-down" onPress={() => showFirstOf(later)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  above: { top: space.md },
  below: { bottom: space.md },
  pointer: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radius.md,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
}));

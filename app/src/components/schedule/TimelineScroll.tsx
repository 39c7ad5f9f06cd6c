import type { Interval } from '@wellness/core';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../ui/Button';
import { View } from '../ui/elements';
import { radius, space, themedStyles } from '../ui/theme';

/** Less than this of a block is easily missed. */
const GLIMPSE = 16;
const HEADROOM = 72;

interface Props {
  firstOffset: number;
  /** For each day, where its blocks lie, in points from the top. */
  days: Interval[][];
}

/** Points to what lies below on a day that looks empty, such as its one evening class. */
export function TimelineScroll({ firstOffset, days, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [opensAt] = useState(Math.max(0, firstOffset));
  const [offset, setOffset] = useState(opensAt);
  const [height, setHeight] = useState(Infinity);
  useEffect(() => {
    if (opensAt > 0) scroller.current?.scrollTo({ y: opensAt, animated: false });
  }, [opensAt]);

  const fold = offset + height - GLIMPSE;
  const later = days
    .filter((blocks) => !blocks.some(({ start, end }) => start < fold && end > offset))
    .flatMap((blocks) => blocks.map(({ start }) => start).filter((start) => start >= fold));
  return (
    <>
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
      {later.length > 0 && (
        <View style={styles.later}>
          <Button
            label={`${later.length} later`}
            icon="arrow-down"
            onPress={() => scroller.current?.scrollTo({ y: Math.min(...later) - HEADROOM })}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  later: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: radius.md,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
}));

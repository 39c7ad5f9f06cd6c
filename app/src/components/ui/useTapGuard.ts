import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** A person needs longer than this to see a new control and decide to tap it. */
const REACTION_MS = 400;
/** How long a finger counts as still being where it tapped, as it is while a slow save runs. */
const LINGER_MS = 3000;
/** A page's size in points. Under half a control's least size, so that a quick tap on its neighbour counts. */
const SAME_PLACE = 20;

interface Control {
  arrivedAt: number;
}

interface Tap {
  control: Control;
  x: number;
  y: number;
  at: number;
}

let lastTap: Tap | undefined;

/** The control may be new, or may have been uncovered or pushed there by the last tap. */
function landsOnNewcomer(tap: Tap, last: Tap): boolean {
  return (
    tap.control !== last.control &&
    Math.hypot(tap.x - last.x, tap.y - last.y) <= SAME_PLACE &&
    tap.at - last.at < LINGER_MS &&
    tap.at - Math.max(last.at, tap.control.arrivedAt) < REACTION_MS
  );
}

/**
 * Keeps the second half of a double tap from pressing whatever has taken the first control's place. Gives a test of
 * whether a press counts. Repeated taps on one control always do. A control whose `purpose` changes is a new one.
 */
export function useTapGuard(purpose?: string): (event?: GestureResponderEvent) => boolean {
  const control = useRef<Control>({ arrivedAt: 0 });
  useLayoutEffect(() => {
    control.current = { arrivedAt: performance.now() };
  }, [purpose]);
  return (event) => {
    const { pageX: x, pageY: y, detail }: Partial<MouseEvent> = (event?.nativeEvent ?? {}) as object;
    // A key or a screen reader presses without a place. A browser then counts no clicks in `detail`.
    if (x === undefined || y === undefined || detail === 0) return true;
    const tap = { control: control.current, x, y, at: performance.now() };
    if (lastTap && landsOnNewcomer(tap, lastTap)) return false;
    lastTap = tap;
    return true;
  };
}

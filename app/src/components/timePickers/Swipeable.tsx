import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** A finger that has moved less than this may still be tapping. */
const SLOP = 12;
const PAGING_DISTANCE = 48;
const FOLLOWED_SHARE = 0.4;
const SETTLE_MS = 140;

// Without this style, a browser takes a sideways drag for its own Back gesture.
const LEAVES_SIDEWAYS_DRAGS = Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } as ViewStyle });

interface Props {
  onStep: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
}

/** Pages on a sideways swipe. It goes inside a scroll view, which keeps any drag that starts up or down. */
export function Swipeable({ onStep, style, children }: PropsWithChildren<Props>): ReactNode {
  const [shift] = useState(() => new Animated.Value(0));
  const start = useRef<Pick<NativeTouchEvent, 'pageX' | 'pageY'>>(undefined);
  const dragged = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => ({
    x: pageX - (start.current?.pageX ?? pageX),
    y: pageY - (start.current?.pageY ?? pageY),
  });
  const noteStart = ({ nativeEvent }: GestureResponderEvent): boolean => {
    const { pageX, pageY, touches, type } = nativeEvent as NativeTouchEvent & { type?: string };
    // A mouse has the arrows, and its drag would end in a click.
    start.current = touches.length === 1 && type !== 'mousedown' ? { pageX, pageY } : undefined;
    return false;
  };
  const isSwipe = (event: GestureResponderEvent): boolean => {
    const { x, y } = dragged(event);
    if (Math.abs(x) > Math.max(SLOP, 2 * Math.abs(y))) return true;
    if (Math.abs(y) > SLOP) start.current = undefined;
    return false;
  };
  const settle = (): void =>
    Animated.timing(shift, {
      toValue: 0,
      duration: SETTLE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  const release = (event: GestureResponderEvent): void => {
    const { x } = dragged(event);
    if (Math.abs(x) >= PAGING_DISTANCE) {
      onStep(x < 0 ? 1 : -1);
      // The new page comes in from the other side.
      shift.setValue(-Math.sign(x) * PAGING_DISTANCE);
    }
    settle();
  };
  return (
    <Animated.View
      onStartShouldSetResponderCapture={noteStart}
      onMoveShouldSetResponderCapture={isSwipe}
      // On Android, true keeps the scroll view from taking the drag back.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={(event) => shift.setValue(dragged(event).x * FOLLOWED_SHARE)}
      onResponderRelease={release}
      onResponderTerminate={settle}
      style={[style, LEAVES_SIDEWAYS_DRAGS, { transform: [{ translateX: shift }] }]}
    >
      {children}
    </Animated.View>
  );
}

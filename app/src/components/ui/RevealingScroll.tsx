import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from './theme';

const RevealContext = createContext<((target: View) => void) | undefined>(undefined);

// Room for the field above an error.
const MARGIN = 96;

const spanInWindow = (view: Pick<View, 'measureInWindow'>): Promise<{ top: number; bottom: number }> =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** A scroll view that brings a new complaint into sight, which may otherwise appear above it or under the footer. */
export function RevealingScroll({ children, ...props }: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const waiting = useRef(false);
  const reveal = async (target: View): Promise<void> => {
    const frame = scroller.current?.getNativeScrollRef();
    // Of several complaints that appear together, the first one counts.
    if (!frame || waiting.current) return;
    waiting.current = true;
    // The footer may grow with the same failure.
    await new Promise(requestAnimationFrame);
    waiting.current = false;
    const [visible, wanted] = await Promise.all([spanInWindow(frame), spanInWindow(target)]);
    const hidden =
      wanted.top < visible.top
        ? wanted.top - visible.top - MARGIN
        : Math.max(0, wanted.bottom + space.lg - visible.bottom);
    if (hidden !== 0) scroller.current?.scrollTo({ y: Math.max(0, offset.current + hidden) });
  };
  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** A ref for the view that shows a complaint. */
export function useRevealed(complaint: string | false | null | undefined): RefObject<View | null> {
  const reveal = use(RevealContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    if (complaint && ref.current) reveal?.(ref.current);
  }, [complaint, reveal]);
  return ref;
}

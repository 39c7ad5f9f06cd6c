import type { ReactNode, Ref } from 'react';
import { StyleSheet, type View as NativeView, type ViewProps } from 'react-native';
import { View } from './elements';
import { space } from './theme';

interface Props extends ViewProps {
  ref?: Ref<NativeView>;
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 'md', grow, wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <View {...props} style={[gaps[gap], grow && styles.grow, styles.row, wrap && styles.wrap, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

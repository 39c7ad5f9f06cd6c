import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SheetPanelProps } from '../../types/sheet';
import { RevealingScroll } from './RevealingScroll';
import { readableColumn, space } from './theme';

// Dragging the sheet would cost a browser 1.2 MB of gesture and animation code.
export function SheetPanel({
  backdrop,
  style,
  footer,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  return (
    <View style={styles.window}>
      {backdrop}
      <View style={[styles.panel, style]}>
        <RevealingScroll>{children}</RevealingScroll>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xl },
  panel: { ...readableColumn, flexShrink: 1, overflow: 'hidden' },
});

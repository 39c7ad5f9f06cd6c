import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SheetPanelProps } from '../../types/sheet';
import { KeyboardAvoidingView, View } from './elements';
import { RevealingScroll } from './RevealingScroll';
import { radius, readableColumn, space } from './theme';
import { useWindowFits } from './useWindowFits';

/** A sheet that cannot be dragged. In a wide window it is a centred dialog. */
export function FixedPanel({
  backdrop,
  style,
  footer,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  const isDialog = useWindowFits('twoPanes');
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.window, isDialog && styles.centred]}>
      {backdrop}
      <View style={[styles.panel, style, isDialog && styles.dialog]}>
        <RevealingScroll keyboardShouldPersistTaps="handled">{children}</RevealingScroll>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: { ...readableColumn, flexShrink: 1, marginTop: space.xl, overflow: 'hidden' },
  dialog: { maxWidth: 560, marginTop: space.xxl, marginBottom: space.xxl, borderRadius: radius.lg },
});

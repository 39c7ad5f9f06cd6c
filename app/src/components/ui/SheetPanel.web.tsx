import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SheetPanelProps } from '../../types/sheet';
import { readableColumn, space } from './theme';

// Dragging the sheet would cost a browser 1.2 MB of gesture and animation code.
export function SheetPanel({ backdrop, style, children }: PropsWithChildren<SheetPanelProps>): ReactNode {
  return (
    <View style={styles.window}>
      {backdrop}
      <ScrollView style={[styles.panel, style]}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xl },
  panel: { ...readableColumn, flexGrow: 0 },
});

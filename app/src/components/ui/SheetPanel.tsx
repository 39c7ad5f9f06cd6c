import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetPanelProps } from '../../types/sheet';
import { InputContext } from './TextField';

const SHEET_INPUT = { Input: BottomSheetTextInput };

export function SheetPanel({
  backdrop,
  style,
  onClose,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      {backdrop}
      {/* Left accessible, the sheet would read to VoiceOver as one control and hide its fields. */}
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        topInset={top}
        onClose={onClose}
        handleComponent={null}
        backgroundComponent={null}
        style={style}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <InputContext value={SHEET_INPUT}>{children}</InputContext>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

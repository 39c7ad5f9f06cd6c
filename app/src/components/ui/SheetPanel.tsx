import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetPanelProps } from '../../types/sheet';
import { InputContext } from './TextField';

const SHEET_INPUT = { Input: BottomSheetTextInput };

// The library takes a component, and would mount a new one anew on each render.
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

export function SheetPanel({
  backdrop,
  footer,
  style,
  onClose,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      {backdrop}
      <FooterContext value={footer}>
        {/* Left accessible, the sheet would read to VoiceOver as one control and hide its fields. */}
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          topInset={top}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          footerComponent={footer ? Footer : undefined}
          style={style}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" enableFooterMarginAdjustment={!!footer}>
            <InputContext value={SHEET_INPUT}>{children}</InputContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </GestureHandlerRootView>
  );
}

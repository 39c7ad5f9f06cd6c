import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { ConfirmProvider } from './Confirm';
import { Row } from './Layout';
import * as sheetInput from './sheetInput';
import { Text } from './Text';
import { InputContext } from './TextField';
import { radius, readableColumn, space, themedStyles } from './theme';

interface Props {
  title: string;
  open: boolean;
  onClose: () => void;
}

/**
 * Mounted only while open: the library's modal sheet stops presenting for good after a stray `dismiss()`.
 * Keep a form's state in the parent, so that closing the sheet loses nothing.
 */
export function Sheet({ title, open, onClose, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
          >
            <Row style={styles.heading}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              <IconButton label="Close" icon="x" onPress={onClose} />
            </Row>
            {/* iOS shows a dialog over a sheet only if the sheet itself presents it. */}
            <ConfirmProvider>
              <InputContext value={sheetInput}>{children}</InputContext>
            </ConfirmProvider>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: { backgroundColor: colors.ground, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  content: { ...readableColumn, gap: space.lg, padding: space.lg },
  heading: { justifyContent: 'space-between' },
}));

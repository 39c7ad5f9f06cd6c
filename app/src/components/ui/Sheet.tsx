import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { ConfirmProvider } from './Confirm';
import { FixedPanel } from './FixedPanel';
import { Column, Row } from './Layout';
import { Modal } from './Modal';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { radius, readableColumn, space, themedStyles } from './theme';
import { useTapGuard } from './useTapGuard';
import { useWindowFits } from './useWindowFits';

interface Props {
  title: string;
  open: boolean;
  onClose: () => void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const counts = useTapGuard();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => counts(event) && onPress()}
      style={useStyles().scrim}
    />
  );
}

/**
 * Mounted only while open: the library's modal sheet stops presenting for good after a stray `dismiss()`.
 * Keep a form's state in the parent, so that closing the sheet loses nothing.
 */
export function Sheet({ title, open, onClose, footer, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [Panel, bottom] = useWindowFits('twoPanes') ? [FixedPanel, 0] : [SheetPanel, insets.bottom];
  if (!open) return null;
  return (
    <Modal transparent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Panel
        style={styles.sheet}
        onClose={onClose}
        footer={
          !!footer && (
            <View style={styles.footerEdge}>
              <Column gap="sm" style={[styles.footer, { paddingBottom: bottom + space.md }]}>
                {footer}
              </Column>
            </View>
          )
        }
        backdrop={<Scrim onPress={onClose} />}
      >
        <View style={[styles.content, !footer && { paddingBottom: bottom + space.xl }]}>
          <Row style={styles.heading}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <IconButton label="Close" icon="x" onPress={onClose} />
          </Row>
          {/* iOS shows a dialog over a sheet only if the sheet itself presents it. */}
          <ConfirmProvider>{children}</ConfirmProvider>
        </View>
      </Panel>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: { backgroundColor: colors.ground, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  content: { ...readableColumn, gap: space.lg, padding: space.lg },
  footerEdge: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.ground },
  footer: { ...readableColumn, paddingHorizontal: space.lg, paddingTop: space.md },
  heading: { justifyContent: 'space-between' },
}));

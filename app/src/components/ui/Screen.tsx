import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { KeyboardAvoidingView, View } from './elements';
import { Column, Row } from './Layout';
import { RevealingScroll } from './RevealingScroll';
import { Text } from './Text';
import { readableColumn, space, themedStyles } from './theme';

export interface ScreenLayout {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** Above the title, across the whole width. */
  banner?: ReactNode;
  /** Stays in view under the title. */
  toolbar?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** The content is a list or grid that scrolls by itself. */
  ownScroll?: boolean;
  /** Lets the screen fill a wide window. */
  fullWidth?: boolean;
  aboveTabBar?: boolean;
}

/** Owns the safe area, the keyboard and the readable width, so that no screen has to. */
export function Screen(props: PropsWithChildren<ScreenLayout>): ReactNode {
  const { title, subtitle, onBack, actions, banner, toolbar, footer, ownScroll, aboveTabBar, children } =
    props;
  const styles = useStyles();
  const width = props.fullWidth && styles.fullWidth;
  const { top, left, right, bottom } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {banner}
        <Column gap="sm" style={[styles.header, width]}>
          <Row gap="xs">
            {onBack && (
              <View style={styles.back}>
                <IconButton label="Back" icon="arrow-left" onPress={onBack} />
              </View>
            )}
            <View style={styles.fill}>
              {!!subtitle && (
                <Text variant="label" color="muted" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
              {!!title && (
                <Text
                  variant={onBack ? 'title' : 'display'}
                  role="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.3}
                >
                  {title}
                </Text>
              )}
            </View>
            {actions}
          </Row>
          {toolbar}
        </Column>
        {ownScroll ? (
          <View style={[styles.fill, readableColumn, width]}>{children}</View>
        ) : (
          <RevealingScroll
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, width]}
          >
            {children}
          </RevealingScroll>
        )}
        {!!footer && (
          <View style={styles.footerEdge}>
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  fullWidth: { maxWidth: '100%' },
  header: { ...readableColumn, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  back: { marginLeft: -space.md },
  content: {
    ...readableColumn,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footerEdge: { borderTopWidth: 1, borderColor: colors.line },
  footer: { ...readableColumn, paddingHorizontal: space.lg, paddingVertical: space.md },
}));

import type { ReactNode } from 'react';
import { View } from './elements';
import { Icon } from './Icon';
import { isTextLarge } from './isTextLarge';
import { Column } from './Layout';
import { Text } from './Text';
import { space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string | null;
  /** Shown beneath the detail. */
  extra?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** The address of the screen that it opens. */
  href?: string;
  /** What it opens is on show beside the list. */
  isOpen?: boolean;
}

export function ListRow({
  title,
  detail,
  extra,
  leading,
  trailing,
  onPress,
  href,
  isOpen,
}: Props): ReactNode {
  const styles = useStyles();
  const stacked = isTextLarge();
  const content = (
    <>
      {!stacked && leading}
      <Column grow gap="xxs">
        {stacked && leading}
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
        {extra}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      purpose={title}
      href={href}
      aria-current={isOpen || undefined}
      style={[styles.row, isOpen && styles.open]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  open: { backgroundColor: colors.sunken },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string | null;
  /** Shown beneath the detail. */
  extra?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, extra, leading, trailing, onPress }: Props): ReactNode {
  const content = (
    <>
      {leading}
      <Column grow gap="xxs">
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
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});

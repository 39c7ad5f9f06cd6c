import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconDisc } from './Badges';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { space, useColors } from './theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. Its children are what to do next. */
export function EmptyState({ icon, title, message, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <Column style={styles.state}>
      <IconDisc icon={icon} size={56} />
      <Column gap="xs">
        <Text variant="title" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function Loading(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useColors().accent} style={styles.state} />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.lg },
});

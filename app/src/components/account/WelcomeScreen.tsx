import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';

/** The frame of the signed-out screens, under the app's mark of three stones. */
export function WelcomeScreen({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  const styles = useStyles();
  return (
    <Screen>
      <Column gap="xl" style={styles.page}>
        <Column gap="xxs" style={styles.mark}>
          <View style={styles.topStone} />
          <View style={styles.middleStone} />
          <View style={styles.bottomStone} />
        </Column>
        <Column gap="xs">
          <Text variant="display" role="heading" centered>
            {title}
          </Text>
          <Text color="muted" centered>
            {message}
          </Text>
        </Column>
        <Column gap="lg">{children}</Column>
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingTop: space.xxl },
  mark: { alignItems: 'center' },
  topStone: {
    width: 34,
    height: 20,
    borderRadius: '50%',
    backgroundColor: '#E9A66F',
    transform: [{ rotate: '8deg' }],
  },
  middleStone: {
    width: 58,
    height: 25,
    borderRadius: '50%',
    backgroundColor: '#5FA89D',
    transform: [{ rotate: '-5deg' }],
  },
  bottomStone: { width: 80, height: 31, borderRadius: '50%', backgroundColor: colors.accent },
}));

import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from './Button';
import { Column } from './Layout';
import { Modal } from './Modal';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

export interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.reject(new Error('No ConfirmProvider')));

/** Asks a yes-or-no question. `Alert.alert` would do nothing in a browser. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [asked, setAsked] = useState<Question & { resolve: (yes: boolean) => void }>();
  const [confirm] = useState(
    (): Confirm => (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
  );
  const answer = (yes: boolean): void => {
    setAsked(undefined);
    asked?.resolve(yes);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Modal transparent aria-label={asked.title} onRequestClose={() => answer(false)}>
          <ScrollView contentContainerStyle={styles.scrim}>
            <Column style={styles.dialog}>
              <Text variant="title" role="heading">
                {asked.title}
              </Text>
              <Text color="muted">{asked.message}</Text>
              <Column gap="xs">
                <Button
                  label={asked.yes}
                  variant={asked.destructive ? 'danger' : 'primary'}
                  onPress={() => answer(true)}
                />
                <Button label={asked.no ?? 'Go back'} variant="plain" onPress={() => answer(false)} />
              </Column>
            </Column>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
}));

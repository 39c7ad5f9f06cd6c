import { CommonActions, type NavigationHelpers, type ParamListBase } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ClientList } from '../clients/ClientList';
import { FaultBoundary } from '../frame/FaultBoundary';
import { COVERED } from '../frame/HiddenWhenCovered';
import { Screen } from '../ui/Screen';
import { themedStyles } from '../ui/theme';
import { AfterCacheIsRead } from './AfterCacheIsRead';

interface Props {
  /** The stack's. */
  navigation: NavigationHelpers<ParamListBase>;
  isShown: boolean;
  openId?: string;
}

/** The client list of a wide window. Once shown it stays mounted, to keep its search and its scroll position. */
export function ClientsPane({ navigation, isShown, openId }: Props): ReactNode {
  const styles = useStyles();
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  // It takes the place of all that is open, so each of those screens' leave guards is asked.
  const open = (name: string, params?: object): void =>
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), { name, params }] }),
    );
  if (!wasShown) return null;
  return (
    <View aria-hidden={!isShown} style={[styles.pane, !isShown && styles.hidden]}>
      <FaultBoundary>
        <AfterCacheIsRead screen="Clients">
          <ClientList
            Frame={Screen}
            openId={openId}
            onOpen={(id) => open('Client', { id })}
            onAdd={() => open('NewClient')}
          />
        </AfterCacheIsRead>
      </FaultBoundary>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: { width: 340, borderRightWidth: 1, borderColor: colors.line },
  hidden: { ...COVERED, position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
}));

import {
  CommonActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import type { ScreenTable, StackParams, TabParams } from '../../types/navigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MIN_TARGET, radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useWindowFits } from '../ui/useWindowFits';
import { ClientsPane } from './ClientsPane';
import { TAB_PATHS } from './linking';
import { TAB_ICONS } from './tabIcons';
import { WORKING_SCREENS } from './workingScreens';

interface Props {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
}

/** The tab that a screen was opened from, or else the one that its address is under. A client's are always Clients. */
function currentTab({ routes: [bottom, opened] }: NavigationState): string {
  const path = WORKING_SCREENS[opened?.name as keyof ScreenTable]?.path;
  const byAddress = Object.keys(TAB_ICONS).find((tab) => path?.startsWith(`${tab.toLowerCase()}/`));
  // Only a route that was opened by its address has a path.
  if (byAddress === 'Clients' || (byAddress && opened?.path)) return byAddress;
  return bottom?.state?.routes[bottom.state.index ?? 0]?.name ?? 'Dashboard';
}

function Sidebar({ state, navigation }: Props): ReactNode {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const name = useAppSelector((all) => selectPractitioner(all)?.displayName);
  const tabs = state.routes[0]?.state;
  const current = currentTab(state);
  const open = (screen: string): void => {
    const params = tabs?.routes.find((route) => route.name === screen)?.params;
    navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true }));
  };
  return (
    <View style={[styles.sidebar, { paddingTop: top + space.lg, marginLeft: left }]}>
      <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1} style={styles.name}>
        {name}
      </Text>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {Object.entries(TAB_ICONS).map(([tab, icon]) => {
          const selected = tab === current;
          const color = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={tab}
              role="tab"
              href={`/${TAB_PATHS[tab as keyof TabParams]}`}
              aria-selected={selected}
              onPress={() => open(tab)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={icon} color={color} />
              <Text variant="strong" color={color} maxFontSizeMultiplier={1.3}>
                {tab}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** In a wide window the tabs stand beside every screen. The screens keep their place in the tree, so turning a tablet loses nothing typed. */
export function WithSidebar({ children, ...props }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const { routes } = props.state;
  const isShown = useWindowFits('sidebar') && routes[0]?.name === 'Tabs';
  const hasPane = useWindowFits('twoPanes') && isShown;
  const client = routes.findLast(({ name }) => name === 'Client')?.params as
    StackParams['Client'] | undefined;
  return (
    <View style={styles.window}>
      {isShown && <Sidebar {...props} />}
      {hasPane && (
        <ClientsPane
          navigation={props.navigation}
          isShown={currentTab(props.state) === 'Clients'}
          openId={client?.id}
        />
      )}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  screens: { flex: 1 },
  sidebar: { width: 196, gap: space.lg, padding: space.md, borderRightWidth: 1, borderColor: colors.line },
  name: { paddingHorizontal: space.md },
  tabs: { gap: space.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.accentSoft },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useCacheIsRead } from '../../redux/hooks';
import type { TabParams } from '../../types/navigation';
import { View } from '../ui/elements';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { prepareStyles, radius, readableColumn, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useWindowFits } from '../ui/useWindowFits';
import { TAB_PATHS } from './linking';
import { TAB_ICONS } from './tabIcons';

// Drawn just after the first screen, so that even the first switch to them is quick.
const HEAVY_TABS = ['Schedule', 'Clients'];
const PRELOAD_GAP_MS = 400;

// The stock bar clips its labels in a browser.
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const cacheIsRead = useCacheIsRead();
  useEffect(() => {
    if (!cacheIsRead) return undefined;
    // Preloading replaces a tab's parameters, which hold the Schedule's view and date.
    const preload = (tab: string): void =>
      navigation.preload(tab, navigation.getState().routes.find(({ name }) => name === tab)?.params);
    const timers = HEAVY_TABS.map((tab, index) =>
      setTimeout(() => preload(tab), PRELOAD_GAP_MS * (index + 1)),
    );
    timers.push(setTimeout(prepareStyles, PRELOAD_GAP_MS / 2));
    return () => timers.forEach(clearTimeout);
  }, [navigation, cacheIsRead]);
  if (useWindowFits('sidebar')) return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const selected = index === state.index;
          const color = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              href={`/${TAB_PATHS[name as keyof TabParams]}`}
              aria-selected={selected}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon name={TAB_ICONS[name as keyof TabParams]} color={color} />
              </View>
              <Text variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm },
  icon: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  selected: { backgroundColor: colors.accentSoft },
}));

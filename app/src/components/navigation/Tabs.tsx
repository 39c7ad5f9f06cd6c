import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { TabParams } from '../../types/navigation';
import { useOpenTappedAlert } from '../alerts/useOpenTappedAlert';
import { ClientsScreen } from '../clients/ClientsScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { FaultBoundary } from '../frame/FaultBoundary';
import { HiddenWhenCovered } from '../frame/HiddenWhenCovered';
import { ScheduleScreen } from '../schedule/ScheduleScreen';
import { ServicesScreen } from '../services/ServicesScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { AfterCacheIsRead } from './AfterCacheIsRead';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

// A browser's Back retraces every step. Android's visits each tab once, and then leaves.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

export function Tabs(): ReactNode {
  useOpenTappedAlert();
  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenLayout={({ route, children }) => (
        <HiddenWhenCovered>
          <FaultBoundary>
            <AfterCacheIsRead screen={route.name}>{children}</AfterCacheIsRead>
          </FaultBoundary>
        </HiddenWhenCovered>
      )}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Services" component={ServicesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectStage } from '../../redux/session/selectors';
import type { StackParams } from '../../types/navigation';
import { CreateAccountScreen } from '../account/CreateAccountScreen';
import { SignInScreen } from '../account/SignInScreen';
import { NewAppointmentScreen } from '../appointments/AppointmentEditor';
import { AppointmentScreen } from '../appointments/AppointmentScreen';
import { WeeklyHoursScreen } from '../availability/WeeklyHoursScreen';
import { NewClientScreen } from '../clients/ClientEditor';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { EditServiceScreen, NewServiceScreen } from '../services/ServiceEditor';
import { useColors } from '../ui/theme';
import { linking } from './linking';
import { StartingScreen } from './StartingScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const SCREENS = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    </>
  ),
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  working: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Appointment" component={AppointmentScreen} />
      <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} />
      <Stack.Screen name="NewClient" component={NewClientScreen} />
      <Stack.Screen name="NewService" component={NewServiceScreen} />
      <Stack.Screen name="EditService" component={EditServiceScreen} />
      <Stack.Screen name="WeeklyHours" component={WeeklyHoursScreen} />
    </>
  ),
};

export function Root(): ReactNode {
  const stage = useAppSelector(selectStage);
  const colors = useColors();
  // Navigation starts only when the right screens exist, or a reloaded address would be lost.
  if (stage === 'starting') return <StartingScreen />;
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{SCREENS[stage]}</Stack.Navigator>
    </NavigationContainer>
  );
}

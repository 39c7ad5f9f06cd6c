import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectStage } from '../../redux/session/selectors';
import type { StackParams } from '../../types/navigation';
import { ChangeEmailScreen } from '../account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { CreateAccountScreen } from '../account/CreateAccountScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { EmailScreen } from '../account/EmailScreen';
import { ForgotPasswordScreen } from '../account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../account/ResetPasswordScreen';
import { SignInScreen } from '../account/SignInScreen';
import { AlertBanner } from '../alerts/AlertBanner';
import { NotificationsScreen } from '../alerts/NotificationsScreen';
import { EditAppointmentScreen, NewAppointmentScreen } from '../appointments/AppointmentEditor';
import { AppointmentScreen } from '../appointments/AppointmentScreen';
import { ExtendSeriesScreen } from '../appointments/ExtendSeriesScreen';
import { DateHoursScreen } from '../availability/DateHoursScreen';
import { EditTimeOffScreen, NewTimeOffScreen } from '../availability/TimeOffEditor';
import { TimeOffScreen } from '../availability/TimeOffScreen';
import { WeeklyHoursScreen } from '../availability/WeeklyHoursScreen';
import { EditClassScreen, NewClassScreen } from '../classes/ClassEditor';
import { ClassScreen } from '../classes/ClassScreen';
import { ClientScreen } from '../clientRecord/ClientScreen';
import { EditClientScreen, NewClientScreen } from '../clients/ClientEditor';
import { FaultBoundary } from '../frame/FaultBoundary';
import { LeaveGuardProvider } from '../frame/LeaveGuard';
import { EditNoteScreen } from '../notes/NoteEditor';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { EditPlaceScreen, NewPlaceScreen } from '../places/PlaceEditor';
import { PlacesScreen } from '../places/PlacesScreen';
import { EditServiceScreen, NewServiceScreen } from '../services/ServiceEditor';
import { BookingLinkScreen } from '../settings/BookingLinkScreen';
import { BookingRulesScreen } from '../settings/BookingRulesScreen';
import { ClientMessagesScreen } from '../settings/ClientMessagesScreen';
import { OnlineBookingScreen } from '../settings/OnlineBookingScreen';
import { ProfileScreen } from '../settings/ProfileScreen';
import { CancelDayScreen, CancelInTimeOffScreen } from '../sickDay/CancelManyScreen';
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
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </>
  ),
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  working: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Appointment" component={AppointmentScreen} />
      <Stack.Screen name="NewAppointment" component={NewAppointmentScreen} />
      <Stack.Screen name="EditAppointment" component={EditAppointmentScreen} />
      <Stack.Screen name="ExtendSeries" component={ExtendSeriesScreen} />
      <Stack.Screen name="NewClass" component={NewClassScreen} />
      <Stack.Screen name="EditClass" component={EditClassScreen} />
      <Stack.Screen name="Client" component={ClientScreen} />
      <Stack.Screen name="NewClient" component={NewClientScreen} />
      <Stack.Screen name="EditClient" component={EditClientScreen} />
      <Stack.Screen name="EditNote" component={EditNoteScreen} />
      <Stack.Screen name="NewService" component={NewServiceScreen} />
      <Stack.Screen name="EditService" component={EditServiceScreen} />
      <Stack.Screen name="WeeklyHours" component={WeeklyHoursScreen} />
      <Stack.Screen name="DateHours" component={DateHoursScreen} />
      <Stack.Screen name="TimeOff" component={TimeOffScreen} />
      <Stack.Screen name="NewTimeOff" component={NewTimeOffScreen} />
      <Stack.Screen name="EditTimeOff" component={EditTimeOffScreen} />
      <Stack.Screen name="Class" component={ClassScreen} />
      <Stack.Screen name="CancelDay" component={CancelDayScreen} />
      <Stack.Screen name="CancelInTimeOff" component={CancelInTimeOffScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="OnlineBooking" component={OnlineBookingScreen} />
      <Stack.Screen name="BookingLink" component={BookingLinkScreen} />
      <Stack.Screen name="BookingRules" component={BookingRulesScreen} />
      <Stack.Screen name="ClientMessages" component={ClientMessagesScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="NewPlace" component={NewPlaceScreen} />
      <Stack.Screen name="EditPlace" component={EditPlaceScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};

function guardedScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <LeaveGuardProvider>
      <FaultBoundary>{children}</FaultBoundary>
    </LeaveGuardProvider>
  );
}

export function Root(): ReactNode {
  const stage = useAppSelector(selectStage);
  const colors = useColors();
  // Navigation starts only when the right screens exist, or a reloaded address would be lost.
  if (stage === 'starting') return <StartingScreen />;
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={guardedScreen} screenOptions={{ headerShown: false }}>
        {SCREENS[stage]}
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
      {stage === 'working' && <AlertBanner />}
    </NavigationContainer>
  );
}

import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import type { ComponentType, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectStage } from '../../redux/signIn/selectors';
import type { StackParams } from '../../types/navigation';
import { showTitle } from '../../utils/device/browserTab';
import { CreateAccountScreen } from '../account/CreateAccountScreen';
import { ForgotPasswordScreen } from '../account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../account/ResetPasswordScreen';
import { SignInScreen } from '../account/SignInScreen';
import { AlertBanner } from '../alerts/AlertBanner';
import { FaultBoundary } from '../frame/FaultBoundary';
import { HiddenWhenCovered } from '../frame/HiddenWhenCovered';
import { LeaveGuardProvider } from '../frame/LeaveGuard';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { useColors } from '../ui/theme';
import { AfterCacheIsRead } from './AfterCacheIsRead';
import { keepingHistory } from './keepingHistory';
import { linking } from './linking';
import { WithSidebar } from './Sidebar';
import { StartingScreen } from './StartingScreen';
import { Tabs } from './Tabs';
import { useAddressThroughSignIn } from './useAddressThroughSignIn';
import { WORKING_SCREENS } from './workingScreens';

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
      {Object.entries(WORKING_SCREENS).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name as keyof StackParams} component={component as ComponentType} />
      ))}
    </>
  ),
};

// In a browser the stack would otherwise hide what is beneath a screen itself, in a slower way than HiddenWhenCovered.
const OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function guardedScreen({ route, children }: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  return (
    <LeaveGuardProvider>
      <HiddenWhenCovered>
        <FaultBoundary>
          <AfterCacheIsRead screen={route.name}>{children}</AfterCacheIsRead>
        </FaultBoundary>
      </HiddenWhenCovered>
    </LeaveGuardProvider>
  );
}

export function Root(): ReactNode {
  const stage = useAppSelector(selectStage);
  const colors = useColors();
  const container = useNavigationContainerRef();
  useAddressThroughSignIn();
  // A browser keeps titles in its history, so they say what kind of screen it is, and never whose.
  const nameTab = (): void => showTitle(upperFirst(lowerCase(container.getCurrentRoute()?.name)));
  // Navigation starts only when the right screens exist, or a reloaded address would be lost.
  if (stage === 'starting') return <StartingScreen />;
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
  return (
    <NavigationContainer
      ref={container}
      onReady={nameTab}
      onStateChange={nameTab}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        layout={(props) => <WithSidebar {...props} />}
        screenLayout={guardedScreen}
        screenOptions={OPTIONS}
        UNSTABLE_router={keepingHistory}
      >
        {SCREENS[stage]}
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
      {stage === 'working' && <AlertBanner />}
    </NavigationContainer>
  );
}

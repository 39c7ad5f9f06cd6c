import type { LinkingOptions } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import type { StackParams, TabParams } from '../../types/navigation';
import { WORKING_SCREENS } from './workingScreens';

export const TAB_PATHS: Record<keyof TabParams, string> = {
  Dashboard: '',
  Schedule: 'schedule',
  Clients: 'clients',
  Services: 'services',
  Settings: 'settings',
};

/** Gives each screen an address, so that Back and reload work in a browser. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['wellness://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      CreateAccount: 'create-account',
      ForgotPassword: 'forgot-password',
      ResetPassword: 'reset-password',
      Onboarding: 'welcome',
      Tabs: { screens: TAB_PATHS },
      ...mapValues(WORKING_SCREENS, 'path'),
    },
  },
};

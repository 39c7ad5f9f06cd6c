import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../../types/navigation';

/** Gives each screen an address, so that Back and reload work in a browser. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['wellness://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      CreateAccount: 'create-account',
      Onboarding: 'welcome',
      Tabs: {
        screens: {
          Dashboard: '',
          Schedule: 'schedule',
          Clients: 'clients',
          Services: 'services',
          Settings: 'settings',
        },
      },
      NewAppointment: 'appointments/new',
      Appointment: 'appointments/:id',
      NewClient: 'clients/new',
      NewService: 'services/new',
      EditService: 'services/:id',
      WeeklyHours: 'settings/hours',
    },
  },
};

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
      ForgotPassword: 'forgot-password',
      ResetPassword: 'reset-password',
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
      EditAppointment: 'appointments/:id/edit',
      NewClient: 'clients/new',
      Client: 'clients/:id',
      EditClient: 'clients/:id/edit',
      EditNote: 'notes/:id',
      NewService: 'services/new',
      EditService: 'services/:id',
      WeeklyHours: 'settings/hours',
      TimeOff: 'settings/time-off',
      NewTimeOff: 'settings/time-off/new',
      EditTimeOff: 'settings/time-off/:id',
      CancelDay: 'schedule/:date/cancel',
      CancelInTimeOff: 'settings/time-off/:id/cancel',
      Notifications: 'settings/notifications',
      OnlineBooking: 'settings/online-booking',
      BookingLink: 'settings/online-booking/link',
      BookingRules: 'settings/online-booking/rules',
      ClientMessages: 'settings/client-emails',
      Places: 'settings/places',
      NewPlace: 'settings/places/new',
      EditPlace: 'settings/places/:id',
      Profile: 'settings/profile',
      Email: 'settings/email',
      ChangeEmail: 'settings/email/change',
      ChangePassword: 'settings/password',
      DeleteAccount: 'settings/delete-account',
    },
  },
};

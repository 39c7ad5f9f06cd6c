import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabParams = {
  Dashboard: undefined;
  Schedule: { view?: string; date?: string } | undefined;
  Clients: undefined;
  Services: undefined;
  Settings: undefined;
};

/** Each screen's parameters. A feature with a `screens.ts` adds its own there. */
export interface Screens {
  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token?: string } | undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Appointment: { id: string };
  /** `like` is the id of a visit whose own place, length and price the new one starts with. */
  NewAppointment:
    { date?: string; time?: string; clientId?: string; serviceId?: string; like?: string } | undefined;
  EditAppointment: { id: string };
  Client: { id: string };
  NewClient: undefined;
  EditClient: { id: string };
  EditNote: { id: string };
  NewService: undefined;
  EditService: { id: string };
  WeeklyHours: undefined;
  TimeOff: undefined;
  NewTimeOff: { date?: string; time?: string } | undefined;
  DateHours: { date?: string } | undefined;
  EditTimeOff: { id: string };
  CancelDay: { date: string };
  Class: { id: string };
  NewClass: { serviceId?: string; date?: string; time?: string } | undefined;
  EditClass: { id: string };
  ExtendSeries: { id: string };
  CancelInTimeOff: { id: string };
  Notifications: undefined;
  OnlineBooking: undefined;
  BookingLink: undefined;
  BookingRules: undefined;
  ClientMessages: undefined;
  Places: undefined;
  NewPlace: undefined;
  EditPlace: { id: string };
  Profile: undefined;
  Email: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
}

export type StackParams = { [Name in keyof Screens]: Screens[Name] };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

type OutsideTheTable =
  'SignIn' | 'CreateAccount' | 'ForgotPassword' | 'ResetPassword' | 'Onboarding' | 'Tabs';

/** The screens of a signed-in practitioner, each with its address in a browser. */
export type ScreenTable = {
  [Name in Exclude<keyof Screens, OutsideTheTable>]: {
    path: string;
    component: ComponentType<ScreenProps<Name>>;
  };
};

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation() gets its types
    interface RootParamList extends StackParams {}
  }
}

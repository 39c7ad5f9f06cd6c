import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Dashboard: undefined;
  Schedule: undefined;
  Clients: undefined;
  Services: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Appointment: { id: string };
  NewAppointment: { date?: string } | undefined;
  NewClient: undefined;
  NewService: undefined;
  EditService: { id: string };
  WeeklyHours: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation() gets its types
    interface RootParamList extends StackParams {}
  }
}

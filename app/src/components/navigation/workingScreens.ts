import type { ScreenTable } from '../../types/navigation';
import { ChangeEmailScreen } from '../account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { EmailScreen } from '../account/EmailScreen';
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
import { clientRecordScreens } from '../clientRecord/screens';
import { EditClientScreen, NewClientScreen } from '../clients/ClientEditor';
import { intakeScreens } from '../forms/screens';
import { transferScreens } from '../import/screens';
import { incomeScreens } from '../money/income/screens';
import { ledgerScreens } from '../money/ledger/screens';
import { receiptsScreens } from '../money/receipts/screens';
import { EditNoteScreen } from '../notes/NoteEditor';
import { notesScreens } from '../notes/screens';
import { outsideCalendarsScreens } from '../outsideCalendars/screens';
import { EditPlaceScreen, NewPlaceScreen } from '../places/PlaceEditor';
import { PlacesScreen } from '../places/PlacesScreen';
import { EditServiceScreen, NewServiceScreen } from '../services/ServiceEditor';
import { BookingLinkScreen } from '../settings/BookingLinkScreen';
import { BookingRulesScreen } from '../settings/BookingRulesScreen';
import { ClientMessagesScreen } from '../settings/ClientMessagesScreen';
import { OnlineBookingScreen } from '../settings/OnlineBookingScreen';
import { ProfileScreen } from '../settings/ProfileScreen';
import { CancelDayScreen, CancelInTimeOffScreen } from '../sickDay/CancelManyScreen';

/** All that opens over the tabs. */
export const WORKING_SCREENS: ScreenTable = {
  NewAppointment: { path: 'appointments/new', component: NewAppointmentScreen },
  Appointment: { path: 'appointments/:id', component: AppointmentScreen },
  EditAppointment: { path: 'appointments/:id/edit', component: EditAppointmentScreen },
  ExtendSeries: { path: 'series/:id/extend', component: ExtendSeriesScreen },
  NewClass: { path: 'classes/new', component: NewClassScreen },
  EditClass: { path: 'classes/:id/edit', component: EditClassScreen },
  NewClient: { path: 'clients/new', component: NewClientScreen },
  Client: { path: 'clients/:id', component: ClientScreen },
  EditClient: { path: 'clients/:id/edit', component: EditClientScreen },
  EditNote: { path: 'notes/:id', component: EditNoteScreen },
  NewService: { path: 'services/new', component: NewServiceScreen },
  EditService: { path: 'services/:id', component: EditServiceScreen },
  WeeklyHours: { path: 'settings/hours', component: WeeklyHoursScreen },
  DateHours: { path: 'settings/hours/dates', component: DateHoursScreen },
  TimeOff: { path: 'settings/time-off', component: TimeOffScreen },
  NewTimeOff: { path: 'settings/time-off/new', component: NewTimeOffScreen },
  EditTimeOff: { path: 'settings/time-off/:id', component: EditTimeOffScreen },
  Class: { path: 'classes/:id', component: ClassScreen },
  CancelDay: { path: 'schedule/:date/cancel', component: CancelDayScreen },
  CancelInTimeOff: { path: 'settings/time-off/:id/cancel', component: CancelInTimeOffScreen },
  Notifications: { path: 'settings/notifications', component: NotificationsScreen },
  OnlineBooking: { path: 'settings/online-booking', component: OnlineBookingScreen },
  BookingLink: { path: 'settings/online-booking/link', component: BookingLinkScreen },
  BookingRules: { path: 'settings/online-booking/rules', component: BookingRulesScreen },
  ClientMessages: { path: 'settings/client-emails', component: ClientMessagesScreen },
  Places: { path: 'settings/places', component: PlacesScreen },
  NewPlace: { path: 'settings/places/new', component: NewPlaceScreen },
  EditPlace: { path: 'settings/places/:id', component: EditPlaceScreen },
  Profile: { path: 'settings/profile', component: ProfileScreen },
  Email: { path: 'settings/email', component: EmailScreen },
  ChangeEmail: { path: 'settings/email/change', component: ChangeEmailScreen },
  ChangePassword: { path: 'settings/password', component: ChangePasswordScreen },
  DeleteAccount: { path: 'settings/delete-account', component: DeleteAccountScreen },
  ...ledgerScreens,
  ...receiptsScreens,
  ...incomeScreens,
  ...notesScreens,
  ...clientRecordScreens,
  ...intakeScreens,
  ...transferScreens,
  ...outsideCalendarsScreens,
};

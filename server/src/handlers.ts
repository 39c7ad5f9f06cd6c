import { passwordHandlers } from './accounts/passwordHandlers';
import { signInHandlers } from './accounts/signInHandlers';
import type { Handlers } from './base/http/handler';
import { clientRecordHandlers } from './clientRecord/handlers';
import { clientHandlers } from './clients/handlers';
import { csvHandlers } from './exports/csv/handlers';
import { feedHandlers } from './exports/feedHandlers';
import { exportHandlers } from './exports/handlers';
import { formHandlers } from './forms/formHandlers';
import { backupHealth } from './hosting/backups/backupHealth';
import { erasureHandlers } from './hosting/erasureHandlers';
import { importHandlers } from './import/handlers';
import { activityHandlers } from './messages/activityHandlers';
import { alertHandlers } from './messages/alertHandlers';
import { clientMailHandlers } from './messages/clientMailHandlers';
import { documentHandlers } from './messages/documentHandlers';
import { moneyHandlers } from './money/handlers';
import { noteHandlers } from './notes/noteHandlers';
import { templateHandlers } from './notes/templateHandlers';
import { calendarHandlers } from './outsideCalendars/handlers';
import { portalFormHandlers } from './portal/formHandlers';
import { portalHandlers } from './portal/handlers';
import { emailHandlers } from './practice/emailHandlers';
import { placeHandlers } from './practice/placeHandlers';
import { profileHandlers } from './practice/profileHandlers';
import { serviceHandlers } from './practice/serviceHandlers';
import { timeOffHandlers } from './practice/timeOffHandlers';
import { weeklyHoursHandlers } from './practice/weeklyHoursHandlers';
import { reportHandlers } from './reports/handlers';
import { classHandlers } from './schedule/classHandlers';
import { scheduleHandlers } from './schedule/handlers';
import { seriesHandlers } from './schedule/seriesHandlers';
import { syncHandlers } from './sync/handlers';

export const handlers: Handlers = {
  health: async () => ({ status: 'ok' }),
  backupHealth: async ({ context }) => backupHealth(context),
  ...signInHandlers,
  ...passwordHandlers,
  ...profileHandlers,
  ...emailHandlers,
  ...weeklyHoursHandlers,
  ...timeOffHandlers,
  ...placeHandlers,
  ...serviceHandlers,
  ...clientHandlers,
  ...scheduleHandlers,
  ...seriesHandlers,
  ...classHandlers,
  ...noteHandlers,
  ...templateHandlers,
  ...formHandlers,
  ...moneyHandlers,
  ...reportHandlers,
  ...documentHandlers,
  ...activityHandlers,
  ...alertHandlers,
  ...clientMailHandlers,
  ...portalHandlers,
  ...portalFormHandlers,
  ...syncHandlers,
  ...exportHandlers,
  ...csvHandlers,
  ...importHandlers,
  ...calendarHandlers,
  ...feedHandlers,
  ...clientRecordHandlers,
  ...erasureHandlers,
};

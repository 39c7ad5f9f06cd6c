import { passwordHandlers } from './accounts/passwordHandlers';
import { signInHandlers } from './accounts/signInHandlers';
import type { Handlers } from './base/http/handler';
import { clientHandlers } from './clients/handlers';
import { formHandlers } from './intake/formHandlers';
import { activityHandlers } from './messages/activityHandlers';
import { alertHandlers } from './messages/alertHandlers';
import { clientMailHandlers } from './messages/clientMailHandlers';
import { documentHandlers } from './messages/documentHandlers';
import { moneyHandlers } from './money/handlers';
import { backupHealth } from './operations/backups/backupHealth';
import { operationHandlers } from './operations/handlers';
import { portalHandlers } from './portal/handlers';
import { intakeHandlers } from './portal/intakeHandlers';
import { emailHandlers } from './practice/emailHandlers';
import { placeHandlers } from './practice/placeHandlers';
import { profileHandlers } from './practice/profileHandlers';
import { serviceHandlers } from './practice/serviceHandlers';
import { timeOffHandlers } from './practice/timeOffHandlers';
import { weeklyHoursHandlers } from './practice/weeklyHoursHandlers';
import { noteHandlers } from './records/noteHandlers';
import { templateHandlers } from './records/templateHandlers';
import { reportHandlers } from './reports/handlers';
import { classHandlers } from './schedule/classHandlers';
import { scheduleHandlers } from './schedule/handlers';
import { seriesHandlers } from './schedule/seriesHandlers';
import { syncHandlers } from './sync/handlers';
import { calendarHandlers } from './transfer/calendarHandlers';
import { csvHandlers } from './transfer/csv/handlers';
import { transferHandlers } from './transfer/handlers';
import { importHandlers } from './transfer/import/handlers';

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
  ...intakeHandlers,
  ...syncHandlers,
  ...transferHandlers,
  ...csvHandlers,
  ...importHandlers,
  ...calendarHandlers,
  ...operationHandlers,
};

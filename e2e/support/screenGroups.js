import { furnishCalendarScreens } from './calendarScreens';
import { furnishClassScreens } from './classScreens';
import { furnishClientRecordScreens } from './clientRecordScreens';
import { furnishEveryPage } from './everyPage';
import { furnishEveryScreen, furnishFirstScreens } from './everyScreen';
import { furnishHoursScreens } from './hoursScreens';
import { furnishImportScreens } from './importScreens';
import { furnishIncomeScreens } from './incomeScreens';
import { furnishIntakeScreens } from './intakeScreens';
import { furnishLedgerScreens } from './ledgerScreens';
import { furnishNoteScreens } from './noteScreens';
import { furnishReceiptScreens } from './receiptScreens';
import { furnishRepeatScreens } from './repeatScreens';
import { furnishVisitScreens } from './visitScreens';
import { furnishWrapUpScreens } from './wrapUpScreens';

/** Each furnishes a practice, and lists what it then has to show as [name, path, ...buttons to press]. */
export const SCREEN_GROUPS = {
  everyday: furnishEveryScreen,
  visits: furnishVisitScreens,
  repeats: furnishRepeatScreens,
  classes: furnishClassScreens,
  hours: furnishHoursScreens,
  'wrap-up': furnishWrapUpScreens,
  ledger: furnishLedgerScreens,
  receipts: furnishReceiptScreens,
  income: furnishIncomeScreens,
  notes: furnishNoteScreens,
  'client record': furnishClientRecordScreens,
  intake: furnishIntakeScreens,
  import: furnishImportScreens,
  calendars: furnishCalendarScreens,
  'signed out': async (practice) => [
    ...(await furnishFirstScreens(practice)),
    ...(await furnishEveryPage(practice)),
  ],
};

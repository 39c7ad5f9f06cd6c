import { ACCOUNT_TABLES } from '../accounts/tables';
import { practitioners } from '../base/database/practitioners';
import type { Table } from '../base/database/tables';
import { rateLimits } from '../base/limits/rateLimits';
import { outbox } from '../base/outbox/store';
import { deletions } from '../base/synced/deletions';
import { calendarFeeds } from '../calendars/feeds';
import { clientMerges } from '../clients/merges';
import { IMPORT_TABLES } from '../imported/tables';
import { formLinks } from '../intake/formLinks';
import { deviceTokens } from '../messages/deviceTokens';
import { links } from '../messages/links';
import { onlineBookings } from '../messages/onlineBookings';
import { formerSlugs } from '../practice/slug';
import { SYNCED_TABLES } from '../sync/syncedRecords';

/** Every table, each after those that it refers to. */
export const ALL_TABLES: Table[] = [
  practitioners,
  ...ACCOUNT_TABLES,
  formerSlugs,
  deviceTokens,
  rateLimits,
  outbox,
  deletions,
  ...SYNCED_TABLES,
  onlineBookings,
  links,
  clientMerges,
  formLinks,
  ...IMPORT_TABLES,
  calendarFeeds,
];

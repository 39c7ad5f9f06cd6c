import { ACCOUNT_TABLES } from '../accounts/tables';
import { lastingFacts } from '../base/database/lastingFacts';
import { practitioners } from '../base/database/practitioners';
import type { Table } from '../base/database/tables';
import { rateLimits } from '../base/limits/rateLimits';
import { outbox } from '../base/outbox/store';
import { deletions } from '../base/synced/deletions';
import { links } from '../bookingLinks/links';
import { onlineBookings } from '../bookingLinks/onlineBookings';
import { clientMerges } from '../clients/merges';
import { optOuts } from '../clients/optOuts';
import { formLinks } from '../forms/formLinks';
import { IMPORT_TABLES } from '../importHistory/tables';
import { deviceTokens } from '../messages/deviceTokens';
import { calendarFeeds } from '../practice/calendarFeeds';
import { formerSlugs } from '../practice/slug';
import { SYNCED_TABLES } from './syncedRecords';

/** Every table, each after those that it refers to. */
export const ALL_TABLES: Table[] = [
  practitioners,
  ...ACCOUNT_TABLES,
  formerSlugs,
  deviceTokens,
  rateLimits,
  outbox,
  deletions,
  lastingFacts,
  ...SYNCED_TABLES,
  onlineBookings,
  links,
  clientMerges,
  optOuts,
  formLinks,
  ...IMPORT_TABLES,
  calendarFeeds,
];

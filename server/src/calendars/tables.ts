import type { Table } from '../base/database/tables';
import { calendarFeeds } from './feeds';

export const CALENDAR_TABLES: Table[] = [calendarFeeds];

import type { Table } from '../base/database/tables';

export const CALENDAR_TABLES: Table[] = [];

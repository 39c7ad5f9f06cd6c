import type { Table } from '../base/database/tables';

export const IMPORT_TABLES: Table[] = [];

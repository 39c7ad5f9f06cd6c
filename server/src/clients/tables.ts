import type { Table } from '../base/database/tables';

export const MERGE_TABLES: Table[] = [];

import type { Table } from '../base/database/tables';

export const INTAKE_TABLES: Table[] = [];

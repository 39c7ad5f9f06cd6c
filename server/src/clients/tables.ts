import type { Table } from '../base/database/tables';
import { clientMerges } from './merges';

export const MERGE_TABLES: Table[] = [clientMerges];

import type { Table } from '../base/database/tables';
import { formLinks } from './formLinks';

export const INTAKE_TABLES: Table[] = [formLinks];

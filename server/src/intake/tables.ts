import type { Table } from '../base/database/tables';
import { formLinks } from './formLinks';
import { formerWordings } from './forms';

export const INTAKE_TABLES: Table[] = [formerWordings, formLinks];

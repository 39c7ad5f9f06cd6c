import { stamped } from './fields';

export const importRecord = stamped;

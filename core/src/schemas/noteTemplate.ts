import { stamped } from './fields';

export const noteTemplateRecord = stamped;

import { stamped } from './fields';

export const noteRevisionRecord = stamped;
export const deletedNoteRecord = stamped;

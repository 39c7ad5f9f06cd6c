import type { ClassEntry } from '../../utils/schedule/classEntries';
import { STATUS_LOOK, type Look } from '../appointments/statusLook';

const SCHEDULED: Look = { label: 'Class', icon: 'users', tone: 'accent' };

export const lookOfClass = ({ status }: ClassEntry): Look =>
  status === 'confirmed' ? SCHEDULED : STATUS_LOOK[status];

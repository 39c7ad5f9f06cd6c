import type { TabParams } from '../../types/navigation';
import type { IconName } from '../ui/Icon';

export const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Dashboard: 'sun',
  Schedule: 'calendar',
  Clients: 'users',
  Services: 'layers',
  Settings: 'sliders',
};

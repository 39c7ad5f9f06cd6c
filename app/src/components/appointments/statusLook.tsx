import type { AppointmentStatus } from '@wellness/core';
import type { ReactNode } from 'react';
import { Pill } from '../ui/Badges';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/theme';

/** Status is never colour alone. */
export const STATUS_LOOK: Record<AppointmentStatus, { label: string; icon: IconName; tone: Tone }> = {
  requested: { label: 'Requested', icon: 'help-circle', tone: 'warning' },
  confirmed: { label: 'Confirmed', icon: 'calendar', tone: 'accent' },
  completed: { label: 'Completed', icon: 'check-circle', tone: 'info' },
  cancelled: { label: 'Cancelled', icon: 'x', tone: 'neutral' },
  no_show: { label: 'No-show', icon: 'user-x', tone: 'danger' },
};

export function StatusPill({ status }: { status: AppointmentStatus }): ReactNode {
  return <Pill {...STATUS_LOOK[status]} />;
}

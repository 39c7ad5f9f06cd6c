import type { AppointmentStatus } from '@wellness/core';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { withFallback } from '../../utils/withFallback';
import { Pill } from '../ui/Badges';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/theme';

export interface Look {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function plainLook(name: string): Look {
  return { label: upperFirst(lowerCase(name)), icon: 'circle', tone: 'neutral' };
}

/** Status is never colour alone. */
export const STATUS_LOOK = withFallback<AppointmentStatus, Look>(
  {
    requested: { label: 'Requested', icon: 'help-circle', tone: 'warning' },
    confirmed: { label: 'Confirmed', icon: 'calendar', tone: 'accent' },
    completed: { label: 'Completed', icon: 'check-circle', tone: 'info' },
    cancelled: { label: 'Cancelled', icon: 'x', tone: 'neutral' },
    no_show: { label: 'No-show', icon: 'user-x', tone: 'danger' },
  },
  plainLook,
);

/** A client's old time, while their move waits for an answer. */
export const RESERVED_LOOK: Look = { label: 'Reserved', icon: 'lock', tone: 'accent' };

export function StatusPill({ status }: { status: AppointmentStatus }): ReactNode {
  return <Pill {...STATUS_LOOK[status]} />;
}

import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';

export function VisitForms(_props: { appointment: Appointment }): ReactNode {
  return null;
}

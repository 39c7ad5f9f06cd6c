import type { OutsideCalendar } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { ActionButton } from '../editing/ActionButton';

/** Reads a calendar now, and says how that went even if nothing has changed. */
export function CheckButton({ calendar: { id, name, problem } }: { calendar: OutsideCalendar }): ReactNode {
  const api = useApi();
  const [checked, setChecked] = useState(false);
  const isFresh = checked && !problem;
  const label = isFresh ? 'Up to date' : problem ? 'Try again' : 'Check now';
  const check = async (): Promise<void> => {
    setChecked(false);
    const after = await api('refreshCalendar', { id });
    if (after.problem && after.problem === problem)
      throw new Error('Checked just now, with the same result.');
    setChecked(!after.problem);
  };
  return (
    <ActionButton
      onlyReads
      label={label}
      fullLabel={`${label}: ${name}`}
      icon={isFresh ? 'check' : 'refresh-cw'}
      variant="soft"
      action={check}
    />
  );
}

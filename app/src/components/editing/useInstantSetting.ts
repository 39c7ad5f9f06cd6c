import { useState } from 'react';
import { createTurns } from '../../utils/inTurn';
import { useLeaveGuard } from '../frame/LeaveGuard';

interface InstantSetting<Values> {
  values: Values;
  change: (changes: Partial<Values>) => void;
  failure: string | undefined;
}

/** Settings that save as they are touched. The control moves at once, and moves back if saving fails. */
export function useInstantSetting<Values extends object>(
  stored: Values,
  save: (changes: Partial<Values>) => Promise<unknown>,
): InstantSetting<Values> {
  const [pending, setPending] = useState<Partial<Values>[]>([]);
  const [failure, setFailure] = useState<string>();
  const [inTurn] = useState(createTurns);
  const { whileSaving } = useLeaveGuard();
  const change = (changes: Partial<Values>): void => {
    setPending((all) => [...all, changes]);
    setFailure(undefined);
    void whileSaving(inTurn(() => save(changes)))
      .catch((error: Error) => setFailure(error.message))
      .then(() => setPending((all) => all.slice(1)));
  };
  return { values: Object.assign({}, stored, ...pending), change, failure };
}

import type { Appointment, Payment } from '@wellness/core';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsSettled, selectRecorded, type Settling } from '../../../redux/money/payments/thunks';
import { selectUsualHow } from '../../../redux/money/payments/usual';
import { newId } from '../../../utils/device/newId';
import {
  likelyDayPaid,
  readChoice,
  type Entry,
  type PaymentChoice,
  type ReadChoice,
} from '../../../utils/money/settlement';
import type { VisitAccount } from '../../../utils/money/visitAccount';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { useAccount } from './useAccount';

export interface SettlingState {
  account: VisitAccount;
  choice: PaymentChoice;
  read: ReadChoice;
  onChange: (changes: Partial<PaymentChoice>) => void;
  /** The settlement's payments that the server is known to have, even if their replies were lost. */
  recorded: Payment[];
  isSettled: boolean;
  /** Once any of it is in the ledger it cannot be chosen anew, and another try only sends the rest. */
  isLocked: boolean;
  /** The entries that the server does not have yet. */
  unrecorded: Entry[];
  /** Gives what a try is to write, and keeps the choice as it is shown from then on. */
  begin: () => Settling;
}

/** How a visit is to be paid. What the user has not touched follows the client's habit and the records. */
export function useSettling(visit: Appointment): SettlingState {
  const { today, timeZone } = usePracticeClock();
  const account = useAccount(visit);
  const usual = useAppSelector((state) => selectUsualHow(state, account));
  const [ids] = useState(() => [newId(), newId()]);
  const [touched, setTouched] = useState<Partial<PaymentChoice>>({});
  const [tried, setTried] = useState<Settling>();
  const recorded = useAppSelector((state) => selectRecorded(state, { ids }), shallowEqual);
  const isSettled = useAppSelector((state) => !!tried && selectIsSettled(state, tried));
  const isLocked = isSettled || recorded.length > 0;
  const choice = { how: usual, paidOn: likelyDayPaid(visit, today, timeZone), ...touched };
  const read = readChoice(choice, account);
  return {
    account,
    choice,
    read,
    onChange: (changes) => setTouched({ ...touched, ...changes }),
    recorded,
    isSettled,
    isLocked,
    unrecorded: (isLocked && tried?.payments.slice(recorded.length)) || [],
    begin() {
      if (isLocked && tried) return tried;
      const settling = { ...read.settlement, visit, ids };
      setTouched({ ...touched, how: choice.how });
      setTried(settling);
      return settling;
    },
  };
}

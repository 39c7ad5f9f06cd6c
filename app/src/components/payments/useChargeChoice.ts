import type { Appointment, FieldErrors } from '@wellness/core';
import { useState } from 'react';
import { chargeChoiceOf, readCharge, type Charge, type ChargeChoice } from '../../utils/payments/charges';
import type { VisitAccount } from '../../utils/payments/visitAccount';
import { useAccount } from './useAccount';

interface ChosenCharge {
  charge: Charge;
  /** For a form's `check`. */
  errors: FieldErrors;
  /** For `ChargeFields`. */
  fields: {
    account: VisitAccount;
    value: ChargeChoice;
    onChange: (changes: Partial<ChargeChoice>) => void;
    error: string | undefined;
  };
  reset: () => void;
}

/** Until the user chooses, it follows the visit, but for what `start` says. */
export function useChargeChoice(visit: Appointment, start: Partial<ChargeChoice> = {}): ChosenCharge {
  const account = useAccount(visit);
  const [touched, setTouched] = useState(start);
  const value = chargeChoiceOf(visit, touched);
  const { charge, error } = readCharge(value, account);
  return {
    charge,
    errors: error ? { chargeMinor: error } : {},
    fields: { account, value, error, onChange: (changes) => setTouched({ ...touched, ...changes }) },
    reset: () => setTouched(start),
  };
}

import type { Appointment } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import { useAppSelector } from '../../../redux/hooks';
import { selectAccountOf } from '../../../redux/money/payments/selectors';
import type { VisitAccount } from '../../../utils/money/visitAccount';

export function useAccount(visit: Appointment): VisitAccount {
  return useAppSelector((state) => selectAccountOf(state, visit), isEqual);
}

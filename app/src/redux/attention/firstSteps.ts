import { DAY_MS } from '@wellness/core';
import isEmpty from 'lodash/isEmpty';
import { selectAppointmentsInOrder } from '../appointments/selectors';
import { selectClassEntries } from '../classes/selectors';
import { selectHasHadVisits } from '../money/income/selectors';
import { selectPractitioner } from '../practice/selectors';
import { selectActiveServices } from '../services/selectors';
import type { RootState } from '../state';

const NEW_FOR_MS = 14 * DAY_MS;

export type FirstStep = 'book' | 'bringClients' | 'goOnline';

function selectIsNewPractice(state: RootState, now: number): boolean {
  const createdAt = selectPractitioner(state)?.createdAt;
  if (!createdAt || now - Date.parse(createdAt) > NEW_FOR_MS) return false;
  const [first] = selectAppointmentsInOrder(state);
  return !(first && Date.parse(first.endsAt) <= now) && !selectHasHadVisits(state);
}

/** The steps that can be taken and have not been, until a practice's first visit is over or two weeks have passed. */
export function selectFirstSteps(state: RootState, now: number): FirstStep[] {
  if (state.records.isPartial || !selectIsNewPractice(state, now)) return [];
  const services = selectActiveServices(state);
  const steps: FirstStep[] = [];
  const hasBooked = selectAppointmentsInOrder(state).length + selectClassEntries(state).length > 0;
  if (services.length > 0 && !hasBooked) steps.push('book');
  if (isEmpty(state.records.clients)) steps.push('bringClients');
  if (services.length > 0 && !services.some(({ bookableOnline }) => bookableOnline)) steps.push('goOnline');
  return steps;
}

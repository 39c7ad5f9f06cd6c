import { createSelector } from '@reduxjs/toolkit';
import {
  foldText,
  isFormDue,
  isOpen,
  type Answer,
  type Appointment,
  type FormResponse,
  type IntakeForm,
} from '@wellness/core';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

const NONE: FormResponse[] = [];

export const selectForms = createSelector([(state: RootState) => state.records.forms], (forms) =>
  sortedBy(Object.values(forms), ({ name }) => foldText(name)),
);

/** Newest first. */
export const selectResponses = createSelector(
  [(state: RootState) => state.records.formResponses],
  (responses) => sortedBy(Object.values(responses), ({ createdAt, id }) => createdAt + id).reverse(),
);

const selectResponsesByClient = createSelector([selectResponses], (responses) =>
  groupBy(responses, 'clientId'),
);

/** Newest first. */
export function selectResponsesOf(state: RootState, clientId: string | null): FormResponse[] {
  return selectResponsesByClient(state)[clientId ?? ''] ?? NONE;
}

export function selectLatestResponse(
  state: RootState,
  clientId: string | null,
  formId: string,
): FormResponse | undefined {
  return selectResponsesOf(state, clientId).find((response) => response.formId === formId);
}

/** The form that a visit's service asks for, if the visit is still to be held and has yet to get it. */
export function selectMissingForm(state: RootState, visit: Appointment, now: number): IntakeForm | undefined {
  const service = state.records.services[visit.serviceId];
  if (!service?.formId || !isOpen(visit.status)) return undefined;
  const last = selectLatestResponse(state, visit.clientId, service.formId);
  const need = { yearly: service.formYearly, startsAt: Date.parse(visit.startsAt) };
  return isFormDue(last && Date.parse(last.createdAt), need, now)
    ? state.records.forms[service.formId]
    : undefined;
}

/** The flagged answers and the rest. A question that is flagged today counts in earlier responses too. */
export function partByFlag({ answers }: FormResponse, form: IntakeForm | undefined): [Answer[], Answer[]] {
  const flags = new Map(form?.questions.map(({ id, flagged }) => [id, flagged]));
  return partition(answers, ({ id, flagged }) => flags.get(id) ?? flagged);
}

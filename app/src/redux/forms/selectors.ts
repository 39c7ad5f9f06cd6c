import { createSelector } from '@reduxjs/toolkit';
import {
  asWatchedToday,
  foldText,
  inWording,
  isFormDue,
  isOpen,
  latestAnswersOf,
  type Appointment,
  type DatedAnswer,
  type FormResponse,
  type IntakeForm,
  type WordedResponse,
} from '@wellness/core';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';
import { rowsOf, type Table } from '../sync/records';

export const selectForms = createSelector([(state: RootState) => state.records.forms], (forms) =>
  sortedBy(Object.values(forms), ({ name }) => foldText(name)),
);

export const selectResponseTable = (state: RootState): Table<'formResponses'> => state.records.formResponses;
export const selectWordingTable = (state: RootState): Table<'formWordings'> => state.records.formWordings;

/** One that was fetched before its wording was synced is left out until then. */
export function wordedNewestFirst(
  responses: FormResponse[],
  wordings: Table<'formWordings'>,
): WordedResponse[] {
  return sortedBy(responses, ({ createdAt, id }) => createdAt + id)
    .reverse()
    .flatMap((response) => {
      const wording = wordings[response.wordingId];
      return wording ? inWording(response, wording) : [];
    });
}

/** Newest first. */
export const selectResponsesOf = createSelector(
  [selectResponseTable, selectWordingTable, (_: RootState, clientId: string | null) => clientId],
  (responses, wordings, clientId) =>
    wordedNewestFirst(
      rowsOf(responses).filter((response) => response.clientId === clientId),
      wordings,
    ),
);

export function selectResponse(state: RootState, id: string): WordedResponse | undefined {
  const clientId = state.records.formResponses[id]?.clientId ?? null;
  return selectResponsesOf(state, clientId).find((response) => response.id === id);
}

export function selectLatestResponse(
  state: RootState,
  clientId: string | null,
  formId: string,
): WordedResponse | undefined {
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

/** The flagged answers and the rest. What is flagged and watched for today counts in earlier responses too. */
export function partByFlag(
  answers: DatedAnswer[],
  form: IntakeForm | undefined,
): [DatedAnswer[], DatedAnswer[]] {
  const today = new Map(form?.questions.map((question) => [question.id, question]));
  return partition(
    answers.map((answer) => asWatchedToday(answer, today.get(answer.id))),
    'flagged',
  );
}

/** What a client has said on one form. */
export interface LatestAnswers {
  /** The client's newest response. */
  response: WordedResponse;
  flagged: DatedAnswer[];
  others: DatedAnswer[];
}

export const selectLatestAnswersOf = createSelector(
  [selectResponsesOf, (state: RootState) => state.records.forms],
  (responses, forms): LatestAnswers[] =>
    uniqBy(responses, 'formId').map((response) => {
      const answers = latestAnswersOf(responses.filter(({ formId }) => formId === response.formId));
      const [flagged, others] = partByFlag(answers, forms[response.formId]);
      return { response, flagged, others };
    }),
);

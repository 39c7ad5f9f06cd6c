import {
  birthDateFault,
  CLIENT_LABELS,
  clientFields,
  type Client,
  type ClientDetail,
  type FieldErrors,
} from '@wellness/core';
import mapValues from 'lodash/mapValues';
import { useApi } from '../../redux/hooks';
import { formatDate } from '../../utils/format/dates';
import { useRecordForm, type RecordForm } from '../editing/useRecordForm';
import { usePracticeClock } from '../timePickers/usePracticeClock';

type ClientValues = Record<ClientDetail, string> & {
  messages: boolean;
};
export type ClientForm = RecordForm<ClientValues>;

export function clientValuesOf(client: Client | undefined): ClientValues {
  const texts = mapValues(CLIENT_LABELS, (_, field) => client?.[field as ClientDetail] ?? '');
  return { ...texts, messages: client?.messages ?? true };
}

export function useClientForm(
  client: Client | undefined,
  outcomes: { onSaved?: (client: Client) => void; onFailure?: () => void },
): ClientForm {
  const api = useApi();
  const { today } = usePracticeClock();
  return useRecordForm({
    ...outcomes,
    resource: 'clients',
    subject: 'This client',
    record: client,
    valuesOf: clientValuesOf,
    schema: clientFields,
    check({ birthDate }): FieldErrors {
      const fault = birthDateFault(birthDate, today);
      return fault ? { birthDate: fault } : {};
    },
    create: (fields) => api('createClient', fields),
    update: ({ id, version }, changes) => api('updateClient', { id, version, ...changes }),
    describe: ({ birthDate }, before) =>
      birthDate === before?.birthDate
        ? undefined
        : `their date of birth is ${birthDate ? formatDate(birthDate) : 'empty'}`,
  });
}

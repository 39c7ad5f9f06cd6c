import { clientFields, type Client } from '@wellness/core';
import { useApi } from '../../redux/hooks';
import type { Form } from '../forms/useForm';
import { useRecordForm } from '../forms/useRecordForm';

type ClientValues = Record<'fullName' | 'phone' | 'email' | 'birthDate' | 'preferences', string>;
export type ClientForm = Form<ClientValues> & { id: string };

export function clientValuesOf(client: Client | undefined): ClientValues {
  const { fullName = '', phone, email, birthDate, preferences } = client ?? {};
  return {
    fullName,
    phone: phone ?? '',
    email: email ?? '',
    birthDate: birthDate ?? '',
    preferences: preferences ?? '',
  };
}

export function useClientForm(client: Client | undefined, onSaved: (client: Client) => void): ClientForm {
  const api = useApi();
  return useRecordForm({
    record: client,
    valuesOf: clientValuesOf,
    schema: clientFields,
    create: (fields) => api('createClient', fields),
    update: ({ id, version }, changes) => api('updateClient', { id, version, ...changes }),
    reload: (id) => api('getClient', { id }),
    onSaved,
  });
}

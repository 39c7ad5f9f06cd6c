import { clientFields } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../forms/FormScreen';
import { useForm } from '../forms/useForm';
import { useNewId } from '../forms/useNewId';
import { BLANK_CLIENT, ClientFields } from './ClientFields';

export function NewClientScreen({ navigation }: ScreenProps<'NewClient'>): ReactNode {
  const api = useApi();
  const [id] = useNewId();
  const form = useForm({
    initial: BLANK_CLIENT,
    schema: clientFields,
    submit: (fields) => api('createClient', { id, ...fields }).then(() => navigation.goBack()),
  });
  return (
    <FormScreen title="New client" form={form} submitLabel="Save">
      <ClientFields form={form} />
    </FormScreen>
  );
}

import { clientFields, looksLikePhone } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { useNewId } from '../forms/useNewId';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { BLANK_CLIENT, ClientFields } from './ClientFields';

interface Props {
  /** What was searched for in vain. It starts the form. */
  query: string;
  onCreated: (clientId: string) => void;
}

export function NewClientButton({ query, onCreated }: Props): ReactNode {
  const api = useApi();
  const [open, setOpen] = useState(false);
  const [id] = useNewId();
  const form = useForm({
    initial: BLANK_CLIENT,
    schema: clientFields,
    submit: (fields) => api('createClient', { id, ...fields }).then(() => onCreated(id)),
  });
  const start = (): void => {
    if (!form.dirty)
      form.reset({ ...BLANK_CLIENT, [looksLikePhone(query) ? 'phone' : 'fullName']: query.trim() });
    setOpen(true);
  };
  return (
    <>
      <Button label="New client" icon="user-plus" variant="plain" onPress={start} />
      <Sheet title="New client" open={open} onClose={() => setOpen(false)}>
        <ClientFields form={form} />
        <SubmitButton form={form} label="Add client" />
      </Sheet>
    </>
  );
}

import { looksLikePhone } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { OnlineButton } from '../editing/OnlineButton';
import { SubmitButton } from '../editing/SubmitButton';
import { Sheet } from '../ui/Sheet';
import { ContactFields } from './ContactFields';
import { clientValuesOf, useClientForm } from './useClientForm';

interface Props {
  /** What was searched for in vain. It starts the form. */
  query: string;
  onCreated: (clientId: string) => void;
}

export function NewClientButton({ query, onCreated }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const form = useClientForm(undefined, {
    onSaved: ({ id }) => onCreated(id),
    onFailure: () => setOpen(true),
  });
  const start = (): void => {
    const field = looksLikePhone(query) ? 'phone' : 'fullName';
    if (!form.dirty) form.reset({ ...clientValuesOf(undefined), [field]: query.trim() });
    setOpen(true);
  };
  return (
    <>
      <OnlineButton label="New client" icon="user-plus" variant="plain" onPress={start} />
      <Sheet title="New client" open={open} onClose={() => setOpen(false)}>
        <ContactFields form={form} isNew />
        <SubmitButton form={form} label="Add client" />
      </Sheet>
    </>
  );
}

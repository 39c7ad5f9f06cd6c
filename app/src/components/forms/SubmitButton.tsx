import type { ReactNode } from 'react';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { OnlineButton } from './OnlineButton';
import type { FormStatus } from './useForm';

interface Props {
  form: FormStatus;
  label: string;
  destructive?: boolean;
}

export function SubmitButton({ form, label, destructive }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Notice message={form.failure} />
      <OnlineButton
        label={label}
        variant={destructive ? 'danger' : 'primary'}
        onPress={form.submit}
        busy={form.submitting}
      />
    </Column>
  );
}

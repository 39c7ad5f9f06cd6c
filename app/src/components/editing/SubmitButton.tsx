import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { OnlineButton } from './OnlineButton';
import type { FormStatus } from './useForm';

interface Props {
  form: FormStatus;
  label: string;
  destructive?: boolean;
  worksOffline?: boolean;
}

export function SubmitButton({ form, label, destructive, worksOffline }: Props): ReactNode {
  const Submit = worksOffline ? Button : OnlineButton;
  return (
    <Column gap="sm">
      <Notice urgent message={form.failure} />
      <Submit
        label={label}
        variant={destructive ? 'danger' : 'primary'}
        onPress={form.submit}
        busy={form.submitting}
      />
    </Column>
  );
}

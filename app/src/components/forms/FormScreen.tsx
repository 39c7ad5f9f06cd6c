import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect } from 'react';
import { askBeforeLeaving } from '../../utils/device/leaving';
import { StackScreen } from '../frame/screens';
import { useConfirm } from '../ui/Confirm';
import { SubmitButton } from './SubmitButton';
import type { FormStatus } from './useForm';

interface Props {
  title: string;
  form: FormStatus;
  submitLabel: string;
  /** Shown above the button. */
  summary?: ReactNode;
}

/** A screen with one form. Leaving it with unsaved changes asks first. */
export function FormScreen({
  title,
  form,
  submitLabel,
  summary,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  useEffect(() => (form.dirty ? askBeforeLeaving() : undefined), [form.dirty]);
  usePreventRemove(form.dirty && !form.submitting, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
    };
    if (await confirm({ ...question, destructive: true })) navigation.dispatch(data.action);
  });
  return (
    <StackScreen
      title={title}
      footer={
        <>
          {summary}
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      {children}
    </StackScreen>
  );
}

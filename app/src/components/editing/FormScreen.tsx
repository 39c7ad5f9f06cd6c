import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { StackScreen } from '../frame/screens';
import { SubmitButton } from './SubmitButton';
import type { FormStatus } from './useForm';

interface Props {
  title: string;
  form: FormStatus;
  submitLabel: string;
  /** Shown above the button. */
  summary?: ReactNode;
  destructive?: boolean;
  worksOffline?: boolean;
  onDiscard?: () => void;
}

const UNSAVED = { title: 'Discard your changes?', message: 'They have not been saved.', yes: 'Discard' };
const UNANSWERED = {
  title: 'Leave without saving again?',
  message: 'An earlier save got no answer, and may have gone through. Anything changed since then is lost.',
  yes: 'Leave',
};

/** A screen with one form. Leaving it with unsaved changes asks first. */
export function FormScreen({
  title,
  form,
  submitLabel,
  summary,
  destructive,
  worksOffline,
  onDiscard,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { setQuestion } = useLeaveGuard();
  const question = form.dirty && (form.unanswered ? UNANSWERED : UNSAVED);
  const onYes = useEffectEvent(() => onDiscard?.());
  useEffect(() => {
    if (!question) return undefined;
    setQuestion({ ...question, no: 'Keep editing', destructive: true, onYes: () => onYes() });
    return () => setQuestion(undefined);
  }, [question, setQuestion]);
  return (
    <StackScreen
      title={title}
      footer={
        <>
          {summary}
          <SubmitButton
            form={form}
            label={submitLabel}
            destructive={destructive}
            worksOffline={worksOffline}
          />
        </>
      }
    >
      {children}
    </StackScreen>
  );
}

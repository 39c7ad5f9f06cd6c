import type { ReactNode } from 'react';
import { useLeaveGuard } from '../frame/LeaveGuard';
import type { Question } from '../ui/Confirm';
import { ActionButton } from './ActionButton';

interface Props {
  label: string;
  question: Pick<Question, 'title' | 'message'>;
  worksOffline?: boolean;
  remove: () => Promise<unknown>;
  /** Where to go afterwards, if not one screen back. */
  onRemoved?: () => void;
}

export function RemoveButton({ label, question, worksOffline, remove, onRemoved }: Props): ReactNode {
  const { leave } = useLeaveGuard();
  return (
    <ActionButton
      label={label}
      worksOffline={worksOffline}
      icon="trash-2"
      variant="danger"
      question={{ ...question, yes: 'Delete', destructive: true }}
      action={() => remove().then(() => leave(onRemoved))}
    />
  );
}

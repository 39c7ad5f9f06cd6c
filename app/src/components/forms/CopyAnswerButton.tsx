import { CLIENT_LABELS, type Answer } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { formatDate } from '../../utils/format/dates';
import { alertWith, blankFilledBy } from '../../utils/forms/answers';
import { ActionButton } from '../editing/ActionButton';
import { Row } from '../ui/Layout';

interface Props {
  answer: Answer;
  clientId: string;
  flagged?: boolean;
}

/** Saves retyping an answer into the client's record. It asks first, since the question may have been reworded. */
export function CopyAnswerButton({ answer, clientId, flagged }: Props): ReactNode {
  const api = useApi();
  const client = useAppSelector((state) => state.records.clients[clientId]);
  const detail = client && (blankFilledBy(answer, client) ?? (flagged && alertWith(answer, client)));
  if (!detail) return null;
  const { field, value } = detail;
  const label = field === 'alert' ? 'Add to alert' : 'Copy to their record';
  return (
    <Row>
      <ActionButton
        label={label}
        fullLabel={`${label}: ${answer.label}`}
        icon="plus"
        variant="plain"
        question={{
          title: `Save as their ${CLIENT_LABELS[field].toLowerCase()}?`,
          message: field === 'birthDate' ? formatDate(value) : value,
          yes: 'Save',
        }}
        action={() => api('updateClient', { id: clientId, version: client.version, [field]: value })}
      />
    </Row>
  );
}

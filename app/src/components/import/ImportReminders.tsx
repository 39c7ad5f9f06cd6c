import type { Import } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { hasVisitsToCome } from '../../redux/import/selectors';
import { ActionButton } from '../editing/ActionButton';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';

export const REMINDER_QUESTION = 'Send reminders for imported visits?';
export const REMINDER_ADVICE =
  'Your old system may still send its own. If you agree, these clients are emailed before each visit, by your settings.';

/** Offers both answers until one is given, and then only the change to the other. */
export function ReminderButtons({
  record: { id, reminders },
  grow,
}: {
  record: Import;
  grow?: boolean;
}): ReactNode {
  const call = useApi();
  const answer = (wanted: boolean) => () => call('updateImport', { id, reminders: wanted });
  return (
    <>
      {reminders !== false && (
        <ActionButton
          grow={grow}
          label={reminders ? 'Stop reminders' : 'No reminders'}
          variant="plain"
          action={answer(false)}
        />
      )}
      {reminders !== true && (
        <ActionButton grow={grow} label="Send reminders" variant="soft" action={answer(true)} />
      )}
    </>
  );
}

export function ImportReminders({ record }: { record: Import }): ReactNode {
  const now = useNow();
  if (!hasVisitsToCome(record, now)) return null;
  const { reminders } = record;
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="strong">
          {reminders === null
            ? REMINDER_QUESTION
            : `Reminders are ${reminders ? 'on' : 'off'} for these visits`}
        </Text>
        <Text variant="small" color="muted">
          {reminders
            ? 'You and your clients are reminded as for any booking, by your settings.'
            : REMINDER_ADVICE}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <ReminderButtons record={record} grow />
      </Row>
    </Card>
  );
}

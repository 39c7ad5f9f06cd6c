import type { ReactNode } from 'react';
import type { ImportNeed } from '../../redux/import/needs';
import { useLinkTo } from '../frame/useLinkTo';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { REMINDER_ADVICE, REMINDER_QUESTION, ReminderButtons } from './ImportReminders';

export function ImportNeedRow({ need: { imported } }: { need: ImportNeed }): ReactNode {
  const linkTo = useLinkTo();
  return (
    <ActionRow
      leading={<IconDisc icon="bell" tone="info" />}
      title={REMINDER_QUESTION}
      detail={REMINDER_ADVICE}
      {...linkTo('ImportResult', { id: imported.id })}
    >
      <ReminderButtons record={imported} />
    </ActionRow>
  );
}

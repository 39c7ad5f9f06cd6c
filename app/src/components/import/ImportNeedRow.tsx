import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ImportNeed } from '../../redux/import/needs';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { REMINDER_ADVICE, REMINDER_QUESTION, ReminderButtons } from './ImportReminders';

export function ImportNeedRow({ need: { imported } }: { need: ImportNeed }): ReactNode {
  const navigation = useNavigation();
  return (
    <ActionRow
      leading={<IconDisc icon="bell" tone="info" />}
      title={REMINDER_QUESTION}
      detail={REMINDER_ADVICE}
      onPress={() => navigation.navigate('ImportResult', { id: imported.id })}
    >
      <ReminderButtons record={imported} />
    </ActionRow>
  );
}

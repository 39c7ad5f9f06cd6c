import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { DuplicateNeed } from '../../redux/clients/needs';
import { useApi } from '../../redux/hooks';
import { ActionButton } from '../editing/ActionButton';
import { OnlineButton } from '../editing/OnlineButton';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';

export function DuplicateNeedRow({ need: { newer, older } }: { need: DuplicateNeed }): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const compare = (): void => navigation.navigate('MergeClient', { id: newer.id, intoId: older.id });
  return (
    <ActionRow
      leading={<IconDisc icon="users" tone="info" />}
      title={`Same person? ${newer.fullName}`}
      detail={`Booked online as a new client, but may be ${older.fullName}, whom you have already.`}
    >
      <ActionButton
        label="Not the same"
        fullLabel={`Not the same: ${newer.fullName}`}
        variant="plain"
        action={() => api('updateClient', { id: newer.id, duplicateOfId: null })}
      />
      <OnlineButton label="Merge" fullLabel={`Merge: ${newer.fullName}`} variant="soft" onPress={compare} />
    </ActionRow>
  );
}

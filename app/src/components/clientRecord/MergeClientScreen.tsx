import { keptFirst, type Client } from '@wellness/core';
import { useMemo, type ReactNode } from 'react';
import {
  selectArchivedClients,
  selectClientsByName,
  selectLikelyDuplicate,
  selectRemainingClient,
} from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { ClientRow } from '../clients/ClientRow';
import { NobodyMatches } from '../clients/ClientList';
import { clientValuesOf } from '../clients/useClientForm';
import { useClientSearch } from '../clients/useClientSearch';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen, StackScreen } from '../frame/screens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LongList } from '../ui/LongList';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';
import { MergePreview } from './MergePreview';

function ChooseOther({ client, onChosen }: { client: Client; onChosen: (id: string) => void }): ReactNode {
  const clients = useAppSelector(selectClientsByName);
  const archived = useAppSelector(selectArchivedClients);
  const likely = useAppSelector((state) =>
    selectLikelyDuplicate(state, { ...clientValuesOf(client), id: client.id }),
  );
  // A duplicate has often been archived, to get it out of the way.
  const likelyFirst = useMemo(
    () => [...new Set([...(likely ? [likely] : []), ...clients, ...archived])],
    [likely, clients, archived],
  );
  const { found, box } = useClientSearch(likelyFirst);
  return (
    <StackScreen
      title="Merge clients"
      ownScroll
      toolbar={
        <>
          <Text>Which is the other record of {client.fullName}?</Text>
          <SearchBox {...box} />
        </>
      }
    >
      <LongList
        items={found.filter(({ id }) => id !== client.id)}
        keyOf={({ id }) => id}
        view={box.value}
        renderItem={(other) => <ClientRow client={other} onPress={() => onChosen(other.id)} />}
        empty={<NobodyMatches />}
      />
    </StackScreen>
  );
}

export function MergeClientScreen({ navigation, route }: ScreenProps<'MergeClient'>): ReactNode {
  const { leave } = useLeaveGuard();
  const client = useAppSelector((state) => selectRemainingClient(state, route.params.id));
  const other = useAppSelector((state) => selectRemainingClient(state, route.params.intoId ?? ''));
  const open = ({ id }: Client): void => leave(() => navigation.popTo('Client', { id }));
  if (!client) return <MissingScreen noun="client" />;
  if (!other) return <ChooseOther client={client} onChosen={(intoId) => navigation.setParams({ intoId })} />;
  if (other !== client)
    return (
      <MergePreview
        pair={keptFirst(client, other)}
        onMerged={open}
        onChooseAnother={() => navigation.setParams({ intoId: undefined })}
      />
    );
  // On another device, or here by a try whose answer was lost.
  return (
    <StackScreen title="Merge clients">
      <EmptyState icon="check" title="Merged" message={`These two are now one client, ${client.fullName}.`}>
        <Button label="Open client" onPress={() => open(client)} />
      </EmptyState>
    </StackScreen>
  );
}

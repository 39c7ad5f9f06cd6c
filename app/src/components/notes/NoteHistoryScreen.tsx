import type { ProgressNote } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector, useOffline } from '../../redux/hooks';
import { useHistory } from '../../redux/sync/history';
import type { ScreenProps } from '../../types/navigation';
import { StackScreen } from '../frame/screens';
import { Button } from '../ui/Button';
import { RowGroup, Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { AbsentNote } from './AbsentNote';
import { NoteRow } from './NoteRow';
import { useRevisions } from './useRevisions';

function EarlierVersions({ note }: { note: ProgressNote }): ReactNode {
  const offline = useOffline();
  const { items, failure, retry } = useRevisions(note.id, note.version);
  if (items?.length === 0) return <Text color="muted">This note has not been corrected.</Text>;
  if (items)
    return (
      <GrowingList
        items={items}
        renderItem={({ id, body, measures, writtenAt }) => (
          <NoteRow key={id} note={{ body, measures, createdAt: writtenAt }} />
        )}
      />
    );
  if (offline)
    return (
      <Notice
        tone="neutral"
        icon="cloud-off"
        message="Earlier versions are not saved on this device. They load once you are online."
      />
    );
  return failure ? (
    <Notice message={failure}>
      <Button label="Try again" variant="plain" onPress={retry} />
    </Notice>
  ) : (
    <Text color="muted">Loading earlier versions…</Text>
  );
}

export function NoteHistoryScreen({ route }: ScreenProps<'NoteHistory'>): ReactNode {
  const { id } = route.params;
  const note = useAppSelector((state) => state.records.progressNotes[id]);
  const history = useHistory('getNote', !note && { id });
  if (!note) return <AbsentNote title="Note history" history={history} />;
  const { body, measures, editedAt, createdAt } = note;
  return (
    <StackScreen title="Note history">
      <Section title="Now">
        <RowGroup>
          <NoteRow note={{ body, measures, createdAt: editedAt ?? createdAt }} />
        </RowGroup>
      </Section>
      <Section title="Earlier versions">
        <EarlierVersions note={note} />
      </Section>
    </StackScreen>
  );
}

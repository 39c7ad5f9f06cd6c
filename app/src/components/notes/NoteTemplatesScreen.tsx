import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTemplates } from '../../redux/notes/choices';
import type { ScreenProps } from '../../types/navigation';
import { AddButton } from '../frame/AddButton';
import { StackScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const PREVIEW_LENGTH = 80;

function previewOf(body: string): string {
  const letters = [...body.replace(/:?\s*\n\s*/g, ' · ').replace(/:$/, '')];
  return letters.length > PREVIEW_LENGTH ? `${letters.slice(0, PREVIEW_LENGTH).join('')}…` : letters.join('');
}

export function NoteTemplatesScreen({ navigation }: ScreenProps<'NoteTemplates'>): ReactNode {
  const linkTo = useLinkTo();
  const templates = useAppSelector(selectTemplates);
  return (
    <StackScreen
      title="Note templates"
      actions={<AddButton label="New template" onPress={() => navigation.navigate('NewNoteTemplate')} />}
    >
      <Text color="muted">
        While writing a note, tap Template to start from one of these. Changing one leaves earlier notes as
        they are.
      </Text>
      <RowGroup>
        {templates.map(({ id, name, body, hidden }) => (
          <ListRow
            key={id}
            title={name}
            detail={hidden ? 'Hidden' : previewOf(body)}
            {...linkTo('EditNoteTemplate', { id })}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}

import { useState, type ReactNode } from 'react';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { selectTextOf, type TextNews } from '../../redux/messages/texts';
import { contact } from '../../utils/device/contact';
import { ActionButton } from '../editing/ActionButton';

/** Opens the phone's own messages with the news typed in. It cannot know whether that is then sent. */
export function TextButton({ label, ...news }: TextNews & { label?: string }): ReactNode {
  const store = useAppStore();
  const client = useAppSelector((state) => state.records.clients[news.visit.clientId ?? '']);
  const [opened, setOpened] = useState(false);
  if (!client?.phone) return null;
  const { phone, fullName } = client;
  // "Opened" shows how far she has got in a list of clients to text.
  const short = opened ? 'Opened' : 'Text';
  return (
    <ActionButton
      worksOffline
      label={label ?? short}
      fullLabel={label ?? (opened ? `Opened a text to ${fullName}` : `Text ${fullName}`)}
      icon="message-circle"
      variant={opened && !label ? 'plain' : 'soft'}
      action={() => contact('text', phone, selectTextOf(store.getState(), news)).then(() => setOpened(true))}
    />
  );
}

import { useState, type ReactNode } from 'react';
import { contact, OPENS_ONLY_ON_A_TAP } from '../../utils/device/contact';
import { ActionButton } from '../editing/ActionButton';

interface Props {
  phone: string;
  /** Asks the server for the link, and gives the text that holds it. */
  write: () => Promise<string>;
}

/** Opens a text whose words must be fetched first. In a browser that takes a second tap. */
export function TextLinkButton({ phone, write }: Props): ReactNode {
  const [written, setWritten] = useState<string>();
  const fetchText = async (): Promise<void> => {
    const body = await write();
    if (OPENS_ONLY_ON_A_TAP) setWritten(body);
    else await contact('text', phone, body);
  };
  return (
    <ActionButton
      grow
      onlyReads
      worksOffline={!!written}
      label={written ? 'Open the text' : 'Text link'}
      icon="message-circle"
      variant={written ? 'primary' : 'soft'}
      action={written ? () => contact('text', phone, written) : fetchText}
    />
  );
}

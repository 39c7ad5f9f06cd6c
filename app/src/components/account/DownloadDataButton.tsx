import { routes } from '@wellness/core';
import { useEffect, type ReactNode } from 'react';
import { useApi, useAppStore } from '../../redux/hooks';
import { selectUnsentTexts } from '../../redux/notes/selectors';
import { forgetSavedFile, saveFile } from '../../utils/device/saveFile';
import { ActionButton } from '../editing/ActionButton';

const FILE = routes.exportAccount.givesFile;

export function DownloadDataButton(): ReactNode {
  const api = useApi();
  useEffect(() => forgetSavedFile, []);
  const store = useAppStore();
  const download = async (): Promise<void> => {
    const records = await api('exportAccount', {});
    // Joined as text, since parsing a large practice's file would take more memory than a phone has.
    const unsent = `{\n"unsentNotes": ${JSON.stringify(selectUnsentTexts(store.getState()))},`;
    await saveFile(FILE.name, FILE.type, unsent + records.slice(1));
  };
  return <ActionButton onlyReads label="Download my data" icon="download" variant="soft" action={download} />;
}

import { routes } from '@wellness/core';
import { useEffect, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { forgetSavedFile, saveFile } from '../../utils/device/saveFile';
import { ActionButton } from '../forms/ActionButton';

const FILE = routes.exportAccount.givesFile;

export function DownloadDataButton(): ReactNode {
  const api = useApi();
  useEffect(() => forgetSavedFile, []);
  const download = async (): Promise<void> => saveFile(FILE.name, FILE.type, await api('exportAccount', {}));
  return <ActionButton label="Download my data" icon="download" variant="soft" action={download} />;
}

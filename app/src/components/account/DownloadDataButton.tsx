import { useEffect, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { forgetSavedFile, saveFile } from '../../utils/device/saveFile';
import { ActionButton } from '../forms/ActionButton';

export function DownloadDataButton(): ReactNode {
  const api = useApi();
  useEffect(() => forgetSavedFile, []);
  const download = async (): Promise<void> =>
    saveFile('my-practice.json', 'application/json', JSON.stringify(await api('exportAccount', {}), null, 2));
  return <ActionButton label="Download my data" icon="download" variant="soft" action={download} />;
}

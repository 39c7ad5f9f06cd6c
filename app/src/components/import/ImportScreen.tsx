import { MAX_IMPORT_MB, type ImportKind } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { pickFile } from '../../utils/device/pickFile';
import { ActionButton } from '../editing/ActionButton';
import { StackScreen } from '../frame/screens';
import { IconDisc } from '../ui/Badges';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { EarlierImports } from './EarlierImports';
import { FileScreen } from './FileScreen';
import type { ChosenFile } from './useFileImport';

const KINDS: { kind: ImportKind; icon: IconName; title: string; detail: string }[] = [
  {
    kind: 'clients',
    icon: 'users',
    title: 'Clients',
    detail: 'A CSV or Excel list from your old booking system, a sheet of your own, or contacts (vCard).',
  },
  {
    kind: 'appointments',
    icon: 'calendar',
    title: 'Appointments',
    detail: 'Past and future, from a CSV or Excel file. Missing clients and services are added.',
  },
];

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<ChosenFile>();
  if (file) return <FileScreen file={file} onClose={() => setFile(undefined)} />;

  const choose = async (kind: ImportKind): Promise<void> => {
    const picked = await pickFile(MAX_IMPORT_MB * 2 ** 20).catch(() => {
      throw new Error('This file could not be opened. Save it on this device, and choose it again.');
    });
    if (!picked) return;
    if (!picked.bytes) throw new Error(`A file may be at most ${MAX_IMPORT_MB} MB. Split it, and try again.`);
    if (picked.bytes.length === 0) throw new Error('This file is empty.');
    setFile({ kind, name: picked.name, bytes: picked.bytes });
  };

  return (
    <StackScreen title="Import">
      <Text color="muted">
        You see everything before it is saved. No client is told, and you can undo it.
      </Text>
      {KINDS.map(({ kind, icon, title, detail }) => (
        <Card key={kind}>
          <Row>
            <IconDisc icon={icon} size={32} />
            <Text variant="strong">{title}</Text>
          </Row>
          <Text variant="small" color="muted">
            {detail}
          </Text>
          <ActionButton
            onlyReads
            label={`Choose a file of ${kind}`}
            variant="soft"
            action={() => choose(kind)}
          />
        </Card>
      ))}
      <EarlierImports />
    </StackScreen>
  );
}

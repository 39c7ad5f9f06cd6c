import { csv } from '../../server/test/support/importing';

/** Taps a button that opens the system's picker, and answers it. */
export async function chooseFile(user, kind, buffer, name = 'export.csv') {
  const [chooser] = await Promise.all([
    user.page.waitForEvent('filechooser'),
    user.tap(`Choose a file of ${kind}`),
  ]);
  user.taps++;
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer });
}

/** Imports a diary and undoes a list, and lists the screens about imports. */
export async function furnishImportScreens({ api }) {
  const undone = await api.createImport({ kind: 'clients', file: csv('Name', 'Imogen Hale') });
  await api.undoImport(undone);
  const file = csv(
    'Client,Email,Start,Service',
    'Bartholomew Okonkwo-Lindqvist,bart@,2030-09-02 10:00,Reiki',
    'Ada Byrne,,2030-09-02 10:30,Shiatsu',
  );
  const { id } = await api.createImport({ kind: 'appointments', file });
  return [
    ['dashboard with a question about reminders', '/'],
    ['import', '/settings/import'],
    ['import result', `/settings/import/${id}`],
    ['undoing an import', `/settings/import/${id}`, ['Undo this import']],
    ['undone import', `/settings/import/${undone.id}`],
  ];
}

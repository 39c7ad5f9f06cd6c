const csv = (...lines) => Buffer.from(lines.join('\n'));

export async function furnish({ api, mark }) {
  const diary = (day) => csv('Client,Date,Time', `${mark} guest,2030-10-${day},10:00`);
  const { id } = await api.createImport({ kind: 'appointments', file: diary('05') });
  const upload = { kind: 'appointments', file: diary('06'), dateOrder: 'dmy', columns: 'name,start,start' };
  return {
    examples: {
      previewImport: upload,
      createImport: upload,
      getImport: { id },
      updateImport: { id, reminders: true },
      undoImport: { id },
    },
    takenIds: { createImport: id },
  };
}

/** Only an imported client has details filled in by a later import. A merge passes the record of that on. */
export async function addToFormerClient({ api, mark, clientId }) {
  await api.createImport({ kind: 'clients', file: csv('Name', `${mark} newcomer`) });
  await api.createImport({ kind: 'clients', file: csv('Name,Phone', `${mark} newcomer,07700 900777`) });
  const newcomer = (await api.listClients()).items.find(({ fullName }) => fullName === `${mark} newcomer`);
  await api.mergeClient({ id: newcomer.id, intoId: clientId });
  const visit = `${mark} name,${mark}@example.com,2030-05-07,10:00`;
  await api.createImport({ kind: 'appointments', file: csv('Client,Email,Date,Time', visit) });
}

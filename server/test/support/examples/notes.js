const pain = (value) => [{ name: 'Pain', value, unit: '/10' }];

/** Leaves a corrected note with measures, and the mark of a deleted one. */
async function addHistory(api, clientId, mark) {
  const note = await api.createNote({ clientId, body: `${mark} first thought`, measures: pain(7) });
  await api.updateNote({ id: note.id, body: `${mark} second thought`, measures: pain(6) });
  await api.deleteNote(await api.createNote({ clientId, body: `${mark} mistake` }));
  return note;
}

export async function furnish({ api, mark }) {
  const client = await api.createClient({ fullName: `${mark} Measured` });
  const note = await addHistory(api, client.id, mark);
  const template = await api.createNoteTemplate({ name: mark, body: 'Seen:' });
  return {
    examples: {
      withdrawNotes: { ids: [note.id] },
      listNoteRevisions: { id: note.id },
      listMeasures: { id: client.id, cursor: '' },
      listNoteTemplates: {},
      createNoteTemplate: { name: 'Review', body: 'Since then:', hidden: false },
      updateNoteTemplate: { id: template.id, version: 1, name: 'Brief', body: 'Did:', hidden: true },
      deleteNoteTemplate: { id: template.id },
    },
    takenIds: { createNoteTemplate: template.id },
  };
}

export async function addToFormerClient({ api, clientId, mark }) {
  await addHistory(api, clientId, mark);
}

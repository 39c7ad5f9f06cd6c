const LONG_MEASURE = 'Left shoulder abduction in standing, with the elbow straight';

/** Adds a client with a course of measured visits, and lists screens as `furnishEveryScreen` does. */
export async function furnishNoteScreens({ api, service }) {
  const { id: clientId } = await api.createClient({ fullName: 'Philippa Szczepańska-Montgomery' });
  const visit = await api.createAppointment({
    clientId,
    serviceId: service.id,
    startsAt: '2030-05-20T09:00:00Z',
    overrideAvailability: true,
  });
  let note;
  for (const [index, day] of ['01-14', '02-04', '02-25', '04-01', '05-22'].entries())
    note = await api.createNote({
      clientId,
      appointmentId: index === 4 ? visit.id : undefined,
      body: index === 3 ? '' : 'Reaches further than last time, and sleeps on the right side.',
      measures: [
        { name: 'Pain', value: [8, 7, 5, 5, 3][index], unit: '/10' },
        { name: LONG_MEASURE, value: 95 + index * 17.5, unit: '°' },
      ],
      createdAt: `2030-${day}T10:00:00Z`,
    });
  await api.updateNote({ id: note.id, body: note.body.replace('right', 'left') });
  const [preset] = (await api.listNoteTemplates()).items;
  const client = `/clients/${clientId}`;
  return [
    ['measures', client, [/^Show table of Pain/]],
    ['search of notes', client, ['Search notes']],
    ['templates for a note', client, ['Template']],
    ['choice of measures', client, ['Add a measure']],
    ['note with measures', `/notes/${note.id}`],
    ['note history', `/notes/${note.id}/history`],
    ['note templates', '/settings/note-templates'],
    ['edit template', `/settings/note-templates/${preset.id}`],
    ['new template', '/settings/note-templates/new', ['Save']],
  ];
}

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { control, sees, startWorking, tab, tap, type } from '../support/phone';

const pain = (value) => ({ name: 'Pain', value, unit: '/10' });

test('a note from a template is measured, charted, corrected and found', async () => {
  const { api, client } = await startWorking();
  const createdAt = '2021-03-01T10:00:00Z';
  await api.createNote({ clientId: client.id, body: 'Épaule', measures: [pain(8)], createdAt });
  await tap(/New client: Zoë/);
  await tap('Template');
  await tap('SOAP');
  await screen.findByDisplayValue(/^Subjective:/);
  await tap('Add a measure');
  await tap('Pain (0–10)');
  await sees(/^Last: 8\/10/);
  await type('Pain (0–10)', '4,5');
  await tap('Add note');
  await sees('Down 3.5 since the first (8/10)');
  const chart = await control('img', /^Chart of Pain \(0–10\): 2 values/);
  fireEvent(
    chart.find(({ props }) => props.onLayout),
    'layout',
    { nativeEvent: { layout: { width: 300 } } },
  );
  await waitFor(() => expect(chart.findAllByType('RNSVGCircle').length).toBe(2));
  await tap('Show table of Pain (0–10)');
  await control('row', /4.5\/10/);

  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Edit note' }).length).toBe(2));
  await tap('Search notes');
  await type('Words in a note', 'epaule');
  await sees('Found in 1 of 2 notes');
  await tap('Edit note');
  await type('Pain (0–10)', '9');
  await tap('Save');
  await tap('Edited: show earlier versions');
  await sees('Pain: 8/10');
  expect((await api.listMeasures(client)).items).toMatchObject([pain(9), pain(4.5)]);
});

test('a preset template is edited', async () => {
  const { api } = await startWorking();
  await tab('Settings');
  await tap(/Note templates/);
  await tap(/^SOAP/);
  await type('Text', 'S:\nO:');
  await tap('Save');
  await sees('S · O');
  expect((await api.sync()).changes.noteTemplates).toMatchObject([{ name: 'SOAP', body: 'S:\nO:' }]);
});

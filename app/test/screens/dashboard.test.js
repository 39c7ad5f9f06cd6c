import { dayFromNow, londonTime } from '../support/days';
import { control, sees, seesNo, startWorking, tab, tap } from '../support/phone';

test('a new practice is shown its first steps, until it has had a visit', async () => {
  const { book } = await startWorking();
  await tap(/Let clients book themselves/);
  await control('switch', 'Deep tissue');
  await tap('Back');
  await sees('First steps');
  await book(londonTime(dayFromNow(-1), '10:00'));
  await sees('Needs you');
  await seesNo('First steps');
});

test('a debt is settled from the list of who owes what', async () => {
  const { api, book } = await startWorking();
  const { id } = await book(londonTime(dayFromNow(-1), '10:00'));
  await api.setCharge({ id, version: 1, chargeMinor: 3000 });
  await tap(/Income, balances/);
  await tap(/owed to you/);
  await tap('Owes £30.00');
  await tap(/^Settle/);
  await tap('Cash', 'radio');
  await tap('Save payment');
  await sees('Nothing owed');
});

test('the last note and tomorrow’s texts unfold, and the note folds again', async () => {
  const { api, book, client } = await startWorking();
  await api.createNote({ clientId: client.id, body: 'Left hip is tight' });
  await book(londonTime(dayFromNow(1), '10:00'));
  await tap(/Remind for tomorrow/);
  await control('button', 'Text Zoë Álvarez');
  await seesNo('Left hip is tight');
  await tap(/Last note/);
  await sees('Left hip is tight');
  await tab('Services');
  await tab('Dashboard');
  await control('button', /Last note/);
  await seesNo('Left hip is tight');
});

import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { withForm } from '../../../server/test/support/forms';
import { dayFromNow, londonTime } from '../support/days';
import { anonymous, choose, sees, startWorking, tab, tap, type } from '../support/phone';

const linkIn = (text) => ({ formToken: /\/book\/f\/([\w-]+)/.exec(text)[1] });

test('a form is built, and a service asks for it every year', async () => {
  const { api } = await startWorking();
  await tab('Settings');
  await tap(/^Forms/);
  await tap('Start a blank form');
  await type('Name', 'Check-in');
  await tap('Add a question');
  await tap(/^Several choices/);
  await type('Question', 'Where does it hurt?');
  await type('Choices', 'Neck\nBack');
  await tap('Flagged', 'switch');
  await tap('Save');
  await sees('1 question · No service asks for it');
  const [form] = (await api.listForms()).items;
  expect(form.questions).toMatchObject([{ kind: 'anyOf', choices: ['Neck', 'Back'], flagged: true }]);

  await tap('Back');
  await tab('Services');
  await tap(/Deep tissue/);
  await choose('Check-in');
  await tap('Ask every year', 'switch');
  await tap('Save');
  await waitFor(async () =>
    expect((await api.listServices()).items).toMatchObject([{ formId: form.id, formYearly: true }]),
  );
});

test('a missing form is texted or shared from the appointment, and its answers are read there', async () => {
  const { book, answer, responses } = await withForm({ ...(await startWorking()), anonymous });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await book(londonTime(dayFromNow(3), '10:00'));
  await tap(/Booked: Zoë/);
  await sees('Form missing');
  await tap('Text link');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  const texted = linkIn(decodeURIComponent(Linking.openURL.mock.lastCall[0]));
  expect((await anonymous.getPublicForm(texted)).fullName).toBe('Zoë Álvarez');

  await tap('QR code');
  await tap('Share link');
  await waitFor(() => expect(share).toHaveBeenCalled());
  await answer(linkIn(share.mock.lastCall[0].message));
  await sees('Answers received');
  await tap('Back');
  await sees('Almond oil');
  expect(screen.queryByText('Form missing')).toBeNull();
  await tap(/^All 13 answers/);
  await sees(/^Signed by Inês Signer/);
  await waitFor(async () => expect(await responses()).toMatchObject([{ read: true }]));
});

test('answers are marked as read on the appointment, and copied to the alert and the record', async () => {
  const practice = await withForm({ ...(await startWorking()), anonymous });
  const { api, book, client, answer, newLink, responses } = practice;
  await book(londonTime(dayFromNow(3), '10:00'));
  await answer(await newLink(), { born: '1990-03-27', pregnant: false });
  await tap(/Booked: Zoë/);
  await tap('Mark as read');
  await waitFor(async () => expect(await responses()).toMatchObject([{ read: true }]));

  await tap(/^All 13 answers/);
  for (const copy of [/^Add to alert: .*allergies/, /^Add to alert: Do any/, /^Copy to their record: Date/]) {
    await tap(copy);
    await tap('Save');
    await waitFor(() => expect(screen.queryAllByRole('button', { name: copy }).length).toBe(0));
  }
  expect(screen.queryByRole('button', { name: /^Add to alert/ })).toBeNull();
  expect(await api.getClient(client)).toMatchObject({
    alert: 'Almond oil; Diabetes, Epilepsy',
    birthDate: '1990-03-27',
  });
});

test('a saved form opens as its clients see it', async () => {
  const { slug, form } = await withForm({ ...(await startWorking()), anonymous });
  await tab('Settings');
  await tap(/^Forms/);
  await tap(/^Massage intake/);
  Linking.openURL.mockResolvedValueOnce(true);
  await tap('Preview');
  const address = `${process.env.TEST_SERVER}/book/${slug}/forms/${form.id}`;
  await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith(address));
});

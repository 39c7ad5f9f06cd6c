import { expect, test } from 'vitest';
import { ONLINE } from './support/apiClient';
import { startPractice } from './support/testServer';

test('a service keeps its colour through other changes, and clients never get it', async () => {
  const { api, anonymous, service, slug } = await startPractice(ONLINE);
  const { id } = service;
  expect(service.color).toBeNull();
  await api.updateService({ id, color: 'purple' });
  await api.updateService({ id, name: 'Sports massage' });
  expect((await api.sync()).changes.services).toMatchObject([{ color: 'purple' }]);
  const shown = JSON.stringify(await anonymous.getPublicPractice({ slug }));
  expect(shown).toContain('Sports massage');
  expect(shown).not.toContain('purple');

  expect(await api.updateService({ id, color: '#ff0000' })).toMatchObject({
    fields: { color: expect.stringContaining('Choose one of orange') },
  });
  expect((await api.updateService({ id, color: null })).color).toBeNull();
});

import { expect, test } from 'vitest';
import { startPractice } from './support/testServer';

test('every page of a printed record names its client, whose name stays text in the style sheet', async () => {
  const { api } = await startPractice();
  const fullName = "Zoë O'Neill </style> 🌿";
  const { text } = await api.getClientRecord(await api.createClient({ fullName }));
  const [, escaped] = /@bottom-left\{content:'((?:\\[\da-f]+ )+)'/.exec(text);
  const shown = escaped.replace(/\\(\w+) /g, (_, code) => String.fromCodePoint(parseInt(code, 16)));
  expect(shown).toBe(`Record of ${fullName}`);
  expect(text.match(/<\/style>/g)).toHaveLength(1);
});

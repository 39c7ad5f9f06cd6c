import { ESLint } from 'eslint';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const eslint = new ESLint({ cwd: join(import.meta.dirname, '../../..') });

async function isRefused(jsx, filePath = 'server/src/portal/pages/When.tsx') {
  const code = `export const sample = (name: string, say: (id: string) => string): unknown => ${jsx};`;
  const [{ messages, fatalErrorCount }] = await eslint.lintText(code, { filePath });
  expect(fatalErrorCount).toBe(0);
  return messages.some(({ ruleId }) => ruleId === 'no-restricted-syntax');
}

test.each([
  '<p>Hello</p>',
  '<p>{name} min</p>',
  '<a aria-label="Next" />',
  "<p>{name || 'your client'}</p>",
  '<p>{`Booking with ${name}`}</p>',
  '<p>{`${name} is full.`}</p>',
  '<p>{`${name} min`}</p>',
])('loose text is refused in a page, a mail and a document: %s', async (jsx) => {
  const others = ['server/src/messages/MailLayout.tsx', 'server/src/documents/receiptPage.tsx'];
  for (const file of [undefined, ...others]) expect(await isRefused(jsx, file)).toBe(true);
});

test('the catalogue, classes, addresses and punctuation are not loose text', async () => {
  const jsx = '<a className="button soft" href={`${name}/move`}>← {say(\'booking.move\')} · {name}</a>';
  expect(await isRefused(jsx)).toBe(false);
});

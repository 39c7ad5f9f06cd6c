import { ESLint } from 'eslint';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const eslint = new ESLint({ cwd: join(import.meta.dirname, '../../..') });

/** The rules that `code` breaks, if it stood in place of a file that the project has. */
async function brokenRules(code, filePath = 'app/src/components/ui/Card.tsx') {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(code, { filePath });
  expect(fatalErrorCount).toBe(0);
  return messages.map(({ ruleId }) => ruleId);
}

const component = (jsx) => `
  import type { ReactNode } from 'react';
  import { View } from 'react-native';
  import { Screen } from './Screen';
  import { Text } from './Text';

  export function Sample({ name, count, children }: { name: string; count: number; children: ReactNode }): ReactNode {
    return ${jsx};
  }`;

test.each([
  '<View>Hello</View>',
  "<View><Text />{' '}\n<Text /></View>",
  '<View><Text /> <Text /></View>',
  '<View>\n&nbsp;\n</View>',
  '<View>{name}</View>',
  '<View>{`${count} visits`}</View>',
  '<View>{count && <Text />}</View>',
  "<View>{count ? <Text /> : 'None'}</View>",
  '<View>{[name].map((each) => each.trim())}</View>',
  '<View><>{name}</></View>',
  '<>Hello</>',
  '<Text><View>Hello</View></Text>',
  '<Screen>Hello</Screen>',
  '<Screen footer="Hello" />',
  '<Screen footer={count && <Text />} />',
])('text outside Text is refused: %s', async (jsx) => {
  expect(await brokenRules(component(jsx))).toContain('phone/no-raw-text');
});

test.each([
  "<Text>Hello{' '}\n{name}, {count}</Text>",
  '<Text>{count > 0 && <>and {count} more</>}</Text>',
  '<View>\n  <Text />\n  {/* A comment */}\n</View>',
  '<View>{name && <Text />}{count > 0 && <Text />}</View>',
  '<View>{children ?? <Text />}</View>',
  '<Screen title={name} footer={children} />',
])('this is allowed: %s', async (jsx) => {
  expect(await brokenRules(component(jsx))).not.toContain('phone/no-raw-text');
});

test("the server's pages are HTML, and exempt", async () => {
  const { rules } = await eslint.calculateConfigForFile('server/src/Page.tsx');
  expect(rules).not.toHaveProperty(['phone/no-raw-text']);
});

test("only ui/Modal may use React Native's Modal", async () => {
  const code = "import { Modal } from 'react-native';";
  expect(await brokenRules(code)).toContain('no-restricted-imports');
  expect(await brokenRules(code, 'app/src/components/ui/Modal.tsx')).not.toContain('no-restricted-imports');
});

import { expect, test } from 'vitest';
import { safeFileName } from '../../src/utils/format/fileNames';

test.each([
  ['Record of Ravi s/o Kumar.pdf', 'Record of Ravi s-o Kumar.pdf'],
  ['Record of Zoë O’Brien (Jr.).pdf', 'Record of Zoë O’Brien (Jr.).pdf'],
  ['Record of प्रिया 李.pdf', 'Record of प्रिया 李.pdf'],
  ['Jo "JJ" #2: 50%?\\\n[old].pdf', 'Jo -JJ- -2- 50- -old.pdf'],
  ['../../secret.pdf', 'secret.pdf'],
  ['🙂.pdf', 'File.pdf'],
  [`${'𠮷'.repeat(120)}.pdf`, `${'𠮷'.repeat(60)}.pdf`],
])('%j is shared as %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

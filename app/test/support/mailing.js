import { waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

// The app reads its address once, so a test imports this before it.
process.env.TEST_SERVER = process.env.TEST_MAILING_SERVER;

/** Waits until the last mail to an address matches, and gives the match. */
export const mailTo = (address, pattern) =>
  waitFor(() => {
    const mail = readFileSync(join(process.env.TEST_INBOX, address), 'utf8');
    expect(mail).toMatch(pattern);
    return pattern.exec(mail);
  });

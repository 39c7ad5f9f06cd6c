import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { readSettings, type Settings } from './base/settings';
import { afterPostgresRestore } from './hosting/backups/afterPostgresRestore';
import { backUp } from './hosting/backups/backUp';
import { restore } from './hosting/backups/restore';
import { moveToPostgres } from './hosting/moveToPostgres';
import { printResetLink } from './hosting/resetLinkCommand';
import { serve } from './serve';

const HELP = `Usage: wellness-server [command]

  serve               Serve the API, the web app and the booking pages (the default)
  backup [file]       Write a verified copy of the SQLite database
  restore <file>      Replace the SQLite database with a backup, with the server stopped
  move-to-postgres    Copy the SQLite database into the empty database at DATABASE_URL
  after-restore       Make a restored PostgreSQL database safe to serve
    --force           Even though the DATA_DIR that its server used is lost
  reset-link <email>  Print a link with which that account's owner sets a new password
  --help, --version

Settings come from the environment. See docs/hosting.md.

  HOST, PORT          127.0.0.1, 4000
  DATA_DIR            ./data
  DATABASE_URL        Use PostgreSQL
  PUBLIC_URL          The base of mailed links
  SMTP_URL, MAIL_FROM Without them no mail is sent, only written to DATA_DIR/mail
  FCM_CREDENTIALS     A Firebase service-account file, for push
  TRUST_PROXY         on or off
  REGISTRATION        open or closed
  RATE_LIMITS         on or off
  LOG_LEVEL           debug, info, warn, error or silent`;

interface Command {
  /** How many arguments it may be given. */
  operands: number[];
  takesForce?: true;
  run: (settings: Settings, operand: string, force?: boolean) => Promise<string>;
}

const COMMANDS = new Map<string, Command>([
  [
    'serve',
    {
      operands: [0],
      run: async (settings) => `Ready at ${await serve(settings, join(import.meta.dirname, 'web'))}`,
    },
  ],
  [
    'backup',
    {
      operands: [0, 1],
      run: async (settings, file) => `Wrote and verified ${await backUp(settings, Date.now(), file)}`,
    },
  ],
  ['restore', { operands: [1], run: (settings, file) => restore(settings, Date.now(), file) }],
  ['reset-link', { operands: [1], run: (settings, email) => printResetLink(settings, email, Date.now()) }],
  ['move-to-postgres', { operands: [0], run: (settings) => moveToPostgres(settings, Date.now()) }],
  [
    'after-restore',
    {
      operands: [0],
      takesForce: true,
      run: (settings, _, force) => afterPostgresRestore(settings, Date.now(), force),
    },
  ],
]);

async function main(): Promise<string> {
  const options = {
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
    force: { type: 'boolean' },
  } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (values.help) return HELP;
  if (values.version) return version;
  const [name = 'serve', ...operands] = positionals;
  const command = COMMANDS.get(name);
  if (!command?.operands.includes(operands.length))
    throw new Error(`"${positionals.join(' ')}" is not a complete command. See --help.`);
  if (values.force && !command.takesForce) throw new Error(`${name} does not take --force. See --help.`);
  return command.run(readSettings(process.env), operands[0] ?? '', values.force);
}

try {
  console.log(await main());
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exit(1);
}

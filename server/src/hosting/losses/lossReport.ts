import { writeFile } from 'node:fs/promises';
import type { PractitionerRow } from '../../base/database/practitioners';
import type { Database } from '../../base/database/tables';
import type { Settings } from '../../base/settings';
import { datedFile } from '../backups/backupFiles';

export interface Loss {
  practitionerId: string;
  /** What it is counted under, such as "time off". */
  of: string;
  line: string;
}

export interface Comparison {
  losses: Loss[];
  /** The accounts that are newer than the backup. */
  newAccounts: PractitionerRow[];
  /** The records for which the replaced file could not be read. */
  uncompared: string[];
}

function groupBy(losses: Loss[], key: 'practitionerId' | 'of'): Map<string, Loss[]> {
  const groups = new Map<string, Loss[]>(losses.map((loss) => [loss[key], []]));
  for (const loss of losses) groups.get(loss[key])?.push(loss);
  return groups;
}

function sectionOf(
  { displayName, email, timeZone }: PractitionerRow,
  isNew: boolean,
  losses: Loss[],
): string {
  return [
    `${displayName} <${email}> (${timeZone})`.trim(),
    ...(isNew ? ['This account is newer than the backup, and must be created again.'] : []),
    ...[...groupBy(losses, 'of')].flatMap(([of, group]) => [
      `Lost in ${of}: ${group.length}`,
      ...group.map(({ line }) => `- ${line}`),
    ]),
  ].join('\n');
}

export interface LossReport {
  /** A section for each practitioner who lost something. It names clients. */
  sections: string[];
  bookings: number;
  /** Says what the sections leave out, if anything. */
  gap?: string;
}

function gapOf(comparison?: Comparison): string | undefined {
  if (!comparison)
    return 'What was saved after the backup is lost, and cannot be listed. Tell every practitioner.';
  if (comparison.uncompared.length === 0) return undefined;
  return `What was lost in ${comparison.uncompared.join(', ')} cannot be listed. Tell every practitioner.`;
}

export async function lossReportOf(
  restored: Database,
  ofScrubbing: Loss[],
  comparison?: Comparison,
): Promise<LossReport> {
  const { losses = [], newAccounts = [] } = comparison ?? {};
  const byAccount = groupBy([...losses, ...ofScrubbing], 'practitionerId');
  const accounts = await restored.selectFrom('practitioners').selectAll().orderBy('email').execute();
  const sections = [...accounts.filter(({ id }) => byAccount.has(id)), ...newAccounts].map((account) =>
    sectionOf(account, newAccounts.includes(account), byAccount.get(account.id) ?? []),
  );
  return {
    sections,
    bookings: losses.filter(({ of }) => of === 'appointments').length,
    gap: gapOf(comparison),
  };
}

/** Gives what to print. Clients' details go into a private file, since what a command prints often ends up in a log. */
export async function writeLossReport(
  settings: Settings,
  now: number,
  { sections, bookings, gap }: LossReport,
): Promise<string> {
  if (sections.length === 0)
    return gap ?? 'No booking, client, note, payment or form was lost. Nor was any other record or setting.';
  const file = await datedFile(settings, 'lostBookings', now);
  await writeFile(file, `${sections.join('\n\n')}\n`, { mode: 0o600, flush: true });
  return gap
    ? `${gap}\nThe part that is known is in ${file}, which names clients.`
    : `Bookings lost or changed back: ${bookings}. Practitioners to tell: ${sections.length}. What each lost is in ${file}, which names clients.`;
}

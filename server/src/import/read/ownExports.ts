import type { ImportKind } from '@wellness/core';
import { compactHeading } from './headings';
import type { Layout } from './layout';
import { unreadable } from './sheet';

/** Each of this product's CSV files, by headings that no other file has together. */
const OWN_HEADINGS = {
  clients: ['getsemails', 'clientid'],
  appointments: ['utcoffset', 'classcapacity', 'clientid'],
  notes: ['measures', 'corrected', 'clientid'],
  payments: ['receipt', 'voidedamount', 'clientid'],
  balances: ['owes', 'incredit', 'clientid'],
};

/** Whether this product wrote the file. Refuses one of another kind, whose rows would pass for visits or clients. */
export function checkOwnExport({ columns }: Layout, kind: ImportKind): boolean {
  const headings = columns.map(({ heading }) => compactHeading(heading));
  const [holds] =
    Object.entries(OWN_HEADINGS).find(([, own]) => own.every((each) => headings.includes(each))) ?? [];
  if (!holds || holds === kind) return !!holds;
  throw unreadable(
    holds === 'clients' || holds === 'appointments'
      ? `This is this app’s export of ${holds}. Import it as ${holds}.`
      : `This is this app’s export of ${holds}, which cannot be imported. Choose ${kind}.csv instead.`,
  );
}

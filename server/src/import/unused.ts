import { sql, type RawBuilder } from 'kysely';
import type { Table } from '../base/database/tables';
import { links } from '../bookingLinks/links';
import { clientMerges } from '../clients/merges';
import { formLinks } from '../forms/formLinks';
import type { ImportRow } from '../importHistory/imports';
import { importChanges } from '../importHistory/sources';
import { notes } from '../notes/notes';
import { SYNCED_TABLES } from '../sync/syncedRecords';
import { ImportedIds } from './importedIds';

export type Undone = 'appointments' | 'classes' | 'clients' | 'services' | 'places';

/** The columns by which other rows refer to one of these. */
const REFERENCES: Record<Undone, string[]> = {
  appointments: ['appointmentId'],
  classes: ['classId', 'movedFromClassId'],
  clients: ['clientId'],
  services: ['serviceId', 'serviceIds'],
  places: ['placeId'],
};

const REFERRING: Table[] = [...SYNCED_TABLES, clientMerges, formLinks, links, importChanges];

/** An import's own notes are no sign of use until somebody edits them. */
export const isOwnNote = (ids: ImportedIds): RawBuilder<boolean> => sql`(${ids.owns()} and version = 1)`;

function referenceFrom(table: Table, column: string, name: Undone, ids: ImportedIds): RawBuilder<boolean> {
  const conditions =
    column === 'serviceIds'
      ? [
          sql`other."practitionerId" = own."practitionerId"`,
          sql`other."serviceIds" like '%' || own.id || '%'`,
        ]
      : [sql`other.${sql.ref(column)} = own.id`];
  // Not every table has an index on its appointment.
  if (name === 'appointments' && 'clientId' in table.columns)
    conditions.push(sql`other."clientId" = own."clientId"`);
  if (table === (notes as Table)) conditions.push(sql`not ${isOwnNote(ids)}`);
  return sql`exists (select 1 from ${sql.table(table.name)} as other where ${sql.join(conditions, sql` and `)})`;
}

// Neither a later import that has been undone again, nor deleting a client, is a use of the visits that it revised.
const UNTOUCHED_VISIT = sql`(own.version = 1 or (own.version = 2 and own."clientId" is null)
    or own.version = coalesce((select version from "visitSources" where "appointmentId" = own.id), 0))
  and own."chargeMinor" is null and own."packId" is null and own."paidMinor" = 0
  and not exists (select 1 from payments where "appointmentId" = own.id)`;

/** A merge is a use of both clients' histories, though it edits no visit. */
const mergedSince = ({ createdAt, startStamp }: ImportRow): RawBuilder<boolean> =>
  sql`exists (select 1 from "clientMerges" as merged
    where (merged."clientId" = own."clientId" or merged."formerId" = own."clientId") and merged."createdAt" >= ${createdAt}
      and not exists (select 1 from deletions
        where resource = 'clients' and id = merged."formerId" and stamp <= ${startStamp}))`;

/** Whether the row called `own` is unedited, and nothing refers to it. Any table that could is asked. */
export function isUnused(name: Undone, imported: ImportRow): RawBuilder<boolean> {
  const ids = new ImportedIds(imported.idPrefix);
  const references = REFERRING.flatMap((table) =>
    REFERENCES[name]
      .filter((column) => column in table.columns)
      .map((column) => referenceFrom(table, column, name, ids)),
  );
  const unedited =
    name === 'appointments' ? sql`${UNTOUCHED_VISIT} and not ${mergedSince(imported)}` : sql`own.version = 1`;
  return sql`(${unedited} and not (${sql.join(references, sql` or `)}))`;
}

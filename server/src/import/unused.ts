import { sql, type RawBuilder } from 'kysely';
import type { Table } from '../base/database/tables';
import { links } from '../bookingLinks/links';
import { clientMerges } from '../clients/merges';
import { formLinks } from '../forms/formLinks';
import { filledDetails } from '../importHistory/tables';
import { notes } from '../notes/notes';
import { SYNCED_TABLES } from '../sync/syncedRecords';
import type { ImportedIds } from './importedIds';

export type Undone = 'appointments' | 'classes' | 'clients' | 'services' | 'places';

/** The columns by which other rows refer to one of these. */
const REFERENCES: Record<Undone, string[]> = {
  appointments: ['appointmentId'],
  classes: ['classId', 'movedFromClassId'],
  clients: ['clientId'],
  services: ['serviceId', 'serviceIds'],
  places: ['placeId'],
};

const REFERRING: Table[] = [...SYNCED_TABLES, clientMerges, formLinks, links, filledDetails];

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

// Deleting a client revises their visits, which is no use of those.
const UNTOUCHED_VISIT = sql`(own.version = 1 or (own.version = 2 and own."clientId" is null))
  and own."chargeMinor" is null and own."packId" is null and own."paidMinor" = 0
  and not exists (select 1 from payments where "appointmentId" = own.id)`;

/** Whether the row called `own` is unedited, and nothing refers to it. Any table that could is asked. */
export function isUnused(name: Undone, ids: ImportedIds): RawBuilder<boolean> {
  const references = REFERRING.flatMap((table) =>
    REFERENCES[name]
      .filter((column) => column in table.columns)
      .map((column) => referenceFrom(table, column, name, ids)),
  );
  const unedited = name === 'appointments' ? UNTOUCHED_VISIT : sql`own.version = 1`;
  return sql`(${unedited} and not (${sql.join(references, sql` or `)}))`;
}

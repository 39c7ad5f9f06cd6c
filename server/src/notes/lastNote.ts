import { NOTE_KINDS } from '@wellness/core';
import { sql, type Expression, type RawBuilder } from 'kysely';

// Core's `timeOfNote`. The index `notes_by_visit` holds this very expression.
const TIME_OF_NOTE = sql`case when "visitAt" < "createdAt" then "visitAt" else "createdAt" end`;

/** The id of the note that core's `lastNoteOf` chooses among a client's, or null if they have none. */
export function lastNoteIdOf(clientId: Expression<unknown> | string): RawBuilder<string | null> {
  const lastOfEachKind = NOTE_KINDS.map(
    (kind) => sql`(select id from "progressNotes" where "clientId" = ${clientId} and kind = ${sql.lit(kind)}
      order by ${TIME_OF_NOTE} desc, "createdAt" desc, id desc limit 1)`,
  );
  return sql`coalesce(${sql.join(lastOfEachKind)})`;
}

import { sql } from 'kysely';
import { rowsAfter, type Position } from '../base/database/paging';
import type { Context } from '../base/runtime/context';
import { writePractice } from '../base/runtime/writePractice';
import { imports, type ImportRow } from '../importHistory/imports';
import { skipPassedReminders } from '../messages/reminders';
import { ImportedIds } from './importedIds';

const ROWS_PER_STEP = 500;

/** Lets an import's upcoming visits be reminded of, or holds that back. One whose moment has passed is not sent. */
export async function setReminders(context: Context, row: ImportRow, wanted: boolean): Promise<ImportRow> {
  const { practitionerId } = row;
  const doneFor = wanted ? null : sql<number>`"startsAt"`;
  let after: Position = { time: context.now(), id: '' };
  await context.heavyWork.repeat(practitionerId, () =>
    writePractice({ context, practitionerId, quietly: true }, async ({ db, now }) => {
      const own = db
        .selectFrom('appointments')
        .select(['id', 'startsAt'])
        .select(
          sql<number | null>`(select "startsAt" from "visitSources" where "appointmentId" = id)`.as(
            'imported',
          ),
        )
        .where('practitionerId', '=', practitionerId);
      const rows = await rowsAfter(own, 'startsAt', after, ROWS_PER_STEP).execute();
      // A visit that has been moved here is reminded of like any other.
      const unmoved = rows.filter(
        ({ id, startsAt, imported }) =>
          id.startsWith(row.idPrefix) && (imported ?? ImportedIds.startOf(id)) === startsAt,
      );
      if (unmoved.length > 0) {
        const these = sql<boolean>`id in (${sql.join(unmoved.map(({ id }) => id))})`;
        await db
          .updateTable('appointments')
          .set({ remindedFor: doneFor, clientRemindedFor: doneFor })
          .where(these)
          .execute();
        await skipPassedReminders(db, now, these);
      }
      const last = rows[ROWS_PER_STEP - 1];
      if (last) after = { time: last.startsAt, id: last.id };
      return !!last;
    }),
  );
  return writePractice({ context, practitionerId }, (write) =>
    imports.update(write, row, { reminders: Number(wanted) }),
  );
}

import { sql } from 'kysely';
import type { Context } from '../base/runtime/context';
import { writePractice } from '../base/runtime/writePractice';
import { imports, type ImportRow } from '../importHistory/imports';
import { skipPassedReminders } from '../messages/reminders';
import { ImportedIds } from './importedIds';

const ROWS_PER_STEP = 500;

/** Lets an import's upcoming visits be reminded of, or holds that back. One whose moment has passed is not sent. */
export async function setReminders(context: Context, row: ImportRow, wanted: boolean): Promise<ImportRow> {
  const { practitionerId } = row;
  const ids = new ImportedIds(row.idPrefix);
  const doneFor = wanted ? null : sql<number>`"startsAt"`;
  let after = '';
  await context.heavyWork.repeat(practitionerId, () =>
    writePractice({ context, practitionerId, quietly: true }, async ({ db, now }) => {
      // Ids sort by the start that was imported. A visit that has been moved since is reminded of like any other.
      const from = after || ids.ofVisit(now - (now % 60_000), 0);
      const own = db
        .selectFrom('appointments')
        .select(['id', 'startsAt'])
        .where('practitionerId', '=', practitionerId);
      const rows = await own.where(ids.owns(from)).orderBy('id').limit(ROWS_PER_STEP).execute();
      const unmoved = rows.filter(({ id, startsAt }) => ImportedIds.startOf(id) === startsAt);
      if (unmoved.length > 0) {
        const these = sql<boolean>`id in (${sql.join(unmoved.map(({ id }) => id))})`;
        await db
          .updateTable('appointments')
          .set({ remindedFor: doneFor, clientRemindedFor: doneFor })
          .where(these)
          .execute();
        await skipPassedReminders(db, now, these);
      }
      after = rows[ROWS_PER_STEP - 1]?.id ?? '';
      return after !== '';
    }),
  );
  return writePractice({ context, practitionerId }, (write) =>
    imports.update(write, row, { reminders: Number(wanted) }),
  );
}

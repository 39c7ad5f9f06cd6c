import { sql, type Kysely } from 'kysely';
import { runStatements } from './statements';

const MERGE_HEADING = 'Kept from a second record, which was merged into this one:';
const IMPORT_HEADING = 'Kept from an imported file:';

/**
 * An import's notes have ids that begin with its prefix, and go on with their row of the file. Kept details begin
 * with a heading, and go on in further notes where they are long: in the same row, or a millisecond earlier each.
 */
const NOTE_KINDS = [
  `alter table "progressNotes" add column kind text not null default 'written'`,
  `update "progressNotes" set kind = 'imported' where substr(id, 1, 24) in (select "idPrefix" from imports)`,
  `update "progressNotes" set kind = 'details' where kind = 'imported' and "appointmentId" is null
    and substr(id, 1, 33) in (select substr(id, 1, 33) from "progressNotes" where body like '${IMPORT_HEADING}%')`,
  `update "progressNotes" set kind = 'details' where id in (
    select part.id from "progressNotes" head join "progressNotes" part on part."clientId" = head."clientId"
      and part."createdAt" between head."createdAt" - 3 and head."createdAt" and part."appointmentId" is null
    where head.body like '${MERGE_HEADING}%' and (part.id = head.id or part."createdAt" < head."createdAt"))`,
  `create index notes_by_visit on "progressNotes" ("clientId", kind,
    (case when "visitAt" < "createdAt" then "visitAt" else "createdAt" end), "createdAt", id)`,
];

interface Question {
  id: string;
  label: string;
  choices?: string[];
  watchFor?: string[];
}

/** The yoga starter form asks for leave to touch. If that was reworded past telling, every answer is watched for. */
function withRefusalWatched(question: Question): Question {
  const { id, label, choices } = question;
  if (id !== 'touch' || !choices) return question;
  const asksLeave = /^(may|can)\b/i.test(label);
  return {
    ...question,
    watchFor: choices.filter((choice) => !(asksLeave && /^yes\W*(please)?$/i.test(choice))),
  };
}

async function watchForRefusedTouch(db: Kysely<unknown>, name: string): Promise<void> {
  const table = sql.table(name);
  const { rows } = await sql<{ id: string; questions: string }>`
    select id, questions from ${table} where questions like '%"id":"touch"%'`.execute(db);
  for (const { id, questions } of rows) {
    const watched = JSON.stringify((JSON.parse(questions) as Question[]).map(withRefusalWatched));
    await sql`update ${table} set questions = ${watched} where id = ${id}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [...NOTE_KINDS, `alter table "clientMails" add column "formId" text`]);
  for (const table of ['forms', 'formWordings']) await watchForRefusedTouch(db, table);
}

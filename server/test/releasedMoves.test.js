import Sqlite from 'better-sqlite3';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SQLITE, startServer, temporaryFolder } from './support/testServer';

/** Upgrades 0.3.0's database after a client's move in it has had these sequels, each as `kind detail actor`. */
async function upgradeAfter(sequels) {
  const DATA_DIR = temporaryFolder();
  const file = join(DATA_DIR, 'practice.sqlite');
  copyFileSync(join(import.meta.dirname, 'fixtures', '0.3.0.sqlite'), file);
  const old = new Sqlite(file);
  const move = old.prepare(`select * from activity where detail = 'moved'`).get();
  old.prepare(`delete from activity where "appointmentId" = ? and id <> ?`).run(move.appointmentId, move.id);
  old.prepare(`update appointments set status = 'confirmed' where id = ?`).run(move.appointmentId);
  const names = Object.keys(move);
  const insert = old.prepare(`insert into activity values (${names.map((name) => `@${name}`)})`);
  for (const [index, sequel] of sequels.entries()) {
    const [kind, detail, actor] = sequel.split(' ');
    insert.run({ ...move, id: crypto.randomUUID(), at: move.at + index + 1, kind, detail, actor });
  }
  old.close();
  const { db } = await startServer({ env: { DATA_DIR, ...SQLITE } });
  const moves = await db
    .selectFrom('activity')
    .select('detail')
    .where('appointmentId', '=', move.appointmentId)
    .where('actor', '=', 'client')
    .orderBy('at')
    .execute();
  const { refusedStart } = await db
    .selectFrom('appointments')
    .select('refusedStart')
    .where('id', '=', move.appointmentId)
    .executeTakeFirstOrThrow();
  return [moves.map(({ detail }) => detail), refusedStart === move.startsAt];
}

const MOVED = 'changed moved client';
const ACCEPTED = 'changed accepted practitioner';
const KEPT = 'changed declined practitioner';

test.for([
  ['was refused', [KEPT], ['move_requested'], true],
  ['was accepted', [ACCEPTED], ['moved'], false],
  ['was accepted, before another was refused', [ACCEPTED, MOVED, KEPT], ['moved', 'move_requested'], true],
  ['was refused, before another was accepted', [KEPT, MOVED, ACCEPTED], ['move_requested', 'moved'], false],
])('the upgrade words a client’s move in 0.3.0 that %s', async ([, sequels, details, isToldAsRefused]) => {
  expect(await upgradeAfter(sequels)).toEqual([details, isToldAsRefused]);
});

/** How many of each record the only practice is taken to have. */
export async function recordCountsIn(db) {
  const { recordCounts } = await db.selectFrom('practitioners').select('recordCounts').executeTakeFirst();
  return JSON.parse(recordCounts);
}

/** Brings that practice near a limit without making the records. */
export async function setRecordCount(db, resource, count) {
  const recordCounts = JSON.stringify({ ...(await recordCountsIn(db)), [resource]: count });
  await db.updateTable('practitioners').set({ recordCounts }).execute();
}

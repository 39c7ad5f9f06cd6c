import { isOpen } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { clients, type ClientRow } from '../clients/clients';
import type { ClientSource, ImportChange } from '../importHistory/sources';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { saidIn, type ClientField } from './clientSources';
import { storeDetails } from './clientUpdater';
import { hasRoom, HeldTime } from './heldTime';
import { beginMoves, fitMoves, type Move } from './moves';
import { pick } from './pick';
import { reviseVisit } from './reviseVisit';
import { isUntouched, type Source } from './visitSources';

const parsed = <Row>(json: string): Partial<Row> => JSON.parse(json) as Partial<Row>;

/** Takes back each detail that is still as the import set it. Says whether that was all of them. */
export async function undoClientChange(write: Write, change: ImportChange): Promise<boolean> {
  const { db } = write;
  const { clientId, sourceId, sourceBefore } = change;
  const client = await clients.get(write, clientId);
  const source = await db
    .selectFrom('clientSources')
    .selectAll()
    .where('id', '=', sourceId)
    .executeTakeFirst();
  // The details of one who has been merged away were seen and chosen then.
  if (source && source.firstClientId !== clientId) return false;
  const [before, after] = [parsed<ClientRow>(change.before), parsed<ClientRow>(change.after)];
  // Whether they want mail is theirs to say, so an opt-out stays.
  const fields = (Object.keys(after) as ClientField[]).filter((field) => field !== 'messages');
  const unedited = fields.filter((field) => client[field] === after[field]);
  await storeDetails(write, clientId, Object.fromEntries(unedited.map((field) => [field, before[field]])));
  if (source) {
    const earlier = sourceBefore ? (parsed<ClientSource>(sourceBefore) as ClientSource) : undefined;
    const [said, saidBefore] = [saidIn(source), earlier ? saidIn(earlier) : {}];
    for (const field of unedited) said[field] = saidBefore[field];
    await db
      .updateTable('clientSources')
      .set({ said: JSON.stringify({ ...said, lines: saidBefore.lines }), fileStamp: earlier?.fileStamp ?? 0 })
      .where('id', '=', source.id)
      .execute();
  }
  return unedited.length === fields.length;
}

interface Reversal extends Move {
  change: ImportChange;
  before: Partial<AppointmentRow>;
}

/** Undefined if the visit has been changed again, here or by a later import. */
async function reversalOf(write: Write, change: ImportChange): Promise<Reversal | undefined> {
  const visit = await appointments.find(write, change.appointmentId!);
  const sources = write.db.selectFrom('visitSources').select('version');
  const source = await sources.where('appointmentId', '=', change.appointmentId).executeTakeFirst();
  const [before, after] = [parsed<AppointmentRow>(change.before), parsed<AppointmentRow>(change.after)];
  if (!visit || !source || !isUntouched(visit, source)) return undefined;
  // A buffer may have given way in between.
  const termsOf = (values: object): string => JSON.stringify({ ...values, heldUntil: 0 });
  if (termsOf(pick(visit, after)) !== termsOf(after)) return undefined;
  const { startsAt, endsAt, heldUntil } = { ...visit, ...before };
  return { change, visit, before, to: { startsAt, endsAt, heldUntil } };
}

async function reverse(write: Write, { change, visit, before }: Reversal, to = {}): Promise<void> {
  await reviseVisit(write, visit, { ...before, ...to });
  const source = { ...parsed<Source>(change.sourceBefore!), version: visit.version + 1 };
  await write.db.updateTable('visitSources').set(source).where('appointmentId', '=', visit.id).execute();
}

/** Whether the class that a seat was in is still at that time, and has room. */
async function hasRoomFor(write: Write, { visit, before, to }: Reversal): Promise<boolean> {
  const [stored] = await new HeldTime().classes(write, [before.classId ?? visit.classId!]);
  if (!stored) return false;
  const isCounted = stored.id === visit.classId && visit.status !== 'cancelled';
  return hasRoom({ ...stored, taken: stored.taken - Number(isCounted) }, to.startsAt);
}

/** Takes changes to visits back together, and gives those that it could. A visit whose old time is taken stays. */
export async function undoVisitChanges(write: Write, changes: ImportChange[]): Promise<ImportChange[]> {
  const done: ImportChange[] = [];
  const moves: Reversal[] = [];
  for (const change of changes) {
    const reversal = await reversalOf(write, change);
    if (!reversal) continue;
    const { visit, before } = reversal;
    const { status, classId } = { ...visit, ...before };
    const takesTime = isOpen(status) && (!isOpen(visit.status) || 'startsAt' in before);
    const takesSeat = takesTime && !!classId && (classId !== visit.classId || !isOpen(visit.status));
    if (takesTime && !takesSeat) moves.push(reversal);
    else if (!takesSeat || (await hasRoomFor(write, reversal))) {
      await reverse(write, reversal);
      done.push(change);
    }
  }
  const groups = await fitMoves(write, new HeldTime(), moves);
  await beginMoves(write, groups);
  for (const { moves: together, to } of groups)
    for (const reversal of together) {
      await reverse(write, reversal, to);
      done.push(reversal.change);
    }
  return done;
}

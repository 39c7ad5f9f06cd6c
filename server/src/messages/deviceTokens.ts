import { integer, text, type RowOf } from '../base/database/columns';
import { precompiled } from '../base/database/precompiled';
import { declareTable, type Scope } from '../base/database/tables';

const columns = {
  token: text(),
  practitionerId: text(),
  sessionId: text(),
  platform: text(),
  updatedAt: integer(),
};
type DeviceTokenRow = RowOf<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    deviceTokens: DeviceTokenRow;
  }
}

export const deviceTokens = declareTable({
  name: 'deviceTokens',
  columns,
  whenClientIsErased: 'holds nothing of a client',
});

/** A sign-in has one token, and a token one account: whoever signed in on that device last. */
export async function saveDeviceToken({ db }: Scope, row: DeviceTokenRow): Promise<void> {
  await db.deleteFrom('deviceTokens').where('sessionId', '=', row.sessionId).execute();
  await db
    .insertInto('deviceTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
    .execute();
}

export async function deleteDeviceToken({ db, practitionerId }: Scope, token: string): Promise<void> {
  await db
    .deleteFrom('deviceTokens')
    .where('practitionerId', '=', practitionerId)
    .where('token', '=', token)
    .execute();
}

const selectOfPractice = precompiled((db, args: { practitionerId: string }) =>
  db.selectFrom('deviceTokens').selectAll().where('practitionerId', '=', args.practitionerId),
);

export function devicesOf(scope: Scope): Promise<DeviceTokenRow[]> {
  return selectOfPractice(scope.db, scope);
}

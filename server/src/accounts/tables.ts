import { integer, nullable, text, type RowOf } from '../base/database/columns';
import { declareTable } from '../base/database/tables';

const sessionColumns = {
  id: text(),
  practitionerId: text(),
  /** The newest generation of refresh token that has been used. */
  generation: integer(),
  /** A hash of the old and new password together, which tells a repeat of this sign-in's last change. */
  passwordChangeHash: nullable(text()),
};

const tokenColumns = {
  accessHash: text(),
  refreshHash: text(),
  sessionId: text(),
  generation: integer(),
  createdAt: integer(),
};

const resetColumns = { tokenHash: text(), practitionerId: text(), expiresAt: integer() };

const codeColumns = { codeHash: text(), practitionerId: text(), expiresAt: integer() };

export type SignOutReason = 'password_changed' | 'account_deleted' | 'token_reused';

/** Lets a device learn why it was signed out. It names no account, so it can outlive an erased one. */
const endedColumns = { refreshHash: text(), reason: text<SignOutReason>(), createdAt: integer() };

declare module '../base/database/tables' {
  interface Tables {
    sessions: RowOf<typeof sessionColumns>;
    tokens: RowOf<typeof tokenColumns>;
    passwordResets: RowOf<typeof resetColumns>;
    emailCodes: RowOf<typeof codeColumns>;
    endedSignIns: RowOf<typeof endedColumns>;
  }
}

const whenClientIsErased = 'holds nothing of a client';

export const ACCOUNT_TABLES = [
  declareTable({ name: 'sessions', columns: sessionColumns, whenClientIsErased }),
  declareTable({ name: 'tokens', columns: tokenColumns, whenClientIsErased }),
  declareTable({ name: 'passwordResets', columns: resetColumns, whenClientIsErased }),
  declareTable({ name: 'emailCodes', columns: codeColumns, whenClientIsErased }),
  declareTable({ name: 'endedSignIns', columns: endedColumns, whenClientIsErased }),
];

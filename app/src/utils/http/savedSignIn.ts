import type { Tokens } from '../../types/api';
import type { TokenVault } from '../../types/device';

export interface SavedSignIn {
  format: 1;
  tokens: Tokens | null;
  /** Refresh tokens of sign-outs that the server has yet to hear of. */
  toRevoke: string[];
}

// A secure-store value should stay under 2 KB.
const MAX_TO_REVOKE = 20;

export async function readSignIn(vault: TokenVault): Promise<SavedSignIn> {
  const text = await vault.read();
  return text ? (JSON.parse(text) as SavedSignIn) : { format: 1, tokens: null, toRevoke: [] };
}

export function writeSignIn(vault: TokenVault, tokens: Tokens | null, toRevoke: string[]): Promise<void> {
  const saved: SavedSignIn = { format: 1, tokens, toRevoke: toRevoke.slice(-MAX_TO_REVOKE) };
  return vault.write(JSON.stringify(saved));
}

import { hash as argon2id, verify } from '@node-rs/argon2';
import { hash, randomBytes } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are stored hashed, so a copy of the database signs nobody in. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function hashPassword(password: string): Promise<string> {
  return argon2id(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

import { MINUTE_MS } from '@wellness/core';
import { SignJWT } from 'jose';
import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { DeliveryFailure } from './deliveryFailure';

export const GOOGLE_TIMEOUT_MS = 10_000;
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const serviceAccountFile = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const tokenReply = z.object({ access_token: z.string(), expires_in: z.number() });

export type ServiceAccount = z.infer<typeof serviceAccountFile> & { key: KeyObject };

export function readServiceAccount(path: string): ServiceAccount {
  try {
    const account = serviceAccountFile.parse(JSON.parse(readFileSync(path, 'utf8')));
    return { ...account, key: createPrivateKey(account.private_key) };
  } catch {
    // The cause is left out, since a parser's message can quote the private key.
    throw new Error(`FCM_CREDENTIALS: ${path} must be a readable Firebase service-account file`);
  }
}

/** Keeps an OAuth access token for a service account. */
export class GoogleAuth {
  private current?: { token: Promise<string>; renewAt: number };

  constructor(private readonly account: ServiceAccount) {}

  token(now: number): Promise<string> {
    if (this.current && now < this.current.renewAt) return this.current.token;
    const token = this.fetchToken(now).then(
      ({ access_token, expires_in }) => {
        this.current = { token, renewAt: now + expires_in * 1000 - 5 * MINUTE_MS };
        return access_token;
      },
      (error: unknown) => {
        this.forget();
        throw error;
      },
    );
    this.current = { token, renewAt: Infinity };
    return token;
  }

  forget(): void {
    this.current = undefined;
  }

  private async fetchToken(now: number): Promise<z.infer<typeof tokenReply>> {
    const { client_email, token_uri, key } = this.account;
    const iat = Math.floor(now / 1000);
    const assertion = await new SignJWT({
      scope: SCOPE,
      iss: client_email,
      aud: token_uri,
      iat,
      exp: iat + 3600,
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .sign(key);
    const response = await fetch(token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok)
      throw new DeliveryFailure(`Google refused the service account with status ${response.status}`);
    return tokenReply.parse(JSON.parse(text));
  }
}

import { MINUTE_MS, type PushData } from '@wellness/core';
import type { Settings } from '../settings';
import { DeliveryFailure } from './deliveryFailure';
import { GOOGLE_TIMEOUT_MS, GoogleAuth, readServiceAccount } from './googleAuth';

export interface Push {
  token: string;
  title: string;
  body: string;
  data: PushData;
  /** After this, a phone that comes back online is better off without it. */
  expiresAt?: number;
}

export type PushSender = (push: Push, now: number) => Promise<'sent' | 'unregistered'>;

// A message with only `data` would show nothing, and could not be tapped.
function messageOf({ token, title, body, data, expiresAt }: Push, now: number): object {
  return {
    token,
    notification: { title, body },
    data,
    android: { priority: 'HIGH', ttl: expiresAt && `${Math.ceil((expiresAt - now) / 1000)}s` },
    apns: {
      headers: { 'apns-expiration': expiresAt && String(Math.ceil(expiresAt / 1000)) },
      payload: { aps: { sound: 'default' } },
    },
  };
}

function failureOf(
  { status, headers }: Response,
  errorCode: string | undefined,
  now: number,
): DeliveryFailure {
  const retryAfter = headers.get('retry-after') ?? '';
  const askedMs = Number(retryAfter) * 1000 || Date.parse(retryAfter) - now;
  const permanent = status < 500 && status !== 429;
  return new DeliveryFailure(`FCM answered with status ${status} ${errorCode ?? 'and no errorCode'}`, {
    permanent,
    retryAfterMs: askedMs || (status === 429 ? MINUTE_MS : 0),
  });
}

/** Sends through FCM's HTTP v1 API. Without credentials there is no sender. */
export function createPushSender({ fcmCredentials, fcmUrl }: Settings): PushSender | undefined {
  if (!fcmCredentials) return undefined;
  const account = readServiceAccount(fcmCredentials);
  const auth = new GoogleAuth(account);
  const post = async (push: Push, now: number): Promise<{ response: Response; text: string }> => {
    const response = await fetch(`${fcmUrl}/v1/projects/${account.project_id}/messages:send`, {
      method: 'POST',
      headers: { authorization: `Bearer ${await auth.token(now)}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: messageOf(push, now) }),
      signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
    });
    return { response, text: await response.text() };
  };

  return async (push, now) => {
    let { response, text } = await post(push, now);
    if (response.status === 401) {
      auth.forget();
      ({ response, text } = await post(push, now));
    }
    if (response.ok) return 'sent';
    const errorCode = /"errorCode":\s*"(\w+)"/.exec(text)?.[1];
    // INVALID_ARGUMENT can mean a fault in the message, so only this code condemns a token.
    if (errorCode === 'UNREGISTERED') return 'unregistered';
    throw failureOf(response, errorCode, now);
  };
}

import type { ErrorReply } from '@wellness/core';

/**
 * The server's refusal, or no answer at all. Without an answer, a write may still have happened. A newer server
 * may give a code that is not listed here, so whatever tests the code must also be right for any other.
 */
export type ApiFailure =
  | ErrorReply
  | { code: 'unreachable'; message: string; fields?: undefined; dates?: undefined; reason?: undefined };

export type ApiResult<Reply> = { data: Reply; error?: undefined } | { error: ApiFailure; data?: undefined };

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  practitionerId: string;
}

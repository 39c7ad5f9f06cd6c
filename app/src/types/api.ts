import type { ErrorReply } from '@wellness/core';

/** The server's refusal, or no answer at all. Without an answer, a write may still have happened. */
export type ApiFailure = ErrorReply | { code: 'unreachable'; message: string; fields?: undefined };

export type ApiResult<Reply> = { data: Reply; error?: undefined } | { error: ApiFailure; data?: undefined };

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  practitionerId: string;
}

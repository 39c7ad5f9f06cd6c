import type { Parsed, RouteName, RouteReply, Routes } from '@wellness/core';
import type { Scope } from '../database/tables';
import type { Context } from '../runtime/context';
import type { Written } from '../runtime/write';

export interface Caller {
  practitionerId: string;
  sessionId: string;
}

export interface SignedInCall extends Caller, Scope {
  context: Context;
  written?: Written;
  /** Runs a read that grows with the practice, in its turn. */
  heavy: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Runs the listener when the caller hangs up or has been answered. */
  onClose: (listener: () => void) => void;
}

export type Call<N extends RouteName> = {
  params: Parsed<N, 'params'>;
  query: Parsed<N, 'query'>;
  body: Parsed<N, 'body'>;
  file: Routes[N] extends { takesFile: object } ? Buffer : undefined;
} & (Routes[N] extends { public: true } ? { context: Context; ip: string } : SignedInCall);

/** A file is given in pieces, each made only when the caller has taken the one before. */
type Answer<N extends RouteName> = Routes[N] extends { givesFile: object }
  ? AsyncIterable<string>
  : RouteReply<N>;

export type Handlers = { [N in RouteName]: (call: Call<N>) => Promise<Answer<N>> };

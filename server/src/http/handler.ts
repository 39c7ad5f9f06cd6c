import type { Parsed, RouteName, RouteReply, Routes } from '@wellness/core';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Scope } from '../database/tables';

export type Call<N extends RouteName> = {
  context: Context;
  params: Parsed<N, 'params'>;
  query: Parsed<N, 'query'>;
  body: Parsed<N, 'body'>;

  /** Runs the listener when the caller hangs up or has been answered. */
  onClose: (listener: () => void) => void;
} & (Routes[N] extends { public: true } ? { ip: string } : Caller & Scope);

export type Handlers = { [N in RouteName]: (call: Call<N>) => Promise<RouteReply<N>> };

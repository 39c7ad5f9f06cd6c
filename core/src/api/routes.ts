import * as z from 'zod';
import { syncQuery, syncReply } from '../schemas/sync';
import { accountRoutes } from './accountRoutes';
import { alertRoutes } from './alertRoutes';
import { appointmentRoutes } from './appointmentRoutes';
import { calendarRoutes } from './calendarRoutes';
import { classRoutes } from './classRoutes';
import { clientRoutes } from './clientRoutes';
import { documentRoutes } from './documentRoutes';
import { formRoutes } from './formRoutes';
import { importRoutes } from './importRoutes';
import { moneyRoutes } from './moneyRoutes';
import { noteRoutes } from './noteRoutes';
import { portalRoutes } from './portalRoutes';
import { practiceRoutes } from './practiceRoutes';
import { reportRoutes } from './reportRoutes';
import type { RouteTable } from './routeSpec';
import { seriesRoutes } from './seriesRoutes';

/** The whole API. The server's handlers, the app's endpoints and the OpenAPI document all come from it. */
export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server is ready',
    public: true,
    status: 200,
    reply: z.object({ status: z.literal('ok') }),
  },
  backupHealth: {
    method: 'GET',
    path: '/health/backups',
    summary: 'Check that backups are being made. On PostgreSQL they are external: the host makes them',
    public: true,
    status: 200,
    reply: z.object({ status: z.enum(['ok', 'external']) }),
    errors: ['unavailable'],
  },
  sync: {
    method: 'GET',
    path: '/sync',
    summary: 'Fetch a snapshot, or what changed since a cursor',
    query: syncQuery,
    status: 200,
    reply: syncReply,
  },
  ...accountRoutes,
  ...practiceRoutes,
  ...clientRoutes,
  ...appointmentRoutes,
  ...seriesRoutes,
  ...classRoutes,
  ...noteRoutes,
  ...moneyRoutes,
  ...documentRoutes,
  ...reportRoutes,
  ...formRoutes,
  ...importRoutes,
  ...calendarRoutes,
  ...alertRoutes,
  ...portalRoutes,
} as const satisfies RouteTable;

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type Part = 'params' | 'query' | 'body';
type Sent<N extends RouteName, P extends Part> = Routes[N] extends Record<P, infer S> ? z.input<S> : unknown;

/** One part of a request, after validation. */
export type Parsed<N extends RouteName, P extends Part> =
  Routes[N] extends Record<P, infer S> ? z.output<S> : undefined;

/** A caller's path, query and body fields in one object. */
export type RouteArguments<N extends RouteName> = Sent<N, 'params'> &
  Sent<N, 'query'> &
  Sent<N, 'body'> &
  (Routes[N] extends { takesFile: object } ? { file: Uint8Array } : unknown);

/** A file reaches its caller as text. */
export type RouteReply<N extends RouteName> = Routes[N] extends { givesFile: object }
  ? string
  : Routes[N] extends { reply: infer S }
    ? z.output<S>
    : void;

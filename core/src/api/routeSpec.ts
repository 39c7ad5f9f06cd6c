import type * as z from 'zod';
import type { Resource } from '../records';
import type { ErrorCode } from '../schemas/errors';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below /api, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Needs no bearer token. */
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** The request's body is a file, sent as it is. Its other fields go in the query. */
  takesFile?: { maxMb: number };
  /** The reply is streamed as a download. `reply` may still describe what is in it. */
  givesFile?: { name: string; type: string };
  status: 200 | 201 | 202 | 204;
  reply?: z.ZodType;
  /** Refusals beyond those that any route can give. */
  errors?: readonly ErrorCode[];
  /** The reply is a record of this resource, or a list of them. Set by the functions in recordReplies.ts. */
  stores?: Resource;
  /** The record that the path names is deleted from this resource. */
  removes?: Resource;
}

export type RouteTable = Record<string, RouteSpec>;

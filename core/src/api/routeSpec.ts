import type * as z from 'zod';
import type { ErrorCode } from '../schemas/errors';
import type { Resource } from '../schemas/sync';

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
  status: 200 | 201 | 202 | 204;
  reply?: z.ZodType;
  /** Refusals beyond those that any route can give. */
  errors?: readonly ErrorCode[];
  /** The reply is a record of this resource, or a list of them. */
  stores?: Resource;
  /** The record that the path names is deleted from this resource. */
  removes?: Resource;
}

export type RouteTable = Record<string, RouteSpec>;

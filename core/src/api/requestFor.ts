import { routes, type RouteArguments, type RouteName } from './routes';
import type { RouteSpec } from './routeSpec';

export interface RouteRequest {
  method: RouteSpec['method'];
  /** Below /api. */
  url: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  file?: Uint8Array;
}

/** Puts each of a caller's fields where the route expects it. */
export function requestFor<N extends RouteName>(name: N, routeArguments: RouteArguments<N>): RouteRequest {
  const spec: RouteSpec = routes[name];
  const { file, ...fields } = { ...(routeArguments as object) } as {
    file?: Uint8Array;
    [field: string]: unknown;
  };
  const url = spec.path.replace(/:(\w+)/g, (_, param: string) => {
    const value = String(fields[param]);
    delete fields[param];
    return encodeURIComponent(value);
  });
  return { method: spec.method, url, file, ...(spec.body ? { body: fields } : { query: fields }) };
}

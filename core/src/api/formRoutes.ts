import type { RouteTable } from './routeSpec';

export const formRoutes = {} as const satisfies RouteTable;

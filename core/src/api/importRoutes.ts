import type { RouteTable } from './routeSpec';

export const importRoutes = {} as const satisfies RouteTable;

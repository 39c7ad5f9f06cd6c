import type { RouteTable } from './routeSpec';

export const reportRoutes = {} as const satisfies RouteTable;

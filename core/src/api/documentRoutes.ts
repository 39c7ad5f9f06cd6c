import type { RouteTable } from './routeSpec';

export const documentRoutes = {} as const satisfies RouteTable;

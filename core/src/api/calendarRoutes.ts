import type { RouteTable } from './routeSpec';

export const calendarRoutes = {} as const satisfies RouteTable;

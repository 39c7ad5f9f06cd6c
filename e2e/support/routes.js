import Fastify from 'fastify';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { mountPages } from '../../server/src/portal/pages/mountPages';

const COMPONENTS = join(import.meta.dirname, '../../app/src/components');

function pathsIn(file, pattern) {
  return [...readFileSync(join(COMPONENTS, file), 'utf8').matchAll(pattern)].map(([, path]) => `/${path}`);
}

/** The navigation's tables import React Native, which Node cannot load, so they are read as text. */
export function screenRoutes() {
  const tables = readdirSync(COMPONENTS, { recursive: true }).filter((file) => /screens\.ts$/i.test(file));
  return [
    ...pathsIn('navigation/linking.ts', /^\s+[A-Z]\w+: '(.*)',$/gm),
    ...tables.flatMap((file) => pathsIn(file, /\bpath: '([^']*)'/g)),
  ];
}

export async function pageRoutes() {
  const routes = [];
  await Fastify()
    .addHook('onRoute', ({ method, url }) => method === 'GET' && !url.endsWith('.ics') && routes.push(url))
    .register((pages) => mountPages(pages, {}), { prefix: '/book' });
  return routes;
}

/** The route that takes an address. As in both routers, a word beats a parameter, and that a wildcard. */
export function routeOf(address, routes) {
  const [path] = address.split('?');
  const takes = (route) => new RegExp(`^${route.replace(/:\w+/g, '[^/]+').replace('*', '.*')}$`).test(path);
  const rank = (route) => route.replace(/[^/]+/g, ([first]) => ({ ':': 1, '*': 2 })[first] ?? 0);
  return routes.filter(takes).sort((a, b) => rank(a).localeCompare(rank(b)))[0];
}

// Keeps the web build on the device, so that the app starts with no connection. It is bundled by scripts/buildWeb.ts.
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

precacheAndRoute(APP_FILES);
// Any other address is one of the app's screens.
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(api|book)(\/|$)/, /^[^?]*\.txt$/],
  }),
);

// A new version waits until the app is closed, or until its user asks for it.
addEventListener('message', ({ data }) => void (data === 'take over' && skipWaiting()));

// Bundled on its own by the build. It never skips waiting: an update takes over once every tab of the app has
// closed, so no page is reloaded or loses the chunks that it has yet to load.
import { clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { BLOB_RELAY_PATH } from './blobRelay';

declare const APP_FILES: PrecacheEntry[];

clientsClaim();
// Media elements ask for ranges, and Safari accepts nothing else.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/api\b/, /\.\w+$/] }),
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith(BLOB_RELAY_PATH),
  ({ url, request }) =>
    fetch(`blob:${url.origin}/${url.pathname.slice(BLOB_RELAY_PATH.length)}`, { headers: request.headers }),
);

/* global BUILD */
/**
 * Keeps the web app's own files, so that it reopens with no connection. The build puts `BUILD` above this. Its scope is
 * the whole server, for the sake of the two shorter addresses, but it answers nothing outside the app.
 */
const PAGE = '/app/';
const LEAD_TO_PAGE = ['/', '/app'];

self.addEventListener('install', (event) => {
  const stored = caches.open(BUILD.id).then((cache) => cache.addAll([PAGE, ...BUILD.files]));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

/** The build before this one stays: a page that is still open may yet load a part of it, which the server has lost. */
async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(older.slice(0, -1).map((id) => caches.delete(id)));
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));

async function answer(request) {
  const inThisBuild = { cacheName: BUILD.id, ignoreVary: true };
  const kept =
    request.mode === 'navigate'
      ? await caches.match(PAGE, inThisBuild)
      : ((await caches.match(request, inThisBuild)) ?? (await caches.match(request, { ignoreVary: true })));
  return kept ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (pathname.startsWith(PAGE)) event.respondWith(answer(request));
  else if (request.mode === 'navigate' && LEAD_TO_PAGE.includes(pathname))
    event.respondWith(Response.redirect(PAGE));
});

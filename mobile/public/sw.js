/* global BUILD */
/** Keeps the web app's own files, so that it reopens with no connection. The build puts `BUILD` above this. */
const PAGE = '/app/';

self.addEventListener('install', (event) => {
  const stored = caches.open(BUILD.id).then((cache) => cache.addAll([PAGE, ...BUILD.files]));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(older.map((id) => caches.delete(id)));
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!new URL(request.url).pathname.startsWith(PAGE)) return;
  const kept = caches.match(request.mode === 'navigate' ? PAGE : request, {
    cacheName: BUILD.id,
    ignoreVary: true,
  });
  event.respondWith(kept.then((response) => response ?? fetch(request)));
});

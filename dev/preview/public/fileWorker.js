/* global self, caches, Response */

// Gives each of the phone's files an address, so that an <img> can show it.
self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith('/phone-files/')) {
    event.respondWith(
      caches
        .match(event.request.url)
        .then(file => file ?? new Response(null, { status: 404 })),
    );
  }
});

self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim()),
);

/* global FILES -- the build puts it first: the size of each of the app's files, by its address. */

const CACHE = "daybook";
const PAGE = "/index.html";
/** Larger files, which are the Chinese and Japanese fonts, are fetched last so that they hold nothing up. */
const LARGE = 4_000_000;
const PATIENCE_MS = 2_000;

const isFixed = (path) => /[.-][0-9a-f]{32}[.@]/.test(path);

async function keep(paths) {
  const cache = await caches.open(CACHE);
  const missing = await Promise.all(
    paths.map(async (path) => (isFixed(path) && (await cache.match(path)) ? [] : path)),
  );
  // All or nothing, so that the kept page never names a script that is not kept.
  await cache.addAll(missing.flat());
}

async function dropOldFiles() {
  const cache = await caches.open(CACHE);
  for (const request of await cache.keys())
    if (!(new URL(request.url).pathname in FILES)) await cache.delete(request);
}

const kept = (path) => caches.match(path, { ignoreVary: true });

/** The server's page if it answers promptly, so that a new release shows at once. Else the kept one. */
async function page(request) {
  const answer = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const prompt = await Promise.race([answer, late]).catch(() => undefined);
  return prompt && prompt.status < 500 ? prompt : ((await kept(PAGE)) ?? answer);
}

self.addEventListener("install", (event) => {
  event.waitUntil(
    keep(Object.keys(FILES).filter((path) => FILES[path] < LARGE || !path.endsWith(".ttf"))).then(() =>
      self.skipWaiting(),
    ),
  );
});

self.addEventListener("activate", (event) =>
  event.waitUntil(dropOldFiles().then(() => self.clients.claim())),
);

// The page asks at every start, so a download that was cut short is taken up again.
self.addEventListener("message", (event) => event.waitUntil(keep(Object.keys(FILES).filter(isFixed))));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  if (request.mode === "navigate") event.respondWith(page(request));
  else if (pathname in FILES)
    event.respondWith(kept(pathname).then((response) => response ?? fetch(request)));
});

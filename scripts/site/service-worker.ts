// Runs in the browser, as sw.js. It keeps one whole version of the site, and serves only that.
import { precacheAndRoute, type PrecacheEntry } from "workbox-precaching";

/** Filled in by the build. */
declare const SITE_FILES: PrecacheEntry[];

interface WorkerEvent {
  data?: unknown;
  source?: { postMessage(message: string, transfer: []): void };
  waitUntil(work: Promise<void>): void;
}

// TypeScript's types for a worker clash with those for a page, which the other scripts need.
declare const self: {
  registration: { scope: string };
  clients: {
    claim(): Promise<void>;
    matchAll(options: { includeUncontrolled: true }): Promise<{ url: string }[]>;
  };
  skipWaiting(): Promise<void>;
  addEventListener(type: "activate" | "message", listener: (event: WorkerEvent) => void): void;
};

/** Taking over deletes the old version's files, which another open tab may still need. */
async function takeOverIfAlone({ source }: WorkerEvent): Promise<void> {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const tabs = pages.filter(({ url }) => url.startsWith(self.registration.scope));
  if (tabs.length === 1) await self.skipWaiting();
  else source?.postMessage("staying", []);
}

// Whatever follows a "?" is ignored. Workbox's own option for that misses a "?" that ends the address.
precacheAndRoute(SITE_FILES, {
  urlManipulation: ({ url }) => [new URL(url.pathname.replace(/\/$/, "/index.html"), url)],
});

// So that even the first visit carries on without the server.
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("message", (event) => {
  if (event.data === "launching") event.waitUntil(takeOverIfAlone(event));
});

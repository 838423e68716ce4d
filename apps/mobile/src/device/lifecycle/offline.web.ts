// The page's side of the service worker, which is in scripts/site/.

// The first install downloads the whole site, so it waits until the calendar is on screen.
const INSTALL_DELAY_MS = 1000;

// By then the browser has fetched the page's icon and manifest.
const TAKE_OVER_DELAY_MS = 500;
const LONGEST_TAKE_OVER_MS = 10_000;

// Only an exported site has a service worker, and only a secure page may use one.
const isAvailable = (): boolean => !__DEV__ && "serviceWorker" in navigator;

/**
 * A downloaded version takes over by itself once the app is closed. A reload never closes it, so
 * a launch that finds one still waiting lets it in, and starts again on it. Resolves when
 * this page is to carry on instead.
 */
export async function launchWaitingVersion(): Promise<void> {
  if (!isAvailable() || !navigator.serviceWorker.controller) return;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waiting) return;
  navigator.serviceWorker.addEventListener("controllerchange", () => location.reload());
  await new Promise((resolve) => {
    navigator.serviceWorker.addEventListener("message", resolve);
    setTimeout(resolve, LONGEST_TAKE_OVER_MS);
    setTimeout(() => waiting.postMessage("launching", []), TAKE_OVER_DELAY_MS);
  });
}

/** Keeps the site on this device, and fetches any newer version. A failure waits for the next launch. */
export function keepForOffline(): void {
  if (!isAvailable()) return;
  setTimeout(() => {
    navigator.serviceWorker
      .register("./sw.js")
      .then((registration) => registration.update())
      .catch(() => undefined);
  }, INSTALL_DELAY_MS);
}

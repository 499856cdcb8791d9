import { config } from "zod";

// The page's content security policy forbids the code that zod would compile.
config({ jitless: true });

/** Keeps the app's files in the browser, so that after one visit it opens with no network. */
async function keepForOffline(): Promise<void> {
  await navigator.serviceWorker.register("/service-worker.js");
  (await navigator.serviceWorker.ready).active?.postMessage("keep the rest");
}

// Where a browser has no service workers the app still runs, and needs the network to start.
if (!__DEV__) window.addEventListener("load", () => keepForOffline().catch(() => undefined));

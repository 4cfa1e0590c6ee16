/** Browsers offer this only over HTTPS and on loopback, and may refuse it; the app then needs a connection to open. */
export function keepAppForOffline() {
  navigator.serviceWorker?.register("/offline-worker.js").catch(() => {});
}

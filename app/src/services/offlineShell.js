/** A phone app's code is on the phone already. */
export function keepAppForOffline() {}

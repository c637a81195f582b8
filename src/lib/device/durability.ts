/** Throws where the browser blocks storage. MMKV would keep the value in memory and say nothing. */
export function assertDurable(): void {
  window.localStorage.key(0);
}

/** Asks the browser not to evict the app's data. Only pages on https may ask. */
export function askToKeepStorage(): void {
  navigator.storage?.persist().catch(() => false);
}

/** Calls back when another browser tab writes to storage. Returns the way to stop. */
export function watchOtherWriters(onWrite: () => void): () => void {
  // A listener of its own, since two screens can watch with the same callback.
  const listener = () => onWrite();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

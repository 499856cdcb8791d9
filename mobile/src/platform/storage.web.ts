import type { StorageObstacle } from "./storage";

const LOCK = "daybook.database";
/** On a reload the last page lets go of the lock a moment late, which is no reason to mention another tab. */
const PATIENCE_MS = 400;

let claim: Promise<void> | undefined;

/** The lock is held for as long as this promise is pending, which is until the page closes. */
const hold = (): Promise<never> => new Promise(() => {});

/** Only one tab can hold the database's files. The next one waits, and takes over when that one closes. */
export function claimStorage(onObstacle: (obstacle: StorageObstacle) => void): Promise<void> {
  return (claim ??= new Promise((resolve) => {
    if (!window.isSecureContext) return onObstacle("insecure");
    void navigator.storage.persist();

    function waitForTurn(): void {
      let hasWaited = false;
      const waiting = setTimeout(() => ((hasWaited = true), onObstacle("otherTab")), PATIENCE_MS);
      void navigator.locks.request(LOCK, () => {
        clearTimeout(waiting);
        // The other tab may have changed the account or the PIN since this one read the settings.
        if (hasWaited) location.reload();
        else resolve();
        return hold();
      });
    }
    // A slow answer alone says nothing of another tab.
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) =>
      lock ? (resolve(), hold()) : waitForTurn(),
    );
  }));
}

const RETRIES = "daybook.retries";
const MOST_RETRIES = 8;

/**
 * The last page's worker can hold the files a moment longer than that page held the lock. expo-sqlite asks for them
 * once in a page's life, so the only way to ask again is to reload.
 */
export function retryWhileHeld<T>(opening: Promise<T>): Promise<T> {
  const retries = Number(sessionStorage.getItem(RETRIES));
  sessionStorage.removeItem(RETRIES);
  return opening.catch((error: unknown) => {
    if (retries >= MOST_RETRIES || !String(error).includes("NoModificationAllowedError")) throw error;
    sessionStorage.setItem(RETRIES, String(retries + 1));
    setTimeout(() => location.reload(), PATIENCE_MS);
    return hold();
  });
}

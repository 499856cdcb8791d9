export type StorageObstacle = "otherTab" | "insecure";

/** Resolves once the database may be opened, and reports what is in the way until then. A phone has nothing. */
export const claimStorage: (
  onObstacle: (obstacle: StorageObstacle) => void,
) => Promise<void> = async () => {};

/** Tries again if `opening` fails on files that the app's last run still holds. On a phone they end with the run. */
export const retryWhileHeld = <T>(opening: Promise<T>): Promise<T> => opening;

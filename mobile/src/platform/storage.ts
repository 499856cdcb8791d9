export type StorageObstacle = "otherTab" | "insecure";

/** Resolves once the database may be opened, and reports what is in the way until then. A phone has nothing. */
export const claimStorage: (
  onObstacle: (obstacle: StorageObstacle) => void,
) => Promise<void> = async () => {};

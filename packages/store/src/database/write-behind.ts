import type { Driver } from "./driver";

export interface WriteBehind {
  /** Its `run` resolves when the statement starts, and its failure is thrown by whatever is called next. */
  driver: Driver;
  /** Waits for the last statement, and says whether there was any. It must be called before a commit or a rollback. */
  finish: () => Promise<boolean>;
}

/**
 * SQLite has a thread of its own, and a write needs no answer, so the next statement is built while one runs.
 * Only one is ever under way, and none follows one that failed.
 */
export function writeBehind(connection: Driver): WriteBehind {
  const idle = Promise.resolve();
  let last = idle;
  return {
    driver: {
      ...connection,
      run(statement, params) {
        const before = last;
        last = before.then(() => connection.run(statement, params));
        last.catch(() => undefined);
        return before;
      },
      select: (...query) => last.then(() => connection.select(...query)),
    },
    async finish() {
      const running = last;
      last = idle;
      await running;
      return running !== idle;
    },
  };
}

import { Mutex } from "async-mutex";
import { connect, explainFailure, inTransaction, type Db, type Driver } from "./database/driver";
import { migrate } from "./database/migrate";
import { writeBehind } from "./database/write-behind";
import { Writer, type Author } from "./writing/writer";

/** One account's database, or the guest's. Queries and actions are plain functions that it runs. */
export interface Store {
  readonly userId: string | null;
  /** Runs queries between writes, so that they see one consistent state. */
  read: <T>(work: (db: Db) => Promise<T>) => Promise<T>;
  /** Runs changes all or nothing. They are on disk when it resolves. `work` must not call the store again. */
  write: <T>(work: (writer: Writer) => Promise<T>) => Promise<T>;
  /** Calls `listener` after each write that changed any row. Returns the way to stop. */
  subscribe: (listener: () => void) => () => void;
  close: () => Promise<void>;
}

const REST_MS = 1_000;
const LONGEST_RUN = 25;

export async function openStore(connection: Driver, options: Partial<Author> = {}): Promise<Store> {
  const author: Author = { userId: null, presetName: (preset) => preset, now: () => new Date(), ...options };
  const { driver, finish } = writeBehind(connection);
  const db = connect(driver);
  const listeners = new Set<() => void>();
  // SQLite transactions belong to the connection, so anything else that ran meanwhile would join them.
  const mutex = new Mutex();
  const alone = <T>(work: () => Promise<T>): Promise<T> =>
    mutex.runExclusive(work).catch((error: unknown) => Promise.reject(explainFailure(error)));

  await alone(() => migrate(connection)).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });

  // A write is safe once it is in the log. Moving it from there into the database waits until writes rest, or
  // until a run of them has made the log long: one that is used again flushes sooner than one that grows.
  let resting: ReturnType<typeof setTimeout> | undefined;
  let writesInLog = 0;
  function checkpoint(): void {
    writesInLog = 0;
    // If it fails, as on a full disk, the log keeps everything.
    alone(() => connection.exec("pragma wal_checkpoint")).catch(() => undefined);
  }
  function checkpointLater(): void {
    if (++writesInLog < LONGEST_RUN) resting = setTimeout(checkpoint, REST_MS);
    else checkpoint();
  }

  return {
    userId: author.userId,
    read: (work) => alone(() => work(db)),
    async write(work) {
      const result = await alone(() => {
        clearTimeout(resting);
        return inTransaction(connection, async () => {
          try {
            return { value: await work(new Writer(db, author)), wrote: await finish() };
          } finally {
            await finish();
          }
        }).finally(checkpointLater);
      });
      if (result.wrote) for (const listener of listeners) listener();
      return result.value;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => alone(() => (clearTimeout(resting), connection.close())),
  };
}

import { Refusal } from "@daybook/core";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

/** Small pages make a commit flush less, but each read or write of one is slow in a browser. */
export const PAGE_BYTES = { native: 8_192, browser: 32_768 };

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface Driver {
  /** For a new database. */
  pageSize?: number;
  /** Runs any number of statements that have no parameters. */
  exec: (script: string) => Promise<void>;
  run: (statement: string, params: unknown[]) => Promise<void>;
  /** The rows of one `select`, each as an array. A caller who knows their `width` spares a driver finding it out. */
  select: (statement: string, params: unknown[], width?: number) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export type Db = SqliteRemoteDatabase & { driver: Driver };

export function connect(driver: Driver): Db {
  const db = drizzle(async (statement, params, method) => {
    if (method === "run") {
      await driver.run(statement, params);
      return { rows: [] };
    }
    const rows = await driver.select(statement, params);
    return { rows: method === "get" ? rows[0]! : rows };
  });
  return Object.assign(db, { driver });
}

/** Turns SQLite's complaints about the disk into refusals that a person can act on. */
export function explainFailure(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof Refusal) return error;
  const { message } = error.cause instanceof Error ? error.cause : error;
  if (/disk is full|quota/i.test(message)) return new Refusal("storageFull");
  if (/disk I\/O|unable to open|readonly database|malformed|not a database/i.test(message)) {
    return new Refusal("storageUnavailable");
  }
  return error;
}

export async function inTransaction<T>(driver: Driver, work: () => Promise<T>): Promise<T> {
  await driver.run("begin immediate", []);
  try {
    const result = await work();
    await driver.run("commit", []);
    return result;
  } catch (error) {
    // After a disk fault SQLite has already rolled back, and refuses to do it again.
    await driver.exec("rollback").catch(() => undefined);
    throw error;
  }
}

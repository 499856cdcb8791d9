import { PAGE_BYTES, type Driver } from "@daybook/store";
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteStatement,
} from "expo-sqlite";
import { Platform } from "react-native";

const STATEMENTS_KEPT = 300;

/** One database for each account, and one for the guest. */
const fileOf = (userId: string | null): string => `daybook-${userId ?? "guest"}.db`;

/** The database must be closed first. */
export const deleteDatabase = (userId: string | null): Promise<void> => deleteDatabaseAsync(fileOf(userId));

export async function openDatabase(userId: string | null): Promise<Driver> {
  const database = await openDatabaseAsync(fileOf(userId));
  // A write-ahead log otherwise needs shared memory, which a browser lacks. On a phone the lock could outlast a reload.
  if (Platform.OS === "web") await database.execAsync("pragma locking_mode = exclusive");
  const statements = new Map<string, SQLiteStatement>();

  async function widthOf(text: string): Promise<number> {
    const statement = await database.prepareAsync(text);
    return (await statement.getColumnNamesAsync().finally(() => statement.finalizeAsync())).length;
  }

  /** Each value that leaves SQLite costs a call across a bridge, so a query's rows leave as one JSON text. */
  async function prepareSelect(text: string, width: number | undefined): Promise<SQLiteStatement> {
    const columns = Array.from({ length: width ?? (await widthOf(text)) }, (_, i) => `c${i}`).join();
    return database.prepareAsync(
      `with found(${columns}) as (${text}) select json_group_array(json_array(${columns})) from found`,
    );
  }

  async function forget(text: string): Promise<void> {
    const statement = statements.get(text);
    statements.delete(text);
    // Finalizing a statement that failed reports that failure once more.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function execute<T>(
    text: string,
    prepare: () => Promise<SQLiteStatement>,
    work: (statement: SQLiteStatement) => Promise<T>,
  ): Promise<T> {
    if (!statements.has(text)) {
      if (statements.size >= STATEMENTS_KEPT) await forget(statements.keys().next().value!);
      statements.set(text, await prepare());
    }
    try {
      return await work(statements.get(text)!);
    } catch (error) {
      await forget(text);
      throw error;
    }
  }

  return {
    pageSize: Platform.OS === "web" ? PAGE_BYTES.browser : PAGE_BYTES.native,
    exec: (script) => database.execAsync(script),
    run: (text, params) =>
      execute(
        text,
        () => database.prepareAsync(text),
        async (statement) => void (await statement.executeForRawResultAsync(params as SQLiteBindParams)),
      ),
    select: (text, params, width) =>
      execute(
        text,
        () => prepareSelect(text, width),
        async (statement) => {
          const result = await statement.executeForRawResultAsync<{ rows: string }>(
            params as SQLiteBindParams,
          );
          // The one row has come with the result, so the statement can let go of its snapshot meanwhile.
          const [row] = await Promise.all([result.getFirstAsync(), result.resetAsync()]);
          return JSON.parse(row![0]!);
        },
      ),
    async close() {
      for (const text of [...statements.keys()]) await forget(text);
      await database.closeAsync();
    },
  };
}

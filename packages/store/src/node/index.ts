import Database from "better-sqlite3";
import type { Driver } from "../database/driver";
import { openStore, type Store } from "../store";
import type { Author } from "../writing/writer";

export function nodeDriver(file = ":memory:"): Driver {
  const database = new Database(file);
  const statements = new Map<string, Database.Statement>();
  const prepared = (text: string): Database.Statement => {
    if (!statements.has(text)) statements.set(text, database.prepare(text));
    return statements.get(text)!;
  };
  return {
    exec: async (script) => void database.exec(script),
    run: async (text, params) => void prepared(text).run(params),
    select: async (text, params) => prepared(text).raw().all(params) as unknown[][],
    close: async () => void database.close(),
  };
}

/** The app's store on a file, or in memory, for scripts, tests and the benchmark. */
export const openNodeStore = (file?: string, options?: Partial<Author>): Promise<Store> =>
  openStore(nodeDriver(file), options);

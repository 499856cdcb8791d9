import Database from "better-sqlite3";
import { expect } from "vitest";

/** The format's number and every row of every table of a database file, which must be sound. */
export function contentsOf(file) {
  const database = new Database(file);
  expect(database.pragma("integrity_check", { simple: true })).toBe("ok");
  const tables = database.prepare("select name from sqlite_master where type = 'table'").pluck().all();
  const rows = tables.map((table) => [table, database.prepare(`select * from "${table}"`).all()]);
  const contents = { format: database.pragma("user_version", { simple: true }), ...Object.fromEntries(rows) };
  database.close();
  return contents;
}

import { chunks } from "@daybook/core";
import { getTableName } from "drizzle-orm";
import { getTableConfig, type SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "./driver";

// Writes many rows with one statement. All of them must have the fields of the first.

type Row = Record<string, unknown>;

const ROWS_PER_STATEMENT = 5_000;

const quoted = (name: string): string => `"${name}"`;

const keys = new Map<SQLiteTable, string[]>();

function keyOf(table: SQLiteTable): string[] {
  if (!keys.has(table))
    keys.set(table, getTableConfig(table).primaryKeys[0]?.columns.map(({ name }) => name) ?? ["id"]);
  return keys.get(table)!;
}

function asParam(value: unknown): unknown {
  if (typeof value === "boolean") return Number(value);
  return typeof value === "object" && value !== null ? JSON.stringify(value) : (value ?? null);
}

/** What a statement is put together from. It must use them in the order in which they stand in its text. */
interface Parts {
  valueOf: (field: string) => string;
  /** The table of rows. */
  given: () => string;
}

/**
 * The rows travel as JSON, which is far quicker than binding each value. A value that they all share is bound once,
 * unless its field is among `unshared`.
 */
async function runOverRows(
  db: Db,
  rows: readonly object[],
  unshared: string[],
  statementOf: (parts: Parts) => string,
): Promise<void> {
  for (const chunk of chunks(rows as Row[], ROWS_PER_STATEMENT)) {
    const first = chunk[0]!;
    const varying = Object.keys(first).filter(
      (field) => unshared.includes(field) || chunk.some((row) => row[field] !== first[field]),
    );
    const params: unknown[] = [];
    const bound = (value: unknown): string => (params.push(asParam(value)), "?");
    const text = statementOf({
      valueOf: (field) =>
        varying.includes(field) ? `value->>${varying.indexOf(field)}` : bound(first[field]),
      // Without the offset, SQLite would fold this query into the other and parse each row once for each column.
      given: () =>
        chunk.length === 1 && varying.length === 0
          ? "(select 1)"
          : `(select jsonb(value) as value from json_each(${bound(chunk.map((row) => varying.map((field) => row[field])))}) limit -1 offset 0)`,
    });
    await db.driver.run(text, params);
  }
}

/** A stored row with the same key has the fields replaced, added to or kept, and keeps its others. */
export async function insertRows(
  db: Db,
  table: SQLiteTable,
  rows: readonly object[],
  ifStored?: "replace" | "add" | "keep",
): Promise<void> {
  if (rows.length === 0) return;
  const [fields, key] = [Object.keys(rows[0]!), keyOf(table)];
  const updates = fields
    .filter((field) => !key.includes(field))
    .map(quoted)
    .map((field) => `${field} = ${ifStored === "add" ? `${field} + ` : ""}excluded.${field}`);
  const action = ifStored === "keep" ? "nothing" : `update set ${updates.join()}`;
  const upsert = ifStored ? `where true on conflict do ${action}` : "";
  await runOverRows(db, rows, [], ({ valueOf, given }) => {
    // A key cannot hold null, so an empty text stands for it.
    const values = fields.map((field) =>
      key.includes(field) ? `coalesce(${valueOf(field)}, '')` : valueOf(field),
    );
    return `insert into ${quoted(getTableName(table))} (${fields.map(quoted).join()}) select ${values.join()} from ${given()} ${upsert}`;
  });
}

/** Sets the fields on the stored rows with the same keys. */
export async function updateRows(db: Db, table: SQLiteTable, rows: readonly object[]): Promise<void> {
  if (rows.length === 0) return;
  const key = keyOf(table);
  const fields = Object.keys(rows[0]!).filter((field) => !key.includes(field));
  // Given part of a key, SQLite would go through the stored rows that have it, and through all of `rows` for each.
  await runOverRows(db, rows, key, ({ valueOf, given }) => {
    const equal = (field: string): string => `${quoted(field)} = ${valueOf(field)}`;
    return `update ${quoted(getTableName(table))} set ${fields.map(equal).join()} from ${given()} where ${key.map(equal).join(" and ")}`;
  });
}

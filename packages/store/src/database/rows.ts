import { chunks } from "@daybook/core";
import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { getTableConfig, type SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "./driver";

const ROWS_PER_STATEMENT = 5_000;

/** A column list and the way to read its rows. Made once, as drizzle's builder costs more than a small query. */
export interface Shape<Row> {
  columns: SQL;
  read: (values: unknown[]) => Row;
}

/** An SQL expression, and how its value is read if not as it is. */
type Computed = [expression: string, decode?: (value: never) => unknown];

export function shapeOf<Row>(
  table: SQLiteTable,
  fields: readonly string[],
  computed: Record<string, Computed> = {},
): Shape<Row> {
  const columns = getTableColumns(table);
  const stored = fields.map((field): Computed => {
    const column = columns[field]!;
    const isPlain = column.dataType === "string" || column.dataType === "number";
    return [
      `"${getTableName(table)}"."${field}"`,
      isPlain ? undefined : (value) => column.mapFromDriverValue(value),
    ];
  });
  const keys = [...fields, ...Object.keys(computed)];
  const sources = [...stored, ...Object.values(computed)];
  const blank = Object.fromEntries(keys.map((key) => [key, null]));
  return {
    columns: sql.raw(sources.map(([expression]) => expression).join(", ")),
    read(values) {
      const row: Record<string, unknown> = { ...blank };
      for (let i = 0; i < keys.length; i++) {
        const decode = sources[i]![1];
        row[keys[i]!] = decode && values[i] !== null ? decode(values[i] as never) : values[i];
      }
      return row as Row;
    },
  };
}

/** A sum as a bigint. It travels as text, since a JavaScript number would round it. */
export const exact = (expression: string): Computed => [`cast(coalesce(${expression}, 0) as text)`, BigInt];

/** Runs `select <the shape's columns> <rest>`. */
export async function select<Row>(db: Db, shape: Shape<Row>, rest: SQL): Promise<Row[]> {
  return (await db.values(sql`select ${shape.columns} ${rest}`)).map(shape.read);
}

/** The first column of the first row, if there is one. */
export async function selectValue<T>(db: Db, query: SQL): Promise<T | undefined> {
  return (await db.values<[T]>(query))[0]?.[0];
}

/** Any number of values as one parameter, for use after `in`. */
export const listOf = (values: Iterable<unknown>): SQL =>
  sql`(select value from json_each(${JSON.stringify([...values])}))`;

/** Joins the conditions that are given. */
export const allOf = (...conditions: (SQLWrapper | false | null | undefined | "")[]): SQL =>
  sql.join(
    conditions.filter((condition) => typeof condition === "object" && condition !== null),
    sql.raw(" and "),
  );

const quoted = (field: string): string => `"${field}"`;

async function runOverRows(
  db: Db,
  head: string,
  tail: string,
  fields: readonly string[],
  rows: readonly object[],
): Promise<void> {
  for (const chunk of chunks(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
    const values = JSON.stringify(chunk.map((row) => fields.map((field) => row[field])));
    // Each row is parsed once. Without the offset, SQLite would fold this query into the other and parse it for each column.
    const parsed = sql`(select jsonb(value) as value from json_each(${values}) limit -1 offset 0)`;
    await db.run(sql`${sql.raw(head)} ${parsed} ${sql.raw(tail)}`);
  }
}

const keys = new Map<SQLiteTable, string[]>();

function keyOf(table: SQLiteTable): string[] {
  if (!keys.has(table))
    keys.set(table, getTableConfig(table).primaryKeys[0]?.columns.map(({ name }) => name) ?? ["id"]);
  return keys.get(table)!;
}

/**
 * Inserts rows that all have the fields of the first, through `json_each`, which is far quicker than binding
 * each value. A stored row with the same key has those fields replaced or added to, and keeps its others.
 */
export async function insertRows(
  db: Db,
  table: SQLiteTable,
  rows: readonly object[],
  ifStored?: "replace" | "add",
): Promise<void> {
  if (rows.length === 0) return;
  const fields = Object.keys(rows[0]!);
  // A key cannot hold null, so an empty text stands for it.
  const values = fields.map((field, i) =>
    keyOf(table).includes(field) ? `coalesce(value->>${i}, '')` : `value->>${i}`,
  );
  const head = `insert into "${getTableName(table)}" (${fields.map(quoted).join()}) select ${values.join()} from`;
  const updates = fields
    .filter((field) => !keyOf(table).includes(field))
    .map(quoted)
    .map((field) => `${field} = ${ifStored === "add" ? `${field} + ` : ""}excluded.${field}`);
  await runOverRows(
    db,
    head,
    ifStored ? `where true on conflict do update set ${updates.join()}` : "",
    fields,
    rows,
  );
}

/** Sets the fields that the first row has, on the stored rows with the same keys. */
export async function updateRows(db: Db, table: SQLiteTable, rows: readonly object[]): Promise<void> {
  if (rows.length === 0) return;
  const [fields, name] = [Object.keys(rows[0]!), quoted(getTableName(table))];
  const pairs = (areKeys: boolean): string[] =>
    fields.flatMap((field, i) =>
      keyOf(table).includes(field) === areKeys ? `${quoted(field)} = given.value->>${i}` : [],
    );
  await runOverRows(
    db,
    `update ${name} set ${pairs(false).join()} from`,
    `as given where ${pairs(true).join(" and ")}`,
    fields,
    rows,
  );
}

import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { SQLiteAsyncDialect, type SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "./driver";

/** A column list and the way to read its rows. Made once, as drizzle's builder costs more than a small query. */
export interface Shape<Row> {
  columns: string;
  width: number;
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
    columns: sources.map(([expression]) => expression).join(", "),
    width: keys.length,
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

const dialect = new SQLiteAsyncDialect();

/** Runs `select <the shape's columns> <rest>`. */
export function select<Row>(db: Db, shape: Shape<Row>, rest: SQL): Promise<Row[]> {
  const query = dialect.sqlToQuery(rest);
  return selectPlain(db, shape, query.sql, ...query.params);
}

/** The same from plain text, for the queries of every write, which take less time to run than to build. */
export async function selectPlain<Row>(
  db: Db,
  shape: Shape<Row>,
  rest: string,
  ...params: unknown[]
): Promise<Row[]> {
  return (await db.driver.select(`select ${shape.columns} ${rest}`, params, shape.width)).map(shape.read);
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

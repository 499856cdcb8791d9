import type { Minor } from "@daybook/core";
import type { TextKey } from "@daybook/i18n";
import type { Issue } from "../content/letterhead";

/** A `day` cell holds a `Day`, a `money` cell minor units, and a `count` cell a whole number. */
export type SheetColumnType = "text" | "day" | "money" | "count";

export type SheetCell = string | Minor | null;

/** One plain table, which CSV and XLSX both write. */
export interface Sheet {
  name: string;
  currency: string;
  columns: { title: string; type: SheetColumnType }[];
  rows: SheetCell[][];
}

/** A sheet whose heads are the given texts. A column is text unless a type follows its key. */
export function sheetOf(
  { book, translator: { t } }: Issue,
  name: TextKey,
  heads: (TextKey | [TextKey, SheetColumnType])[],
  rows: SheetCell[][],
): Sheet {
  const columns = heads
    .map((head): [TextKey, SheetColumnType] => (typeof head === "string" ? [head, "text"] : head))
    .map(([key, type]) => ({ title: t(key), type }));
  return { name: t(name), currency: book.currency, columns, rows };
}

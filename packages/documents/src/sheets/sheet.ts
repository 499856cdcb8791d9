import type { Minor } from "@daybook/core";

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

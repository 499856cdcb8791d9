/** A number is a workbook's number cell, which has no decimal mark to guess. Its date cells are ISO text. */
export type Cell = string | number;

export interface TableRow {
  /** Where it starts in the file, counted from 1. */
  line: number;
  cells: Cell[];
}

/** A CSV file or one sheet of a workbook, without its empty rows. */
export interface Table {
  name: string;
  rows: TableRow[];
  /** Set for CSV, where a stray separator pushes the rest of a row into the wrong columns. */
  separated: boolean;
}

export interface ImportLimits {
  rows: number;
  bytes: number;
  unpackedBytes: number;
}

export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS: ImportLimits = {
  rows: 5_000,
  bytes: 10 * MEGABYTE,
  unpackedBytes: 25 * MEGABYTE,
};

export const NO_LIMITS: ImportLimits = { rows: Infinity, bytes: Infinity, unpackedBytes: Infinity };

/** Columns past this one are not read. */
export const COLUMN_LIMIT = 200;

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== "";

export const textOf = (cell: Cell | undefined): string => String(cell ?? "");

export const filledIn = (rows: readonly TableRow[], column: number | undefined): Cell[] =>
  column === undefined ? [] : rows.map((row) => row.cells[column]).filter(isFilled);

export const countOf = <T>(items: readonly T[], test: (item: T) => unknown): number =>
  items.reduce((count, item) => count + (test(item) ? 1 : 0), 0);

/** The item with the highest score; of equals, the first. */
export function bestOf<T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined {
  const scores = items.map(scoreOf);
  return items[scores.reduce((best, score, i) => (score > scores[best]! ? i : best), 0)];
}

/** The number of cells that most rows have. */
export function usualWidth(rows: readonly { length: number }[]): number {
  const counts = new Map<number, number>();
  for (const { length } of rows) counts.set(length, (counts.get(length) ?? 0) + 1);
  return bestOf([...counts], ([, count]) => count)?.[0] ?? 0;
}

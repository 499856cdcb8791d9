import { bestOf, countOf, isFilled, textOf, type Table, type TableRow } from "../files/table";
import { looksLikeAmount } from "../values/amounts";
import { looksLikeDate } from "../values/dates";
import type { Vocabulary } from "../words/vocabulary";

/** The head row is looked for, and can be chosen, among this many rows. */
export const HEAD_SEARCH_ROWS = 50;

const isFigure = (row: TableRow): boolean =>
  row.cells.some((cell) => looksLikeDate(cell) || looksLikeAmount(cell));
export const isRecord = (row: TableRow): boolean =>
  row.cells.some(looksLikeDate) && row.cells.some(looksLikeAmount);
const filledCount = (row: TableRow): number => countOf(row.cells, isFilled);

/** The index of the row that names the columns, or null if there is none. */
export function guessHeadRow({ rows }: Table, vocabulary: Vocabulary): number | null {
  const top = rows.slice(0, HEAD_SEARCH_ROWS);
  const { head } = vocabulary.wordingFor([]);
  const records = top.map(isRecord);
  const scores = top.map((row, i) => {
    const isFooter = countOf(records.slice(0, i), Boolean) > countOf(records.slice(i), Boolean);
    if (isFooter || row.cells.some(looksLikeDate)) return 0;
    const matches = row.cells.flatMap((cell) => (typeof cell === "string" && cell ? (head(cell) ?? []) : []));
    const known =
      new Set(matches.map(({ meaning }) => meaning)).size + countOf(matches, ({ exact }) => exact) / 2;
    return known - (isFigure(row) ? 1 : 0);
  });
  const best = bestOf([...top.keys()], (i) => scores[i]!)!;
  const isList = rows.every((row) => filledCount(row) === 1);
  if (scores[best]! >= (isList || (best === 0 && !records.includes(true)) ? 1.5 : 2.5)) return best;

  // Heads in words that we do not know: a row of plain text just above the first record.
  const first = records.indexOf(true);
  const above = top[first - 1];
  return above && !isFigure(above) && filledCount(above) >= Math.max(2, filledCount(top[first]!) - 1)
    ? first - 1
    : null;
}

/** The heads, padded to the width of the widest row. */
export function headsOf({ rows }: Table, headRow: number | null): string[] {
  const width = rows.slice(headRow ?? 0).reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const cells = headRow === null ? [] : rows[headRow]!.cells;
  return Array.from({ length: width }, (_, i) => textOf(cells[i]));
}

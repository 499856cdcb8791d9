import { Refusal } from "@daybook/core";
import { isFilled, textOf, type TableRow } from "../files/table";
import { isBlankAmount } from "../values/amounts";
import { readDate } from "../values/dates";
import { RowCells, type Layout } from "./cells";

const AMOUNT_FIELDS = ["amount", "debit", "credit"] as const;
const DIGIT = /[\d\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/;

/** What a row adds up to, or NaN if it cannot be read. */
function sumOf(cells: RowCells): number {
  try {
    return cells
      .movements()
      .reduce((sum, { side, amountMinor }) => sum + (side === "credit" ? amountMinor : -amountMinor), 0);
  } catch (error) {
    if (error instanceof Refusal) return NaN;
    throw error;
  }
}

const hasFigure = (cells: RowCells): boolean =>
  AMOUNT_FIELDS.some((field) => !isBlankAmount(cells.cell(field)) && DIGIT.test(cells.raw(field)));

/** How many dateless rows from `start` on break the row before them down by category. */
function splitLines(rows: RowCells[], start: number): number {
  let end = start;
  while (rows[end]?.raw("date") === "" && hasFigure(rows[end]!) && !isTotal(rows[end]!)) end++;
  if (end - start < 2) return 0;
  return rows.slice(start, end).reduce((sum, cells) => sum + sumOf(cells), 0) === sumOf(rows[start - 1]!)
    ? end - start
    : 0;
}

/** Its label stands in the date's place, or that is empty: a bad date beside "Total Energies" is no total. */
function isTotal(cells: RowCells): boolean {
  const labels = cells.raw("date") ? [cells.raw("date"), cells.row.cells[0]] : cells.row.cells;
  return labels.some(
    (cell) => typeof cell === "string" && cell !== "" && cells.layout.wording.mentionsTotal(cell),
  );
}

/** A comment, or a rule drawn with signs. */
const isDecoration = ({ cells }: TableRow): boolean => /^# |^[-=_*`~.,\s]+$/.test(cells.join());

/** Such as "Beginning balance as of 1 March". */
const statesBalance = ({ row, layout: { wording } }: RowCells): boolean =>
  row.cells
    .map(textOf)
    .some((text) => wording.balance(text) ?? wording.balance(text.split(" ", 2).join(" ")));

function isRepeatedHead({ row, layout }: RowCells): boolean {
  return row.cells.every((cell, i) => textOf(cell) === layout.heads[i]);
}

/** A description that runs on: a row with nothing but text in the columns of the note. */
function runsOn({ row, layout: { columns } }: RowCells): boolean {
  return row.cells.every((cell, i) => !isFilled(cell) || i === columns.description || i === columns.note);
}

const joined = (row: TableRow, more: TableRow): TableRow => ({
  line: row.line,
  cells: Array.from({ length: Math.max(row.cells.length, more.cells.length) }, (_, i) =>
    isFilled(row.cells[i]) && isFilled(more.cells[i])
      ? `${row.cells[i]} ${more.cells[i]}`
      : more.cells[i] || (row.cells[i] ?? ""),
  ),
});

/**
 * The rows that are meant as records, right or wrong. Titles, totals, balances, repeated heads and split
 * lines are left out, and a description that runs on is joined to its row.
 */
export function recordRows(tableRows: TableRow[], layout: Layout): TableRow[] {
  const { kind, wording, dateOrder } = layout;
  const rows = tableRows.map((row) => new RowCells(row, layout)).filter((cells) => !isRepeatedHead(cells));
  if (kind === "parties") {
    const isParty = (cells: RowCells): boolean =>
      !wording.isTotal(cells.raw("party") || textOf(cells.row.cells[0])) && !isDecoration(cells.row);
    return rows.filter(isParty).map(({ row }) => row);
  }

  const records: TableRow[] = [];
  let nextLine = 0;
  for (let i = 0; i < rows.length; i++) {
    const cells = rows[i]!;
    if (readDate(cells.cell("date"), dateOrder)) {
      if (kind === "transactions" && !hasFigure(cells) && statesBalance(cells)) continue;
      // A title such as "Exported: 2026-03-20", in a file with no heads.
      if (records.length === 0 && /^\D+: /.test(cells.raw("date")) && !hasFigure(cells)) continue;
      records.push(cells.row);
      nextLine = cells.row.line + 1;
      i += splitLines(rows, i + 1);
    } else if (hasFigure(cells)) {
      if (!isTotal(cells)) records.push(cells.row);
    } else if (runsOn(cells) && cells.row.line === nextLine) {
      records.push(joined(records.pop()!, cells.row));
      nextLine++;
    } else if (
      !isTotal(cells) &&
      cells.row.cells.filter(isFilled).length > 1 &&
      /^\d|^$/.test(cells.raw("date"))
    ) {
      records.push(cells.row);
    }
  }
  return records;
}

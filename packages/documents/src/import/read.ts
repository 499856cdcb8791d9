import {
  Refusal,
  type Day,
  type DecimalMark,
  type ImportKind,
  type ImportRow,
  type RejectedRow,
} from "@daybook/core";
import type { SheetFile } from "./files/open";
import { bestOf, filledIn, isFilled, textOf, usualWidth, type Table, type TableRow } from "./files/table";
import { columnsByContent } from "./mapping/byContent";
import { columnsByHeads, guessKind } from "./mapping/byHeads";
import { missingFields, type Columns, type Field } from "./mapping/fields";
import { guessHeadRow, headsOf } from "./mapping/header";
import { guessSigns, type Positive } from "./mapping/signs";
import { RowCells, type Layout } from "./rows/cells";
import { ROW_READERS } from "./rows/readers";
import { recordRows } from "./rows/records";
import { guessDecimalMark, isBlankAmount, splitAmount } from "./values/amounts";
import { guessDateOrder, looksLikeDate, type DateOrder } from "./values/dates";
import type { Guess } from "./values/guess";
import { phraseOf } from "./words/phrases";

/** How a file is read. */
export interface Mapping {
  sheet: number;
  /** An index into the table's rows, or null if no row names the columns. */
  headRow: number | null;
  kind: ImportKind;
  columns: Columns;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  positive: Positive;
  emptyPaid: Layout["emptyPaid"];
}

/** What the user has settled. The rest is guessed. */
export type Choices = Partial<Mapping>;

export type Question = "encoding" | "columns" | "dateOrder" | "decimalMark" | "positive" | "emptyPaid";

export interface ReadOptions {
  currency: string;
  today: Day;
  /** The choices that were made for an earlier file with this `headsKey`. */
  recall?: (headsKey: string) => Choices | undefined;
}

export interface Reading {
  mapping: Mapping;
  table: Table;
  heads: string[];
  /** The same for every file with these heads. Null if it has none. */
  headsKey: string | null;
  /** What the file cannot tell. Until they are answered, the rows rest on guesses and must not be saved. */
  questions: Question[];
  dateOrders: DateOrder[];
  /** A cell that shows what a question is about. */
  examples: Partial<Record<Question, string>>;
  /** Whether `positive` bears on any row. */
  usesPositive: boolean;
  missing: Field[];
  rows: ImportRow[];
  rejected: RejectedRow[];
  /** The file's rows that were taken as records. */
  records: TableRow[];
  /** The lines of the titles, totals and other rows below the heads that were not. */
  skippedLines: number[];
}

const SAMPLE_ROWS = 200;

/** Our own exports leave the amount paid empty when it is all; a sheet that writes it out may mean nothing by that. */
function guessEmptyPaid(rows: TableRow[], { paid, amount, settles }: Columns): Guess<Mapping["emptyPaid"]> {
  const cells = paid === undefined || settles !== undefined ? [] : rows.map(({ cells }) => cells[paid] ?? "");
  const saysNothing = cells.some(
    (cell) => isFilled(cell) && (isBlankAmount(cell) || /^[0., ]+$/.test(splitAmount(cell)?.number ?? "")),
  );
  const saysAll = cells.some(
    (cell, i) => isFilled(cell) && (cell === rows[i]!.cells[amount ?? -1] || !splitAmount(cell)),
  );
  return { value: "all", sure: !cells.includes("") || saysNothing || !saysAll };
}

/** An unquoted separator, as in 1,250.00, pushes cells past the last head. */
function shiftCheck(table: Table, headRow: number | null, records: TableRow[]): (row: TableRow) => boolean {
  const usual = usualWidth(records.map(({ cells }) => cells));
  const width = headRow === null ? usual : table.rows[headRow]!.cells.length;
  return ({ cells }) =>
    table.separated && (cells.length > Math.max(width, usual) || cells.slice(width).some(isFilled));
}

function readRows(
  records: TableRow[],
  layout: Layout,
  isShifted: (row: TableRow) => boolean,
): Pick<Reading, "rows" | "rejected"> {
  const rejected: RejectedRow[] = [];
  const rows = records.flatMap((row) => {
    try {
      if (isShifted(row)) throw new Refusal("tooManyCells");
      return ROW_READERS[layout.kind](new RowCells(row, layout));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({ kind: layout.kind, line: row.line, refusal: error });
      return [];
    }
  });
  return { rows, rejected };
}

/** The first sheet that holds what is wanted, passing over covers and summaries. */
function guessSheet({ tables, vocabulary }: SheetFile, wanted: ImportKind | undefined): number {
  if (tables.length === 1) return 0;
  return bestOf([...tables.keys()], (i) => {
    const headRow = guessHeadRow(tables[i]!, vocabulary);
    const heads = headsOf(tables[i]!, headRow);
    const rows = tables[i]!.rows.slice((headRow ?? -1) + 1).slice(0, SAMPLE_ROWS);
    const sample = { heads, rows, wording: vocabulary.wordingFor(heads) };
    const kind = guessKind(sample);
    const isWhole =
      missingFields(kind, columnsByContent(sample, kind, columnsByHeads(sample, kind)).value).length === 0;
    return rows.length === 0
      ? 0
      : 1 + Number(isWhole) * 4 + Number(kind === (wanted ?? "transactions")) * 2 + Number(headRow !== null);
  })!;
}

/** Reads a file by the user's `choices` and our guesses. Throws a `Refusal` if it has too many rows. */
export function readImport(file: SheetFile, options: ReadOptions, choices: Choices = {}): Reading {
  const { currency, today } = options;
  const sheet = choices.sheet ?? guessSheet(file, choices.kind);
  const table = file.tables[sheet]!;
  const headRow = choices.headRow === undefined ? guessHeadRow(table, file.vocabulary) : choices.headRow;
  const heads = headsOf(table, headRow);
  const body = table.rows.slice((headRow ?? -1) + 1);
  const wording = file.vocabulary.wordingFor(heads);
  const sample = { heads, rows: body.slice(0, SAMPLE_ROWS), wording };
  const headsKey = headRow === null ? null : heads.map(phraseOf).join("|").replace(/\|+$/, "");
  const earlier = (headsKey && options.recall?.(headsKey)) || {};
  const kind = choices.kind ?? earlier.kind ?? guessKind(sample);
  const recalled = earlier.kind === kind ? earlier : {};

  const questions: Question[] = file.asksEncoding ? ["encoding"] : [];
  const decide = <Q extends Question & keyof Mapping>(question: Q, guess: Guess<Mapping[Q]>): Mapping[Q] => {
    // What this file proves about its dates and numbers outranks what was said of an earlier one.
    const isProven = guess.sure && (question === "dateOrder" || question === "decimalMark");
    const answer = choices[question] ?? (isProven ? undefined : recalled[question]);
    if (answer === undefined && !guess.sure) questions.push(question);
    return (answer as Mapping[Q] | undefined) ?? guess.value;
  };

  const columns = decide("columns", columnsByContent(sample, kind, columnsByHeads(sample, kind)));
  const missing = missingFields(kind, columns);
  if (missing.length > 0 && !questions.includes("columns")) questions.push("columns");
  const likely = body.filter(({ cells }) =>
    kind === "parties"
      ? !wording.isTotal(textOf(cells[columns.party ?? 0]))
      : looksLikeDate(cells[columns.date ?? -1] ?? ""),
  );
  const telling = likely.length > 0 ? likely : body;
  const cellsOf = (...fields: Field[]): TableRow["cells"] =>
    fields.flatMap((field) => filledIn(telling, columns[field]));
  const balances = filledIn(
    telling,
    heads.findIndex((head) => wording.head(head)?.meaning === "balance"),
  );
  const dates = guessDateOrder(cellsOf("date", "dueDate"));
  const marks = guessDecimalMark(
    [...cellsOf("amount", "debit", "credit", "paid", "creditLimit"), ...balances],
    currency,
  );
  const signs = guessSigns(telling, columns, kind, wording);
  const mapping: Mapping = {
    sheet,
    headRow,
    kind,
    columns,
    dateOrder: decide("dateOrder", dates),
    decimalMark: decide("decimalMark", marks),
    positive: decide("positive", signs.positive ?? { value: "in", sure: true }),
    emptyPaid: decide("emptyPaid", guessEmptyPaid(telling, columns)),
  };

  const layout: Layout = { ...mapping, heads, wording, currency, today, signs };
  const records = missing.length > 0 ? body : recordRows(body, layout);
  if (records.length > file.rowLimit) throw new Refusal("tooManyRows", { limit: file.rowLimit });
  const recordLines = new Set(records.map(({ line }) => line));
  return {
    mapping,
    table,
    heads,
    headsKey,
    questions,
    dateOrders: dates.options,
    examples: {
      dateOrder: textOf(dates.example),
      decimalMark: marks.example,
      positive: textOf(cellsOf("amount")[0]),
    },
    usesPositive: signs.positive !== null,
    missing,
    records,
    skippedLines: body.map(({ line }) => line).filter((line) => !recordLines.has(line)),
    ...readRows(missing.length > 0 ? [] : records, layout, shiftCheck(table, headRow, records)),
  };
}

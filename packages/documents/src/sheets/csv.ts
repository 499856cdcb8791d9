import { toDecimal } from "@daybook/core";
import type { Sheet, SheetCell, SheetColumnType } from "./sheet";

// Apostrophes before the sign are matched too, so that text which already looks guarded comes back the same.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** Puts an apostrophe before text that a spreadsheet would run as a formula. */
const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string): string =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;

// Semicolons and tabs are quoted too: where they are the separator, what follows one would start a new cell.
function textField(text: string): string {
  const guarded = guardFormula(text);
  return /[",;\t\r\n]/.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
}

const csvOf = (lines: string[]): string => `\ufeff${lines.join("\r\n")}\r\n`;

/** Rows of plain text as CSV: RFC 4180, with the BOM that makes Excel read UTF-8. */
export const textRowsCsv = (rows: readonly (readonly string[])[]): string =>
  csvOf(rows.map((row) => row.map(textField).join(",")));

/** A sheet as CSV, with ISO dates and bare decimal amounts. */
export function sheetCsv({ columns, rows, currency }: Sheet): string {
  const field = (cell: SheetCell, type: SheetColumnType): string => {
    if (cell === null) return "";
    if (typeof cell === "string") return textField(cell);
    return type === "money" ? toDecimal(cell, currency) : String(cell);
  };
  return csvOf([
    columns.map(({ title }) => textField(title)).join(","),
    ...rows.map((row) => row.map((cell, i) => field(cell, columns[i]!.type)).join(",")),
  ]);
}

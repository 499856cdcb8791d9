import { daysBetween, decimalsOf, toDecimal } from "@daybook/core";
import type { Direction } from "@daybook/i18n";
import { utils, write, type CellObject, type WorkSheet } from "xlsx";
import type { Sheet, SheetCell, SheetColumnType } from "../sheets/sheet";

// Reading and writing load through this one module. Were xlsx in two lazy chunks, Metro would put it in the first load.
export { readWorkbook } from "../import/files/workbook";

/** A spreadsheet keeps 15 digits of a number. A longer total is written as text, which stays exact. */
const INEXACT_FROM = 10 ** 15;

// Spreadsheets count a 29 February 1900 that never was.
const serialOf = (day: string): number => daysBetween(day < "1900-03-01" ? "1899-12-31" : "1899-12-30", day);

function worksheetOf({ columns, rows, currency }: Sheet): WorkSheet {
  const moneyFormat = `#,##${(0).toFixed(decimalsOf(currency))}`;
  const cellOf = (cell: SheetCell, type: SheetColumnType): CellObject | undefined => {
    if (cell === null || cell === "") return undefined;
    if (typeof cell === "string")
      return type === "day" ? { t: "n", v: serialOf(cell), z: "yyyy-mm-dd" } : { t: "s", v: cell };
    if (type !== "money") return { t: "n", v: Number(cell) };
    const decimal = toDecimal(cell, currency);
    const isExact = Math.abs(Number(cell)) < INEXACT_FROM;
    return isExact ? { t: "n", v: Number(decimal), z: moneyFormat } : { t: "s", v: decimal };
  };
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 });
  const widthOf = (title: string, i: number): number =>
    rows.reduce((width, row) => Math.max(width, String(row[i] ?? "").length), title.length);
  return {
    "!data": [
      columns.map(({ title }) => cellOf(title, "text")),
      ...rows.map((row) => row.map((cell, i) => cellOf(cell, columns[i]!.type))),
    ] as CellObject[][],
    "!ref": range,
    "!autofilter": { ref: range },
    "!cols": columns.map(({ title }, i) => ({ wch: Math.min(widthOf(title, i) + 6, 50) })),
  };
}

/** A workbook in which dates are dates, amounts are numbers and text is never a formula. */
export function workbookOf(sheets: readonly Sheet[], direction: Direction): Uint8Array {
  const workbook = utils.book_new();
  workbook.Workbook = { Views: [{ RTL: direction === "rtl" }] };
  for (const sheet of sheets)
    utils.book_append_sheet(
      workbook,
      worksheetOf(sheet),
      sheet.name.replace(/[\\/?*:[\]']/g, " ").slice(0, 31),
    );
  return new Uint8Array(
    write(workbook, { type: "array", bookType: "xlsx", compression: true }) as ArrayBuffer,
  );
}

import { flowOf } from "@daybook/core";
import { utils, write } from "xlsx";
import { openFile, readImport } from "..";

export const TODAY = "2026-06-15";

export const bytesOf = (file) => (typeof file === "string" ? new TextEncoder().encode(file) : file);

/** Reads a file as the app would, and adds its rows as `[date, signed amount]` and its rejections as `[line, code]`. */
export async function read(
  file,
  { currency = "USD", encoding = undefined, recall = undefined, ...choices } = {},
) {
  const reading = readImport(
    await openFile(bytesOf(file), { encoding }),
    { currency, today: TODAY, recall },
    choices,
  );
  return {
    ...reading,
    flows: reading.rows.map((row) => [row.date, flowOf(row)]),
    amounts: reading.rows.map(flowOf),
    reasons: reading.rejected.map(({ line, refusal }) => [line, refusal.code]),
  };
}

export function workbook(sheets, props = {}) {
  const book = utils.book_new();
  book.Workbook = { WBProps: props };
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(write(book, { type: "array", bookType: "xlsx", compression: true }));
}

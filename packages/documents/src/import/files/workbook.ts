import { dayOf, joinBytes, Refusal } from "@daybook/core";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import { read, SSF, type CellObject, type WorkSheet } from "xlsx";
import { COLUMN_LIMIT, isFilled, MEGABYTE, type Cell, type Table, type TableRow } from "./table";

/** Deflate grows data at most 1,032 times, so one step passes the limit by 4 MB at most. */
const STEP = 4096;

/** The workbook's XML parts. The bytes that come out are counted, since the sizes in a zip may lie. */
function unpack(bytes: Uint8Array, limit: number): Record<string, Uint8Array> {
  const parts: Record<string, Uint8Array> = {};
  let [size, unfinished] = [0, 0];
  const zip = new Unzip((part) => {
    if (!/\.(xml|rels)$/i.test(part.name)) return;
    const pieces: Uint8Array[] = [];
    unfinished++;
    part.ondata = (error, piece, isLast) => {
      if (error) throw error;
      size += piece.length;
      if (size > limit) throw new Refusal("workbookTooLarge", { limit: limit / MEGABYTE });
      pieces.push(piece);
      if (!isLast) return;
      parts[part.name] = joinBytes(pieces);
      unfinished--;
    };
    part.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP) {
    zip.push(bytes.subarray(at, at + STEP), at + STEP >= bytes.length);
  }
  if (unfinished > 0) throw new Refusal("workbookDamaged");
  return parts;
}

function cellOf(cell: CellObject | undefined, date1904: boolean): Cell {
  if (cell?.t === "e") return "#ERROR";
  if (typeof cell?.v !== "number") return String(cell?.v ?? "").trim();
  const format = String(cell.z ?? "");
  // A phone or invoice number keeps the zeros that its format shows.
  if (/^00+$/.test(format)) return SSF.format(format, cell.v);
  const date = format !== "General" && SSF.is_date(format) && SSF.parse_date_code(cell.v, { date1904 });
  return date ? dayOf(date.y, date.m, date.d) : cell.v;
}

function rowsOf(sheet: WorkSheet, date1904: boolean): TableRow[] {
  const rows: TableRow[] = [];
  sheet["!data"]?.forEach((row: CellObject[], i: number) => {
    const cells = Array.from(row.slice(0, COLUMN_LIMIT), (cell) => cellOf(cell, date1904));
    if (cells.some(isFilled)) rows.push({ line: i + 1, cells });
  });
  return rows;
}

export function readWorkbook(bytes: Uint8Array, unpackedLimit: number): Table[] {
  try {
    const parts = unpack(bytes, unpackedLimit);
    if (!Object.keys(parts).some((name) => /^xl[\\/]workbook\.xml$/i.test(name))) {
      throw new Refusal("notSpreadsheet");
    }
    const options = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    const { SheetNames, Sheets, Workbook } = read(zipSync(parts, { level: 0 }), {
      type: "array",
      ...options,
    });
    const date1904 = Boolean(Workbook?.WBProps?.date1904);
    return SheetNames.flatMap((name, i) =>
      Workbook?.Sheets?.[i]?.Hidden ? [] : { name, rows: rowsOf(Sheets[name]!, date1904), separated: false },
    );
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("workbookDamaged");
  }
}

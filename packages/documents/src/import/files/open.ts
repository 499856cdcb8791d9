import { Refusal } from "@daybook/core";
import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { loadVocabulary, type Vocabulary } from "../words/vocabulary";
import { readCsv } from "./csv";
import { IMPORT_LIMITS, MEGABYTE, type ImportLimits, type Table } from "./table";

/** What the encoding picker offers. Any other label of the Encoding Standard is read too. */
export const ENCODINGS = {
  unicode: "utf-8",
  western: "windows-1252",
  central: "windows-1250",
  cyrillic: "windows-1251",
  turkish: "windows-1254",
  arabic: "windows-1256",
  vietnamese: "windows-1258",
  japanese: "shift_jis",
  chinese: "gb18030",
} as const;

/** What a decoder leaves where the bytes made no character. */
export const UNDECODED = "\ufffd";

export interface SheetFile {
  /** At least one, and none is empty. */
  tables: Table[];
  /** Null for a workbook. */
  encoding: string | null;
  /** Some text did not decode, and nobody has chosen the encoding. */
  asksEncoding: boolean;
  vocabulary: Vocabulary;
  rowLimit: number;
}

export interface OpenOptions {
  encoding?: string;
  limits?: ImportLimits;
}

/** PDF, RTF, web pages, JSON, OFX and QIF by how they start, and anything binary by a NUL among its first bytes. */
const OTHER_KIND = /^\s*(%PDF|\{\s*["\\]|\[\s*\{|<[?!a-z]|OFXHEADER|!Type:)|^[^]{0,15}\0/i;

export function checkFileSize(size: number, limit: number = IMPORT_LIMITS.bytes): void {
  if (size > limit) throw new Refusal("fileTooLarge", { limit: limit / MEGABYTE });
}

/** Reads a CSV or XLSX file into tables, or throws a `Refusal`. */
export async function openFile(bytes: Uint8Array, options: OpenOptions = {}): Promise<SheetFile> {
  const { encoding = ENCODINGS.unicode, limits = IMPORT_LIMITS } = options;
  checkFileSize(bytes.length, limits.bytes);
  const vocabulary = await loadVocabulary();
  const opened = (read: Table[], text: Pick<SheetFile, "encoding" | "asksEncoding">): SheetFile => {
    const tables = read.filter((table) => table.rows.length > 0);
    if (tables.length === 0) throw new Refusal("fileEmpty");
    return { tables, vocabulary, rowLimit: limits.rows, ...text };
  };

  if (String.fromCharCode(...bytes.subarray(0, 4)) === "PK\x03\x04") {
    const { readWorkbook } = await import("../../xlsx");
    return opened(readWorkbook(bytes, limits.unpackedBytes), { encoding: null, asksEncoding: false });
  }
  if (!normalizeEncoding(encoding)) throw new Refusal("encodingUnknown", { value: encoding });
  const text = legacyHookDecode(bytes, encoding);
  if (OTHER_KIND.test(text.slice(0, 1024))) throw new Refusal("notSpreadsheet");
  const asksEncoding = !options.encoding && text.includes(UNDECODED);
  return opened([readCsv(text, vocabulary, limits.rows)], { encoding, asksEncoding });
}

import { Refusal } from "@daybook/core";
import Papa from "papaparse";
import { unguardFormula } from "../../sheets/csv";
import { looksLikeDate } from "../values/dates";
import type { Vocabulary } from "../words/vocabulary";
import { bestOf, COLUMN_LIMIT, countOf, isFilled, usualWidth, type Table, type TableRow } from "./table";

// The comma loses a tie, as it also stands in amounts. A space after the separator would hide a quote.
const SEPARATORS = ["\t", ";", "|", ",", "; ", ", "];
const SAMPLE_LENGTH = 8_000;

/** Titles, split lines and descriptions that run on make a file longer than its rows. */
const LINES_PER_ROW = 4;

function cellOf(field: string): string {
  // Fixed-width systems pad text with NULs.
  const text = (field.includes("\0") ? field.replaceAll("\0", "") : field).trim();
  // Banks write ="00123" so that a spreadsheet keeps the zeros.
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1).trim() : unguardFormula(text);
}

/** Papa's own guess is misled by titles and decimal commas, so ours also asks which split yields dates and heads. */
function separatorOf(text: string, vocabulary: Vocabulary): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scoreOf = (delimiter: string): number => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: "\n", preview: 60 });
    const rows = data.filter((row) => row.length > 1);
    const width = usualWidth(rows);
    const isKnown = (cell: string): boolean => looksLikeDate(cell) || vocabulary.isHead(cell);
    return countOf(rows, (row) => row.length === width) + 2 * countOf(rows.flat().map(cellOf), isKnown);
  };
  const present = SEPARATORS.filter((separator) => sample.includes(separator));
  return bestOf(present, scoreOf) ?? ",";
}

export function readCsv(source: string, vocabulary: Vocabulary, rowLimit: number): Table {
  const text = source
    .trimEnd()
    .replace(/\r+\n?/g, (ends) => (ends.endsWith("\n") ? "\n" : "\n".repeat(ends.length)));
  const rows: TableRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text.trimStart(), vocabulary),
    newline: "\n",
    fastMode: false,
    step: ({ data, errors }) => {
      const breaks = data.reduce(
        (sum, field) => sum + (field.includes("\n") ? field.split("\n").length - 1 : 0),
        0,
      );
      // A stray quote swallows the lines after it, which would vanish into one cell.
      if (errors.length > 0 && breaks > 0) throw new Refusal("quoteUnclosed", { line });
      const cells = data.slice(0, COLUMN_LIMIT).map(cellOf);
      if (cells.some(isFilled)) rows.push({ line, cells });
      if (rows.length > rowLimit * LINES_PER_ROW) throw new Refusal("tooManyRows", { limit: rowLimit });
      line += 1 + breaks;
    },
  });
  return { name: "", rows, separated: true };
}

import type { Language } from "@daybook/core";

/** A figure, with the words that say whose it is when it is not on the usual side. */
export interface Figure {
  text: string;
  remark?: string;
}

export interface Fact extends Figure {
  label: string;
}

export interface ReportColumn {
  title: string;
  /** The one `details` column takes the width that the others leave, and wraps. */
  type: "date" | "details" | "figure";
}

export interface ReportRow {
  style: "line" | "heading" | "subtotal" | "total" | "message";
  /** One for each column. */
  cells: (Figure | null)[];
  /** The balance after this row, which is carried to the next page. */
  carried?: Figure;
}

export interface Addressee {
  name: string;
  details: string[];
}

/** What a statement or report says, in finished words and figures. The screen and the pages both draw it. */
export interface Report {
  language: Language;
  title: string;
  /** The period or the date that it covers. */
  subtitle: string;
  /** The parts of its file's name. */
  name: string[];
  issuer: Addressee & { logo: string | null };
  recipient: (Addressee & { label: string }) | null;
  facts: Fact[];
  /** The last one is the figure that the reader is looking for. */
  summary: Fact[];
  columns: ReportColumn[];
  rows: ReportRow[];
  ageing: { title: string; buckets: Fact[] } | null;
  payment: { title: string; instructions: string; link: string; scanLabel: string } | null;
  words: { carriedForward: string; broughtForward: string; page: (page: number, pages: number) => string };
}

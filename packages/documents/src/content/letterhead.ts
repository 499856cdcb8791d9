import type { Book, Day, Party, Period } from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import { isolated } from "../direction";
import type { Report, ReportRow } from "./model";

/** Whose document it is, in which language, and the day on which it is made. */
export interface Issue {
  book: Book;
  translator: Translator;
  today: Day;
}

/** The days that a document covers. A document as of one day has no `from`. */
export type Coverage = Partial<Period> & Pick<Period, "to">;

export const nameParts = (book: Book, subject: string, { from, to }: Coverage): string[] => [
  book.name,
  subject,
  ...(from && from !== to ? [from, to] : [to]),
];

/** The lines of a text that someone typed. Past `limit` lines it becomes one, so that it cannot fill a page. */
export function typedLines(text: string, limit: number): string[] {
  const lines = text.split(/\s*[\r\n]\s*/).filter(Boolean);
  return lines.length > limit ? [lines.join(", ")] : lines;
}

export const labelled = ({ t, direction }: Translator, label: string, value: string): string =>
  value && t("documents.labelled", { label, value: isolated(value, direction) });

function contactLines(owner: Book | Party, translator: Translator): string[] {
  return [
    ...typedLines(owner.address, 5),
    ("phone" in owner ? owner.phone : owner.contact) ?? "",
    owner.email,
    labelled(translator, translator.t("fields.taxNumber"), owner.taxNumber),
  ].filter(Boolean);
}

/** Everything in a report but its figures. */
export function letterhead(
  { book, translator, today }: Issue,
  title: string,
  coverage: Coverage,
  party?: Party,
): Omit<Report, "summary" | "columns" | "rows"> {
  const { t } = translator;
  const { from, to } = coverage;
  const covered = from ? translator.period({ from, to }) : translator.day(to);
  return {
    language: translator.language,
    title,
    subtitle: covered,
    name: nameParts(book, party?.name ?? title, coverage),
    issuer: { name: book.name, logo: book.logo, details: contactLines(book, translator) },
    recipient: party
      ? { label: t("documents.preparedFor"), name: party.name, details: contactLines(party, translator) }
      : null,
    facts: [
      { label: t(from ? "fields.period" : "documents.asOf"), text: covered },
      { label: t("documents.issued"), text: translator.day(today) },
      { label: t("fields.currency"), text: book.currency },
    ],
    ageing: null,
    payment: null,
    words: {
      carriedForward: t("documents.carriedForward"),
      broughtForward: t("documents.broughtForward"),
      page: (page, pages) => t("documents.page", { page, pages }),
    },
  };
}

export const rowOf = (style: ReportRow["style"], cells: (string | ReportRow["cells"][0])[]): ReportRow => ({
  style,
  cells: cells.map((cell) => (typeof cell === "string" ? (cell ? { text: cell } : null) : cell)),
});

/** A preview shows a handful of what may be thousands of lines, so each is put in words when it is first read. */
export function lineWhenRead(
  cellsOf: () => Parameters<typeof rowOf>[1],
  carriedOf?: () => ReportRow["carried"],
): ReportRow {
  let cells: ReportRow["cells"] | undefined;
  return {
    style: "line",
    get cells() {
      return (cells ??= rowOf("line", cellsOf()).cells);
    },
    get carried() {
      return carriedOf?.();
    },
  };
}

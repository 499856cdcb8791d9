import { Refusal } from "@daybook/core";

const LIMITS = {
  /** About 500 pages. A phone's print service gives out on much more. */
  pdf: { limit: 10_000, code: "pdfTooLong" },
  /** For each sheet. A workbook is made whole in memory. */
  xlsx: { limit: 200_000, code: "workbookTooLong" },
};

/** Refuses an export of more rows than its format takes. */
export function checkExportFits(format: "csv" | keyof typeof LIMITS, rows: number): void {
  if (format === "csv") return;
  const { limit, code } = LIMITS[format];
  if (rows > limit) throw new Refusal(code, { limit });
}

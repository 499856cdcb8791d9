import { safeFileName, sheetCsv, type Paper, type Report, type Sheet } from "@daybook/documents";
import type { Direction } from "@daybook/i18n";
import { shareFile } from "../../platform/files";
import type { Progress } from "./useJob";

export const FORMATS = ["pdf", "csv", "xlsx"] as const;
export type Format = (typeof FORMATS)[number];

const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** One document in the forms that its files take. Only the form that is asked for is built. */
export interface Paperwork {
  /** The parts of its file's name. */
  name: string[];
  direction: Direction;
  paper: Paper;
  report: () => Report;
  /** A CSV holds the first. */
  sheets: () => [Sheet, ...Sheet[]];
  onShared?: (format: Format) => unknown;
}

/** Opens the share sheet once the whole file is made. */
export async function sharePaperwork(
  paperwork: Paperwork,
  format: Format,
  progress: Progress,
): Promise<void> {
  const { name, direction, paper, report, sheets } = paperwork;
  if (format === "pdf") return (await import("./printing")).sharePdf([report()], name, paper, progress);
  const file = safeFileName(name, format);
  if (format === "csv")
    return shareFile({ name: file, mimeType: "text/csv", content: sheetCsv(sheets()[0]) });
  const { workbookOf } = await import("@daybook/documents/xlsx");
  return shareFile({ name: file, mimeType: XLSX_TYPE, content: workbookOf(sheets(), direction) });
}

// Everything that makes a PDF is behind this module, which is loaded on first use.
import { safeFileName, type Paper, type Report } from "@daybook/documents";
import { layOut, type Printout } from "@daybook/documents/pages";
import { zipOf } from "@daybook/documents/zip";
import { shareFile } from "../../platform/files";
import { makePdf, printPages } from "../../platform/pdf";
import { showToast } from "../../state/overlays";
import { useTranslator } from "../../state/translator";
import type { Progress } from "./useJob";

/** Laying out is about this share of the work of one long PDF. */
const LAYOUT_SHARE = 0.3;

async function printInstead(printouts: Printout[], title: string): Promise<void> {
  showToast({ message: useTranslator.getState().t("statements.printedInstead") });
  await printPages(printouts, title);
}

export const print = (report: Report, paper: Paper): Promise<void> =>
  printPages([layOut(report, paper)], report.name.join(" - "));

/** One PDF, in which each report starts a new page. */
export async function sharePdf(
  reports: Report[],
  name: string[],
  paper: Paper,
  progress: Progress,
): Promise<void> {
  const printouts: Printout[] = [];
  for (const report of reports)
    await progress((printouts.push(layOut(report, paper)) / reports.length) * LAYOUT_SHARE);
  const title = name.join(" - ");
  const content = await makePdf(printouts, title, (done) =>
    progress(LAYOUT_SHARE + (done / reports.length) * (1 - LAYOUT_SHARE)),
  );
  if (!content) return printInstead(printouts, title);
  await shareFile({ name: safeFileName(name, "pdf"), mimeType: "application/pdf", content });
}

/** A ZIP with a PDF for each report. */
export async function shareZip(
  reports: Report[],
  name: string[],
  paper: Paper,
  progress: Progress,
): Promise<void> {
  const files: { name: string; bytes: Uint8Array }[] = [];
  const undrawn: Printout[] = [];
  for (const [i, report] of reports.entries()) {
    const printout = layOut(report, paper);
    const bytes = await makePdf([printout], printout.title);
    if (bytes) files.push({ name: safeFileName(report.name, "pdf"), bytes });
    else undrawn.push(printout);
    await progress((i + 1) / reports.length);
  }
  if (files.length > 0)
    await shareFile({ name: safeFileName(name, "zip"), mimeType: "application/zip", content: zipOf(files) });
  if (undrawn.length > 0) await printInstead(undrawn, name.join(" - "));
}

import { htmlOf } from "@daybook/documents/html";
import type { Printout } from "@daybook/documents/pages";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync, type FilePrintOptions } from "expo-print";

/** Left to itself, expo-print takes US Letter, and Android scales text by the device's font size. */
const printOptions = (printouts: readonly Printout[], title: string): FilePrintOptions => ({
  html: htmlOf(printouts, title),
  width: printouts[0]!.width,
  height: printouts[0]!.height,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  textZoom: 100,
});

/**
 * The pages as one PDF. Null if they hold letters that only `printPages` can draw, which a phone never finds.
 * `onProgress` is awaited with the number of printouts done, and may throw to stop the work.
 */
export async function makePdf(
  printouts: readonly Printout[],
  title: string,
  onProgress?: (done: number) => Promise<void>,
): Promise<Uint8Array | null> {
  const printed = new File((await printToFileAsync(printOptions(printouts, title))).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await onProgress?.(printouts.length);
  return bytes;
}

/** Opens the system's print dialog. */
export const printPages = (printouts: readonly Printout[], title: string): Promise<void> =>
  printAsync(printOptions(printouts, title));

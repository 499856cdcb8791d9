import { htmlOf } from "@daybook/documents/html";
import type { Printout } from "@daybook/documents/pages";
import { FontShelf, MissingLetters, pdfOf } from "@daybook/documents/pdf";
import { fetchFont } from "./pdfFonts.web";

const shelf = new FontShelf(fetchFont);

export const makePdf = (
  printouts: readonly Printout[],
  title: string,
  onProgress?: (done: number) => Promise<void>,
): Promise<Uint8Array | null> =>
  pdfOf(printouts, title, shelf, onProgress).catch((error: unknown) =>
    error instanceof MissingLetters ? null : Promise.reject(error),
  );

/** Some browsers return from `print` while the dialog is still open, so a frame stays until the next is made. */
let frame: HTMLIFrameElement | undefined;

export async function printPages(printouts: readonly Printout[], title: string): Promise<void> {
  frame?.remove();
  const pages = (frame = Object.assign(document.createElement("iframe"), {
    srcdoc: htmlOf(printouts, title),
    title,
  }));
  pages.inert = true;
  pages.style.cssText = "position:fixed;width:0;height:0;border:0";
  await new Promise((resolve) => document.body.appendChild(pages).addEventListener("load", resolve));
  pages.contentWindow!.print();
}

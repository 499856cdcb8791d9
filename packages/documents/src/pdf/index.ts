import PDFDocument from "pdfkit";
import type { Printout } from "../pages/marks";
import type { FontShelf } from "./fontShelf";
import { drawImage } from "./images";
import { Typesetter } from "./typesetter";

export type { Face, FontSource } from "./faces";
export { FontShelf } from "./fontShelf";

/** Letters that none of our fonts has. The HTML back end, which uses the system's fonts, may still print them. */
export class MissingLetters extends Error {
  override readonly name = "MissingLetters";

  constructor(readonly letters: readonly string[]) {
    super(`No font has ${letters.slice(0, 12).join(" ")}`);
  }
}

/**
 * The pages as one PDF with real text and embedded fonts. `afterPage` is awaited with the number of whole
 * printouts drawn, so that a caller can show progress, let the screen answer, or stop by throwing.
 */
export async function pdfOf(
  printouts: readonly Printout[],
  title: string,
  shelf: FontShelf,
  afterPage?: (done: number) => Promise<void>,
): Promise<Uint8Array> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: "",
    pdfVersion: "1.5",
    lang: printouts[0]!.language,
    displayTitle: true,
    info: { Title: title, Creator: "Daybook" },
  });
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  pdf.on("data", (chunk: Uint8Array<ArrayBuffer>) => chunks.push(chunk));
  const ended = new Promise((resolve, reject) => pdf.on("end", resolve).on("error", reject));

  const typesetter = new Typesetter(pdf, shelf);
  for (const [done, printout] of printouts.entries()) {
    const missing = await shelf.prepare(printout);
    if (missing.length > 0) throw new MissingLetters(missing);
    for (const marks of printout.pages) {
      pdf.addPage({ size: [printout.width, printout.height], margin: 0 });
      for (const mark of marks) {
        if (mark.kind === "shape") pdf.path(mark.path).fill(mark.color);
        else if (mark.kind === "image") drawImage(pdf, mark);
        else {
          pdf.addContent(typesetter.line(mark, printout.language));
          if (mark.link) pdf.link(mark.x, mark.y, mark.width, mark.height, mark.link);
        }
      }
      await afterPage?.(done);
    }
  }
  pdf.end();
  await ended;
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

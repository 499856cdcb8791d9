import { Refusal } from "@daybook/core";
import type { ImageMark } from "../pages/marks";

/** pdfkit's picture. Only a PNG with transparency is ever split. */
interface Picture {
  imgData: Uint8Array;
  alphaChannel: Uint8Array;
  splitAlphaChannel?: () => void;
}

let lastSplit: { source: string; parts: Picture } | undefined;

/** Splitting a logo from its transparency takes longer than a whole page, so files in a row share the result. */
function splitOnce(picture: Picture, source: string): void {
  const { splitAlphaChannel: split } = Object.getPrototypeOf(picture) as Picture;
  picture.splitAlphaChannel = () => {
    if (lastSplit?.source !== source) {
      split!.call(picture);
      lastSplit = { source, parts: { imgData: picture.imgData, alphaChannel: picture.alphaChannel } };
    }
    Object.assign(picture, lastSplit.parts);
  };
}

export function drawImage(pdf: PDFKit.PDFDocument, { source, x, y, width, height }: ImageMark): void {
  try {
    // pdfkit keeps what it opens under its source, so `image` below finds this same picture.
    splitOnce((pdf as unknown as { openImage(source: string): Picture }).openImage(source), source);
    pdf.image(source, x, y, { width, height });
  } catch {
    throw new Refusal("logoBroken");
  }
}

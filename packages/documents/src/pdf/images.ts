import { Refusal } from "@daybook/core";
import { unzlibSync, zlibSync } from "fflate";
import type { ImageMark } from "../pages/marks";

/** A PNG as pdfkit has parsed it. `colors` leaves out the transparency. */
interface Png {
  width: number;
  height: number;
  bits: number;
  colors: number;
  interlaceMethod: number;
  imgData: Uint8Array;
}

/** pdfkit's picture. Only a PNG with transparency is ever split. */
interface Picture {
  image?: Png | null;
  imgData: Uint8Array;
  obj: { data: object };
  splitAlphaChannel?: () => void;
}

type Layers = [color: Uint8Array, alpha: Uint8Array];

/**
 * A PDF holds colour and transparency apart. pdfkit's own split drops the PNG's filters, which makes a gradient
 * several times larger. A filter works on each channel alone, so the filtered rows can be split as they are.
 */
function layersOf({ width, height, bits, colors, imgData }: Png): Layers {
  const [colorBytes, alphaBytes] = [(colors * bits) / 8, bits / 8];
  const color = new Uint8Array(height * (1 + width * colorBytes));
  const alpha = new Uint8Array(height * (1 + width * alphaBytes));
  const rows = unzlibSync(imgData);
  for (let y = 0, at = 0, c = 0, a = 0; y < height; y++) {
    color[c++] = alpha[a++] = rows[at++]!;
    for (let x = 0; x < width; x++) {
      for (let i = 0; i < colorBytes; i++) color[c++] = rows[at++]!;
      for (let i = 0; i < alphaBytes; i++) alpha[a++] = rows[at++]!;
    }
  }
  return [zlibSync(color), zlibSync(alpha)];
}

/** Splitting takes longer than a whole page, so files in a row share the result. */
let lastSplit: { source: string; layers: Layers } | undefined;

function embedLayers(pdf: PDFKit.PDFDocument, picture: Picture, png: Png, source: string): void {
  if (lastSplit?.source !== source) lastSplit = { source, layers: layersOf(png) };
  const [color, alpha] = lastSplit.layers;
  const coding = (Colors: number): object => ({
    BitsPerComponent: png.bits,
    DecodeParms: { Predictor: 15, Colors, BitsPerComponent: png.bits, Columns: png.width },
  });
  const mask = pdf.ref({ ...picture.obj.data, ...coding(1), ColorSpace: "DeviceGray" });
  mask.end(alpha);
  Object.assign(picture.obj.data, coding(png.colors), { SMask: mask });
  picture.imgData = color;
}

export function drawImage(pdf: PDFKit.PDFDocument, { source, x, y, width, height }: ImageMark): void {
  try {
    // pdfkit keeps what it opens under its source, so `image` below finds this same picture.
    const picture = (pdf as unknown as { openImage(source: string): Picture }).openImage(source);
    const png = picture.image;
    if (png?.interlaceMethod === 0) picture.splitAlphaChannel = () => embedLayers(pdf, picture, png, source);
    pdf.image(source, x, y, { width, height });
  } catch {
    throw new Refusal("logoBroken");
  }
}

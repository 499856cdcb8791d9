import { Refusal } from "@daybook/core";
import { unzlibSync } from "fflate";

interface Size {
  width: number;
  height: number;
}

const PNG_SIGNATURE = 0x89504e47;
const [IDAT, IEND] = [0x49444154, 0x49454e44];
/** More pixels than a logo needs, and few enough to unpack. */
const PIXEL_LIMIT = 4096 * 4096;

function pngSize(bytes: Uint8Array, view: DataView): Size {
  const size = { width: view.getUint32(16), height: view.getUint32(20) };
  if (size.width * size.height > PIXEL_LIMIT) throw new RangeError("Too many pixels");
  const packed: Uint8Array[] = [];
  for (let at = 8; view.getUint32(at + 4) !== IEND; at += view.getUint32(at) + 12) {
    if (view.getUint32(at + 4) === IDAT) packed.push(bytes.subarray(at + 8, at + 8 + view.getUint32(at)));
  }
  const pixels = unzlibSync(Uint8Array.from(packed.flatMap((chunk) => [...chunk])));
  if (pixels.length * 8 < size.width * size.height) throw new RangeError("Too few pixels");
  return size;
}

const isJpegFrame = (marker: number): boolean => marker >= 0xffc0 && marker <= 0xffc2;

function jpegSize(bytes: Uint8Array, view: DataView): Size {
  let at = 2;
  while (!isJpegFrame(view.getUint16(at))) at += view.getUint16(at + 2) + 2;
  const ends = bytes.some((byte, i) => i > at && byte === 0xd9 && bytes[i - 1] === 0xff);
  if (view.getUint16(0) !== 0xffd8 || !ends) throw new RangeError("Not a whole JPEG");
  return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
}

let lastRead: { logo: string; size: Size } | undefined;

/** A logo's size in pixels. A phone would print a broken picture as a gap, so it is refused here. */
export function logoSize(logo: string): Size {
  if (lastRead?.logo === logo) return lastRead.size;
  try {
    const bytes = Uint8Array.from(atob(logo.slice(logo.indexOf(",") + 1)), (byte) => byte.charCodeAt(0));
    const view = new DataView(bytes.buffer);
    const size = (view.getUint32(0) === PNG_SIGNATURE ? pngSize : jpegSize)(bytes, view);
    if (!size.width || !size.height) throw new RangeError("No pixels");
    lastRead = { logo, size };
    return size;
  } catch {
    throw new Refusal("logoBroken");
  }
}

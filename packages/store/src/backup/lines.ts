import { joinBytes, Refusal } from "@daybook/core";
import CRC32 from "crc-32";
import { Gunzip, Gzip, strFromU8, strToU8 } from "fflate";

// A backup is gzipped JSON, one value to a line, so that neither side ever holds it all as text.

const NEWLINE = 10;
const LONGEST_LINE = 64 * 1024 * 1024;
const STEP = 16 * 1024;

export function lineWriter(): { add: (value: object) => void; finish: () => Uint8Array } {
  const pieces: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (piece) => void pieces.push(piece));
  return {
    add: (value) => gzip.push(strToU8(`${JSON.stringify(value)}\n`)),
    finish: () => (gzip.push(new Uint8Array(), true), joinBytes(pieces)),
  };
}

export const isGzip = (bytes: Uint8Array): boolean =>
  bytes.length > 18 && bytes[0] === 0x1f && bytes[1] === 0x8b;

/** Each line's value, with the fraction of the file that has been read. Throws if the file is not whole. */
export function* readLines(bytes: Uint8Array): Generator<[value: unknown, done: number]> {
  const lines: Uint8Array[] = [];
  let unfinished: Uint8Array[] = [];
  let [checksum, length] = [0, 0];
  const gunzip = new Gunzip((piece) => {
    // fflate does not check the sum that gzip keeps.
    checksum = CRC32.buf(piece, checksum);
    let start = 0;
    for (let end; (end = piece.indexOf(NEWLINE, start)) >= 0; start = end + 1) {
      lines.push(joinBytes([...unfinished, piece.subarray(start, end)]));
      [unfinished, length] = [[], 0];
    }
    unfinished.push(piece.slice(start));
    if ((length += piece.length - start) > LONGEST_LINE) throw new Refusal("backupDamaged");
  });
  for (let at = 0; at < bytes.length; at += STEP) {
    gunzip.push(bytes.subarray(at, at + STEP), at + STEP >= bytes.length);
    for (const line of lines.splice(0))
      yield [JSON.parse(strFromU8(line)), Math.min(1, (at + STEP) / bytes.length)];
  }
  const stated = new DataView(bytes.buffer, bytes.byteOffset).getInt32(bytes.length - 8, true);
  if (length > 0 || stated !== checksum) throw new Refusal("backupDamaged");
}

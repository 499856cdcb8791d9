import { LOGO_LIMIT } from "@daybook/core";
import { createHash } from "node:crypto";
import { deflateSync } from "node:zlib";
import { extractImages, getDocumentProxy } from "unpdf";
import { expect, test } from "vitest";
import { drawn, entry, pageTexts, reportOf } from "../testing";

/** A square PNG with transparency, each byte stored as its difference from the one above. Checksums are left 0. */
function pngOf(side, pixels) {
  const word = (value) => Buffer.from(value.toString(16).padStart(8, "0"), "hex");
  const chunk = (name, data) => [word(data.length), Buffer.from(name), data, word(0)];
  const stride = side * 4;
  const changes = pixels.map((byte, i) => byte - (pixels[i - stride] ?? 0));
  const rows = Array.from({ length: side }, (_, y) => [
    Buffer.of(2),
    changes.subarray(y * stride, (y + 1) * stride),
  ]);
  const png = Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    ...chunk("IHDR", Buffer.concat([word(side), word(side), Buffer.of(8, 6, 0, 0, 0)])),
    ...chunk("IDAT", deflateSync(Buffer.concat(rows.flat()))),
    ...chunk("IEND", Buffer.of()),
  ]);
  return `data:image/png;base64,${png.toString("base64")}`;
}

const gradient = (side) =>
  new Uint8Array(side * side * 4).map((_, i) => {
    const [x, y] = [Math.floor(i / 4) % side, Math.floor(i / 4 / side)];
    return [Math.hypot(x, y) / 2, x * 0.7 + y * 0.1, (x * y) / 400, 255 - y / 2][i % 4];
  });
const noise = (side) => createHash("shake256", { outputLength: side * side * 4 }).digest();

test.each([
  ["a gradient", 320, gradient],
  ["noise, as large as a logo may be,", 122, noise],
])("%s is drawn without loss, and leaves a full page under 100 KB", async (_, side, paint) => {
  const pixels = paint(side);
  const logo = pngOf(side, pixels);
  expect(logo.length).toBeLessThanOrEqual(LOGO_LIMIT);
  const notes = [
    "ABCDEFGHIJKLMNOPQRSTUVWXYZ",
    "abcdefghijklmnopqrstuvwxyz",
    "Crème brûlée, año, Straße & Co.",
  ];
  const lines = Array.from({ length: 9 }, (_, i) => entry(123_456 * (i + 1), { note: notes[i % 3] }));
  const report = reportOf(lines, {}, { logo, paymentLink: "upi://pay?pa=a@b" });

  // The second file takes the logo from the first.
  for (const bytes of [await drawn(report), await drawn(report)]) {
    expect(await pageTexts(bytes)).toHaveLength(1);
    expect(bytes.length).toBeLessThan(100_000);
    const [{ data }] = await extractImages(await getDocumentProxy(bytes, { verbosity: 0 }), 1);
    expect(Buffer.from(data).equals(pixels)).toBe(true);
  }
});

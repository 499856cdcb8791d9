import fc from "fast-check";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";
import { safeFileName } from "./fileNames";
import { reportOf } from "./testing";
import { zipOf } from "./zip";

test.each([
  ["../a/b: c?", "a b c"],
  ["مخبز الندى", "مخبز الندى"],
  ["J. Smith & Co.", "J. Smith & Co"],
])("a file for %s is named for the business, the party and the period", (name, safe) => {
  expect(safeFileName(reportOf([], { name }).name, "pdf")).toBe(
    `Corner Bakery - ${safe} - 2026-03-01 - 2026-03-31.pdf`,
  );
});

test("any names give a file name that a file system takes", () => {
  const name = fc.string({
    unit: fc.constantFrom(...'./\\:*?"<>| \n\u202e青🎂a'),
    maxLength: 120,
    size: "max",
  });
  fc.assert(
    fc.property(name, name, (business, party) => {
      const file = safeFileName([business, party, "2026-03-01", "2026-03-31"], "pdf");
      expect(file).not.toMatch(/^\.|\.\.|[/\\:*?"<>|\n\u202e]/);
      expect(Buffer.byteLength(file)).toBeLessThan(250);
    }),
  );
});

test("two parties of one name both get their file in a ZIP", () => {
  const files = ["Ana.pdf", "ana.pdf"].map((name, i) => ({ name, bytes: new Uint8Array([i]) }));
  expect(unzipSync(zipOf(files))).toEqual({ "Ana.pdf": files[0].bytes, "ana (2).pdf": files[1].bytes });
});

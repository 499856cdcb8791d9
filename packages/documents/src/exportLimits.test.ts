import { expect, test } from "vitest";
import { checkExportFits } from "./exportLimits";

test.each([
  ["pdf", 10_000, "pdfTooLong"],
  ["xlsx", 200_000, "workbookTooLong"],
])("an export as %s takes %i rows, and past that only CSV does", (format, limit, code) => {
  expect(() => checkExportFits(format, limit)).not.toThrow();
  expect(() => checkExportFits(format, limit + 1)).toThrow(code);
  expect(() => checkExportFits("csv", limit + 1)).not.toThrow();
});

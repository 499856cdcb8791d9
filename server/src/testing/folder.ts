import { newId } from "@daybook/core";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Gives new paths in a temporary folder, whose removal it hands to `afterAll`. */
export function scratchPaths(afterAll) {
  const folder = mkdtempSync(join(tmpdir(), "daybook-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return () => join(folder, newId());
}

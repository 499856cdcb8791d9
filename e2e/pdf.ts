import { execFileSync } from "node:child_process";

/** Each page's text as Poppler reads it, with single spaces and no direction marks. */
export function pdfPages(pdf: Uint8Array): string[] {
  const text = execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" });
  return text
    .split("\f")
    .slice(0, -1)
    .map((page) => page.replace(/\p{Cf}/gu, "").replace(/\s+/g, " "));
}

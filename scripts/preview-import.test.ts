import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";

const folder = mkdtempSync(join(tmpdir(), "daybook-preview-"));
afterAll(() => rmSync(folder, { recursive: true }));

function preview(content, ...flags) {
  const file = join(folder, "bank.csv");
  writeFileSync(file, content);
  const script = join(import.meta.dirname, "preview-import.ts");
  return spawnSync(process.execPath, ["--import", "tsx", script, file, "--currency", "EUR", ...flags], {
    encoding: "utf8",
  });
}

const FILE = Buffer.from("Date;Note;Amount\n03/04/2024;Café;12,50\n31/02/2024;Tea;1,00", "latin1");

it("lists what the screen would ask, and its flags answer that", () => {
  expect(JSON.parse(preview(FILE).stdout).questions).toEqual(["encoding", "dateOrder", "positive"]);
  const { stdout, stderr } = preview(
    FILE,
    "--encoding",
    "windows-1252",
    "--date-order",
    "mdy",
    "--positive",
    "out",
  );
  expect(JSON.parse(stdout)).toEqual({
    rows: 1,
    rejected: 1,
    moneyIn: "0.00",
    moneyOut: "12.50",
    firstDate: "2024-03-04",
    lastDate: "2024-03-04",
    questions: [],
  });
  expect(stderr).toContain("Line 3");
});

it("refuses a file of another kind with the cause alone", () => {
  expect(preview("%PDF-1.7")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(/^This kind of file.*\n$/),
  });
});

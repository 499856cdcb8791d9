import { execFile } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { afterAll, test } from "vitest";
import { pageTexts } from "../packages/documents/src/testing";

const RECEIVABLES = resolve("../shared/ledgers/receivables.csv");
const HEADS = "Date,Party,Gave,Got,Due,Reference,Note";
const LEDGER = ["2026-02-10,Ana,100,,,,", "2026-03-01,Ana,40,,2026-04-01,A-2,Rolls", "2026-03-31,Ana,,30,,,"];

const folder = mkdtempSync(join(tmpdir(), "daybook-statement-"));
afterAll(() => rmSync(folder, { recursive: true }));

let runs = 0;

/** Runs the command on the given rows, or on a file. */
function statement(ledger, flags, extension = "csv") {
  const out = join(folder, `out${++runs}.${extension}`);
  const input = Array.isArray(ledger) ? join(folder, `ledger${runs}.csv`) : ledger;
  if (input !== ledger) writeFileSync(input, [HEADS, ...ledger].join("\n"));
  const args = [
    "--import=tsx",
    "scripts/statement.ts",
    input,
    "--currency=EUR",
    `--out=${out}`,
    ...flags.split(" "),
  ];
  return new Promise((done) =>
    execFile(process.execPath, args, (error, _, message) => {
      const bytes = existsSync(out) ? readFileSync(out) : null;
      const rows = bytes
        ?.toString()
        .trim()
        .split("\r\n")
        .slice(1)
        .map((row) => row.split(","));
      done({ failed: Boolean(error), message, out, bytes, rows });
    }),
  );
}

test.concurrent("March opens at 100 and closes at 110, as CSV and as PDF", async ({ expect }) => {
  const flags = "--kind activity --party ana --from 2026-03-01 --to 2026-03-31";
  expect((await statement(LEDGER, flags)).rows.map((row) => row[7])).toEqual([
    "100.00",
    "140.00",
    "110.00",
    "110.00",
  ]);
  expect((await pageTexts((await statement(LEDGER, flags, "pdf")).bytes))[0]).toContain(
    "Closing balance 110.00",
  );
});

test.concurrent.for([
  ["a row that cannot be read", [...LEDGER, "2026-02-30,Ana,5,,,,"], "", /Line 5.*No statement/s],
  ["a party that is not there", LEDGER, " --party Bo", /no lines for "Bo"/],
  ["a period that runs backwards", LEDGER, " --from 2026-04-01", /ends before it starts/],
])("%s stops it, with the cause and no file", async ([, ledger, more, cause], { expect }) => {
  const result = await statement(ledger, `--kind activity --to 2026-03-31${more}`);
  expect(result).toMatchObject({ failed: true, bytes: null, message: expect.stringMatching(cause) });
});

test.concurrent(
  "a script that the fonts lack gives the pages as HTML, never a PDF with boxes",
  async ({ expect }) => {
    const { failed, bytes, out } = await statement(
      ["2026-03-01,김가게,5,,,,"],
      "--kind outstanding --to 2026-03-31",
      "pdf",
    );
    expect([failed, bytes]).toEqual([true, null]);
    expect(readFileSync(`${out}.html`, "utf8")).toContain("김가게");
  },
);

test.runIf(existsSync(RECEIVABLES))(
  "IBM's receivables sample gives its known figures",
  async ({ expect }) => {
    const { rows } = await statement(
      RECEIVABLES,
      "--kind activity --party 8976-AMJEO --from 2013-01-01 --to 2013-03-31",
    );
    expect([rows[0][7], rows.length - 2, rows.at(-1)[7]]).toEqual(["152.65", 7, "70.99"]);
    const balances = (await statement(RECEIVABLES, "--kind balances --to 2013-03-31")).rows;
    const cents = (column) => balances.reduce((sum, row) => sum + Number(row[column].replace(".", "")), 0);
    expect([balances.length, cents(1), cents(2), cents(3)]).toEqual([57, 590_374, 533_058, 57_316]);
  },
);

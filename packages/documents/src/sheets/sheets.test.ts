import { balancesStatement, newId, outstandingStatement } from "@daybook/core";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { read } from "xlsx";
import { activitySheet, balancesSheet, outstandingSheet, sheetCsv, textRowsCsv, unguardFormula } from "..";
import { entry, issueOf, ledgerOf, MARCH, marchOf, TODAY } from "../testing";
import { workbookOf } from "../xlsx";

const awkward = () => marchOf([entry(-1_500, { note: "=2+3", reference: "007" })], { name: "<b>A & B</b>" });
const linesOf = (sheet) => sheetCsv(sheet).split("\r\n");

test("the activity CSV is one plain table, in which a formula stays text and a balance stays a number", () => {
  expect(linesOf(activitySheet([awkward()], issueOf()))).toEqual([
    "\ufeffDate,Party,Type,Reference,Details,Debit,Credit,Balance,Currency",
    "2026-03-01,<b>A & B</b>,Opening balance,,,,,0.00,USD",
    "2026-03-10,<b>A & B</b>,Credit,007,'=2+3,,15.00,-15.00,USD",
    "2026-03-31,<b>A & B</b>,Closing balance,,,,,-15.00,USD",
    "",
  ]);
});

test("the outstanding and balances CSVs show what is open and how late", () => {
  const ledger = ledgerOf([entry(10_000, { dueDate: "2026-03-21" }), entry(-4_000)]);
  expect(
    linesOf(outstandingSheet([outstandingStatement(ledger, MARCH.to, TODAY)], issueOf())).slice(0, 2),
  ).toEqual([
    "\ufeffDate,Party,Type,Reference,Details,Due,Days late,Amount,Open,Currency",
    "2026-03-10,Amina Yusuf,Charge,,,2026-03-21,10,100.00,60.00,USD",
  ]);
  expect(linesOf(balancesSheet(balancesStatement([ledger], [], MARCH.to, TODAY), issueOf()))).toEqual([
    "\ufeffParty,Balance,Not due,1-30,31-60,61-90,Over 90,Currency",
    "Amina Yusuf,60.00,0.00,60.00,0.00,0.00,0.00,USD",
    "",
  ]);
});

test("any text comes back from a CSV unchanged, and none starts like a formula", () => {
  const text = fc.string({ unit: fc.constantFrom(..."='+-@\t\r\n\",; aΨ") });
  fc.assert(
    fc.property(text, text, (a, b) => {
      const [cells] = Papa.parse(textRowsCsv([["x", a, b]]), { delimiter: ",", newline: "\r\n" }).data;
      expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
      expect(cells.map(unguardFormula)).toEqual(["x", a, b]);
    }),
  );
});

const cellsOf = (sheet) => Object.values(read(workbookOf([sheet], "ltr"), { cellNF: true }).Sheets)[0];

test("in a workbook dates are dates, amounts are numbers and a formula is text", () => {
  const { A3, D3, E3, H3 } = cellsOf(activitySheet([awkward()], issueOf()));
  expect(A3).toMatchObject({ t: "n", z: "yyyy-mm-dd", w: "2026-03-10" });
  expect(D3).toMatchObject({ t: "s", v: "007" });
  expect([E3.t, E3.v, E3.f]).toEqual(["s", "=2+3", undefined]);
  expect(H3).toMatchObject({ t: "n", v: -15, w: "-15.00" });
});

test("a total with more digits than a spreadsheet keeps is written exactly, as text", () => {
  const sheet = {
    name: "Totals",
    currency: "USD",
    columns: [{ title: "Total", type: "money" }],
    rows: [[9_999_999_999_990_001n]],
  };
  expect(cellsOf(sheet).A2).toMatchObject({ t: "s", v: "99999999999900.01" });
});

test("parties that share a name are told apart, so that their balances never merge", () => {
  const ledgers = ["Ali", "ali", "Ali (2)"].map((name) => ledgerOf([entry(100)], { id: newId(), name }));
  const { rows } = balancesSheet(balancesStatement(ledgers, [], MARCH.to, TODAY), issueOf());
  expect(rows.map(([name]) => name)).toEqual(["Ali", "ali (3)", "Ali (2)"]);
});

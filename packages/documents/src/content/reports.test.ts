import {
  activityStatement,
  addDays,
  balancesStatement,
  outstandingStatement,
  profitAndLoss,
} from "@daybook/core";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import {
  activitySheet,
  balancesReport,
  outstandingSheet,
  partyReport,
  profitReport,
  receiptText,
  reminderText,
  sheetCsv,
} from "..";
import {
  drawn,
  entry,
  issueOf,
  ledgerOf,
  MARCH,
  marchOf,
  pageTexts,
  reportOf,
  TODAY,
  transaction,
} from "../testing";

const csvRows = (sheet) => Papa.parse(sheetCsv(sheet), { header: true, skipEmptyLines: true }).data;
const minor = (text) => BigInt(text.replace(/[^\d-]/g, "") || 0);
const table = (report) => report.rows.map(({ cells }) => cells.map((cell) => cell?.text ?? ""));

const day = fc.integer({ min: 0, max: 90 }).map((days) => addDays("2026-01-01", days));
const lines = fc.array(
  fc.oneof(
    fc
      .tuple(fc.integer({ min: -90_000, max: 90_000 }).filter(Boolean), day)
      .map(([amount, date]) => entry(amount, { date })),
    fc
      .record({
        type: fc.constantFrom("sale", "costOfSales"),
        flag: fc.constantFrom(null, "return"),
        amountMinor: fc.integer({ min: 500, max: 10 ** 12 }),
        paidMinor: fc.constantFrom(0, 500, null),
        date: day,
      })
      .map(transaction),
  ),
  { maxLength: 40, size: "max" },
);

test("in the CSV, opening plus lines is closing, and one period's closing opens the next", () => {
  fc.assert(
    fc.property(lines, day, (lines, split) => {
      const periods = [
        { from: "2026-01-01", to: split },
        { from: addDays(split, 1), to: "2026-12-31" },
      ];
      const [first, second] = periods.map((period) =>
        csvRows(activitySheet([activityStatement(ledgerOf(lines), period, TODAY)], issueOf())),
      );
      for (const rows of [first, second]) {
        let balance = minor(rows[0].Balance);
        for (const row of rows)
          expect((balance += minor(row.Debit) - minor(row.Credit))).toBe(minor(row.Balance));
      }
      expect(second[0].Balance).toBe(first.at(-1).Balance);
    }),
  );
});

test("the screen, the PDF, both CSVs and the reminder agree", async () => {
  await fc.assert(
    fc.asyncProperty(lines, fc.constantFrom("customer", "supplier", "both"), async (lines, role) => {
      const issue = issueOf();
      const statement = marchOf(lines, { role });
      const outstanding = outstandingStatement(ledgerOf(lines, { role }), MARCH.to, TODAY);
      const report = partyReport(statement, issue);
      const csv = csvRows(activitySheet([statement], issue)).map((row) => minor(row.Balance));
      // A balance on the unusual side has words in place of a sign.
      const onScreen = report.rows
        .filter(({ style }) => style === "line" || style === "total")
        .map(({ cells }) => cells.at(-1));
      const signed = ({ text, remark }) =>
        Boolean(remark) === (role === "supplier") ? minor(text) : -minor(text);
      expect(onScreen.map(signed)).toEqual(csv);

      const printed = (await pageTexts(await drawn(report))).join(" ");
      let at = 0;
      for (const { text } of onScreen) expect((at = printed.indexOf(text, at) + 1)).toBeGreaterThan(0);
      const result = report.summary.at(-1);
      expect(printed).toContain(`${result.label} ${result.text}`);
      if (statement.closing !== 0n)
        expect(reminderText(outstanding, issue.book, issue.translator)).toContain(result.text);

      const open = csvRows(outstandingSheet([outstanding], issue));
      expect(open.reduce((sum, row) => sum + minor(row.Open), 0n)).toBe(csv.at(-1));
    }),
    { numRuns: 25 },
  );
});

test.each([
  ["customer", 2_500, "Amount due to Corner Bakery"],
  ["customer", -2_500, "In your favour"],
  ["supplier", -2_500, "Amount due to you"],
  ["supplier", 2_500, "Amount due to Corner Bakery"],
])("a %s's balance of %d reads %s", (role, amount, label) => {
  expect(reportOf([entry(amount)], { role }).summary.at(-1)).toEqual({ label, text: "$25.00" });
});

test("a write-off reads Adjustment, notes can be left out, and a party's own note never prints", () => {
  const lines = [
    transaction({ type: "expense", flag: "writeOff", note: "will never pay" }),
    entry(5, { note: "haggles" }),
  ];
  const issue = issueOf({}, { notes: false });
  const statement = marchOf(lines, { note: "keep an eye on" });
  for (const text of [
    JSON.stringify(partyReport(statement, issue)),
    sheetCsv(activitySheet([statement], issue)),
  ]) {
    expect(text).toContain("Adjustment");
    expect(text).not.toMatch(/write-off|never pay|haggles|keep an eye|You gave/i);
  }
  expect(JSON.stringify(partyReport(statement, issueOf()))).toMatch(/^(?!.*keep an eye).*never pay/);
});

test.each([
  ["upi://pay?pa=a@b&am=1&pn=Shop", "INR", 25_050, "upi://pay?pa=a@b&pn=Shop&am=250.50&cu=INR"],
  ["upi://pay?pa=a@b", "INR", -100, "upi://pay?pa=a@b&cu=INR"],
  ["upi://pay?pa=a@b", "USD", 100, "upi://pay?pa=a@b&cu=INR"],
  ["https://pay.example/?am=1", "INR", 100, "https://pay.example/?am=1"],
])(
  "only a UPI link asks for the amount, and only for rupees that are due: %s %s %d",
  (paymentLink, currency, amount, link) => {
    expect(reportOf([entry(amount)], {}, { paymentLink, currency }).payment.link).toBe(link);
  },
);

test("a supplier whom we owe is not told how to pay", () => {
  expect(reportOf([entry(-100)], { role: "supplier" }, { paymentInstructions: "Cash" }).payment).toBeNull();
});

test("the balances report keeps what is to collect apart from what is to pay", () => {
  const ledgers = [
    ledgerOf([entry(9_000)], { name: "Ana" }),
    ledgerOf([entry(-1_500)], { name: "Mill", role: "supplier" }),
  ];
  const statement = balancesStatement(ledgers, [transaction({ amountMinor: 500 })], MARCH.to, TODAY);
  expect(table(balancesReport(statement, issueOf())).map((row) => `${row[0]} ${row.at(-1)}`)).toEqual([
    "To collect To collect",
    "Ana 90.00",
    "No customer 5.00",
    "Total 95.00",
    "To pay To pay",
    "Mill 15.00",
    "Total 15.00",
  ]);
});

test("a loss is called a loss", () => {
  const subtotal = (type, amount) => ({ type, amount, flag: null, categoryId: null, count: 1 });
  const profit = profitAndLoss([
    subtotal("sale", 50_000n),
    subtotal("costOfSales", 20_000n),
    subtotal("expense", 40_000n),
  ]);
  const report = profitReport({ period: MARCH, profit, categories: [] }, issueOf());
  expect(table(report)).toContainEqual(["Gross profit", "60%", "300.00"]);
  expect(report.summary.at(-1)).toEqual({ label: "Net loss", text: "$100.00" });
});

test("a cut statement ends on its last line, with no total or ageing under it", () => {
  const ledger = ledgerOf([transaction({ amountMinor: 9_000 })]);
  const party = partyReport({ ...activityStatement(ledger, MARCH, TODAY), isCut: true }, issueOf());
  const book = balancesReport(
    { ...balancesStatement([ledger], [], MARCH.to, TODAY), isCut: true },
    issueOf(),
  );
  expect(party.rows.map(({ style }) => style)).toEqual(["line", "line"]);
  expect(book.rows.map(({ style }) => style)).toEqual(["heading", "line"]);
  expect(party.ageing).toBeNull();
  expect(book.summary.map(({ text }) => text)).toEqual(["…", "…"]);
});

test("a reminder names what is due, what is late and how to pay; a receipt names what is left", () => {
  const { book, translator } = issueOf({ paymentInstructions: "Till 5521" });
  const payment = entry(-3_500, { kind: "payment", method: "cash" });
  const lines = [transaction({ amountMinor: 9_000 }), entry(1_000, { dueDate: "2026-05-01" }), payment];
  const statement = { ...outstandingStatement(ledgerOf(lines), MARCH.to, TODAY), oldestDue: "2026-03-10" };
  expect(reminderText(statement, book, translator)).toBe(
    "Hello Amina Yusuf,\n\nThis is a friendly reminder that $65.00 is due to Corner Bakery as of Mar 31, 2026.\n" +
      "Of that, $55.00 is overdue.\nThe earliest due date is Mar 10, 2026.\n\nTill 5521\n\nThank you.",
  );
  expect(receiptText(statement, payment, book, translator)).toMatch(
    /received \$35\.00 from you.*Method: Cash.*still due.*\$65\.00/s,
  );
});

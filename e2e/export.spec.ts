import { readFileSync } from "node:fs";
import { read, utils } from "xlsx";
import { pdfPages } from "./pdf";
import { expect, test } from "./support/app";

const bytesFrom = async (app, button) => readFileSync((await app.download(() => app.tap(button))).path);

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.record("Expense", "12.50", { category: "Food", Note: "Ψωμί" });
  await app.newBusiness("Corner Bakery");
  await app.record("Sale", "500", { newCustomer: "Ana", "Amount paid": "100", Note: "Wedding cake" });
  await app.record("Expense", "200", { category: "Rent" });
});

test("a workbook holds transactions, parties and ledger entries, with no amount in two sheets", async ({
  app,
  page,
}) => {
  await app.openParty("Ana");
  await app.tap("Record payment");
  await app.fill({ Amount: "60" });
  await app.save();
  await page.goto("/export");
  await app.choose("Excel");
  const { Sheets } = read(await bytesFrom(app, "Export"));
  expect(Object.values(Sheets).map((sheet) => utils.sheet_to_json(sheet))).toMatchObject([
    [
      { Type: "Sale", Party: "Ana", Amount: 500, "Amount paid": 100 },
      { Type: "Expense", Category: "Rent", Amount: 200 },
    ],
    [{ Name: "Ana", Role: "Customer" }],
    [{ Party: "Ana", Got: 60 }],
  ]);
});

test("an export holds the chosen book alone", async ({ app }) => {
  await app.more("Export");
  await app.select("Book", "Personal");
  await app.text("1 transaction").waitFor();
  const rows = (await bytesFrom(app, "Export")).toString().trim().split("\r\n");
  expect(rows.slice(1)).toEqual([expect.stringMatching(/^\d{4}-\d\d-\d\d,Expense,Food,,,Ψωμί,12\.50,/)]);
});

test("the filter of Transactions is exported as it stands", async ({ app }) => {
  await app.tab("Transactions");
  await app.role("searchbox", /Search/).fill("wedding");
  await app.tap(/^Export/);
  await app.choose("PDF");
  const [text] = pdfPages(await bytesFrom(app, "Export"));
  expect(text).toMatch(/Selected transactions.*Wedding cake.*Total 500\.00 0\.00/);
  expect(text).not.toContain("Rent");
});

test("profit and loss comes as PDF and as CSV", async ({ app }) => {
  await app.tab("Reports");
  expect(pdfPages(await bytesFrom(app, "Share PDF"))[0]).toMatch(/Profit and loss.*Net profit 60% 300\.00/);
  expect((await bytesFrom(app, "Export CSV")).toString()).toContain("Net profit,,300.00,USD");
});

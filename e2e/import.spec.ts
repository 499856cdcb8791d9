import { readFileSync } from "node:fs";
import { utils, write } from "xlsx";
import { expect, test } from "./support/app";
import { pickFile } from "./support/files";

const choose = (app, content, name = "bank.csv") => pickFile(app, "Choose a file", { name, content });

test.beforeEach(async ({ app }) => {
  await app.start();
});

test("acceptance 11: a CSV with one bad date previews 1 rejected row, and the others are imported", async ({
  app,
}) => {
  await app.more("Import");
  await choose(
    app,
    "Date,Note,Amount\n2026-03-14,Bread,-12.50\n2026-02-31,Milk,-3.00\n2026-03-15,Wages,900.00",
  );
  await app.tap("Preview");
  await expect(app.text("1 rejected row is left out.")).toBeVisible();
  await expect(app.text("Line 3")).toBeVisible();
  await expect(app.text("Date: “2026-02-31” isn't a date.")).toBeVisible();
  const rejected = await app.download(() => app.tap("Save rejected rows"));
  expect(readFileSync(rejected.path, "utf8")).toContain("2026-02-31,Milk");

  await app.tap("Import 2 rows");
  await app.tap("See transactions");
  await expect(app.row("Bread")).toContainText("12.50");
  await expect(app.row("Wages")).toContainText("900.00");
  await expect(app.row("Milk")).toHaveCount(0);
});

test("the screen asks what the file cannot tell, remembers the answers, and finds the same rows again", async ({
  app,
}) => {
  const file = Buffer.from("Datum;Text;Betrag\n03.04.2026;Café;12,50\n05.04.2026;Brot;2.000", "latin1");
  await app.more("Import");
  await choose(app, file);
  await expect(app.button("Preview")).toBeDisabled();
  await app.row("Text encoding").click();
  await app.pick("Western European");
  await app.choose(/^Day first/);
  await app.choose("Money out");
  await app.tap("Preview");
  await expect(app.text("$2,012.50")).toBeVisible();
  await expect(app.text("Café")).toBeVisible();
  await app.tap("Import 2 rows");

  await app.tap("Import another file");
  await choose(app, file.toString("latin1"));
  await app.tap("Preview");
  await expect(app.text("2 rows are already in this book.")).toBeVisible();
  await expect(app.button("Nothing to import")).toBeDisabled();
  await app.role("switch", "Import duplicates too").click();
  await expect(app.button("Import 2 rows")).toBeEnabled();
});

test("a guessed column can be corrected, and Back keeps the correction", async ({ app }) => {
  await app.more("Import");
  await choose(app, "Date,Note,Amount,Tip\n2026-03-14,Lunch,-20.00,-2.00");
  await app.row("Amount").click();
  await app.pick("Tip");
  await app.tap("Preview");
  await expect(app.text("-$2.00")).toBeVisible();
  await app.tap("Back");
  await expect(app.row("Amount")).toContainText("Tip");
});

test("a workbook's ledger makes parties with balances, and can be undone after leaving the screen", async ({
  app,
}) => {
  const workbook = utils.book_new();
  const rows = [
    ["Date", "Party", "Gave", "Got"],
    ["2026-03-14", "Amina", 100],
    ["2026-03-20", "Amina", null, 35],
  ];
  utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), "Credit");
  await app.newBusiness("Corner Bakery");
  await app.more("Import");
  await choose(app, write(workbook, { type: "buffer", bookType: "xlsx" }), "ledger.xlsx");
  await app.tap("Preview");
  await expect(app.text("1 new party")).toBeVisible();
  await app.tap("Import 2 rows");
  await app.tap("See parties");
  await expect(app.row("Amina")).toContainText("$65.00");

  await app.more("Import");
  await app.tap("Undo");
  await app.text(/^This removes the 2 imported rows/).waitFor();
  await app.holdNextToast();
  await app.tap("Undo");
  await expect(app.text("The import was undone.")).toBeVisible();
  await app.tap("Back");
  await app.tab("Parties");
  await expect(app.row("Amina")).toHaveCount(0);
});

test("the parties template imports as it is downloaded", async ({ app }) => {
  await app.more("Import");
  const template = await app.download(() => app.row("Parties").click());
  await choose(app, readFileSync(template.path), template.name);
  await app.tap("Preview");
  await app.tap("Import 2 rows");
  await app.tap("See parties");
  await expect(app.row("Example customer")).toContainText("$100.00");
});

test("a file of another kind, or with too many rows, is refused with the cause", async ({ app }) => {
  await app.more("Import");
  await choose(app, "%PDF-1.7\n", "statement.pdf");
  await expect(app.text(/^This kind of file can't be imported/)).toBeVisible();
  await choose(app, `Date,Amount\n${"2026-03-14,-1\n".repeat(5_001)}`);
  await expect(app.text(/^This file has more than 5,000 rows/)).toBeVisible();
});

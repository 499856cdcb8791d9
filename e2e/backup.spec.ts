import { readFileSync } from "node:fs";
import { App, expect, test } from "./support/app";
import { pickFile } from "./support/files";

test("a backup restores every book on another device, and a damaged one is refused", async ({
  app,
  browser,
  contextOptions,
  baseURL,
  viewport,
}) => {
  await app.start();
  await app.record("Expense", "12.50", { category: "Food", Note: "Bread" });
  await app.newBusiness("Corner Bakery");
  await app.record("Sale", "100", { Note: "Cake" });
  await app.more("Backup");
  await expect(app.text("Never")).toBeVisible();
  const backup = await app.download(() => app.tap("Back up now"));
  expect(backup.name).toMatch(/^Daybook \d{4}-\d\d-\d\d\.daybook$/);
  await expect(app.text("Never")).toHaveCount(0);

  const other = new App(
    await browser.newPage({ ...contextOptions, baseURL, viewport, serviceWorkers: "block" }),
  );
  await other.start();
  await other.more("Backup");
  await pickFile(other, "Choose a backup file", {
    name: backup.name,
    content: readFileSync(backup.path).subarray(0, -30),
  });
  await expect(other.text(/^This backup is damaged/)).toBeVisible();
  await pickFile(other, "Choose a backup file", backup.path);
  await expect(other.text("Corner Bakery")).toBeVisible();
  await expect(other.text("USD · 1 transaction")).toHaveCount(2);
  await other.tap("Restore");
  await expect(other.text("The backup was restored.")).toBeVisible();

  await other.tap("Back");
  await other.tab("Transactions");
  await expect(other.row("Bread")).toContainText("$12.50");
  await other.switchTo("Corner Bakery");
  await expect(other.row("Cake")).toContainText("$100.00");
  await other.page.close();
});

import { expect, test } from "./support/app";

const balanceIs = (app, words, amount) =>
  expect(app.text(`Balance · ${words}`).locator("..")).toContainText(amount);

async function recordPayment(app, amount) {
  await app.tap("Record payment");
  await app.fill({ Amount: amount });
  await app.save();
}

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.newBusiness("Corner Shop");
  await app.record("Sale", "300", { "Amount paid": "0", newCustomer: "Amina" });
  await app.openParty("Amina");
});

test("a double tap on Delete goes back one screen, and Undo still brings the line back", async ({ app }) => {
  await recordPayment(app, "120");
  await app.row("Payment received").click();
  await app.holdNextToast();
  await app.button("Delete").evaluate((button) => (button.click(), button.click()));
  await balanceIs(app, "owes you", "$300.00");
  await app.tap("Undo");
  await balanceIs(app, "owes you", "$180.00");
});

test("a write-off can be resized, but not marked as paid", async ({ app }) => {
  await app.tap("More actions");
  await app.tap("Write off");
  await app.save();
  await app.row("Write-off").click();
  await app.fill({ Amount: "100" });
  await expect(app.text("owes you $200.00")).toBeVisible();
  await expect(app.field("Amount paid")).toHaveCount(0);
  await app.save();
  await balanceIs(app, "owes you", "$200.00");
});

test("marking a sale as paid after its payment shows that the money would count twice", async ({ app }) => {
  await recordPayment(app, "300");
  await app.row("Sale").click();
  await app.toggle("Paid in full");
  await expect(app.text("you owe $300.00")).toBeVisible();
  await app.toggle("Not paid");
  await expect(app.text("Balance afterwards")).toBeHidden();
});

test("a payment put down to the wrong customer can be given to the right one", async ({ app }) => {
  await app.row("Sale").click();
  await recordPayment(app, "120");
  await app.tap("Cancel");
  await app.row("Payment received").click();
  await app.create("Party", "Diego");
  await expect(app.text("you owe $120.00")).toBeVisible();
  await app.save();
  await balanceIs(app, "owes you", "$300.00");
  await app.tap("Back");
  await expect(app.row("Diego")).toContainText("$120.00");
});

test("Bills opens on Overdue when that is all there is", async ({ app }) => {
  await app.tap("Back");
  await app.more("Bills");
  await app.tap("Add bill");
  await app.fill({ Name: "Rent", Amount: "400", "Due date": "2020-01-01" });
  await app.save();
  await expect(app.row("Rent")).toBeVisible();
});

test("a due date before the sale is refused at its field", async ({ app }) => {
  await app.tap("Add sale");
  await app.fill({ Amount: "30", Date: "2026-01-06" });
  await app.fill({ "Due date": "2025-01-20" });
  await app.tap("Save");
  await expect(app.top.getByRole("alert")).toHaveText("The due date can't be before Jan 6, 2026.");
  await app.fill({ "Due date": "2026-01-20" });
  await app.save();
  await balanceIs(app, "owes you", "$330.00");
});

import { expect, test } from "./support/app";

test.use({ timezoneId: "Asia/Kolkata" });

const at = (time) => new Date(`${time}+05:30`);

test.beforeEach(({ app }) => app.setDay("2027-02-03"));

async function addBill(app, fields) {
  await app.more("Bills");
  await app.tap("Add bill");
  await app.fill({ Name: "Electricity", Amount: "50", ...fields });
  await app.select("Category", "Utilities");
  await app.save();
}

test("acceptance 5: a loan of 1,000 with 400 repaid has 600 remaining, and refuses 700", async ({ app }) => {
  await app.start();
  await app.more("Loans");
  await app.tap("Add loan");
  await app.fill({ Amount: "1000", "Lent to": "Ravi" });
  await app.save();
  await app.row("Ravi").click();
  await app.tap("Add repayment");
  await app.fill({ Amount: "400" });
  await app.save();
  await expect(app.text("$600.00")).toBeVisible();

  await app.tap("Add repayment");
  await app.fill({ Amount: "700" });
  await app.tap("Save");
  await expect(app.text("This is more than remains of the loan.")).toBeVisible();
  await app.fill({ Amount: "600", Date: "2027-02-02" });
  await app.tap("Save");
  await expect(app.top.getByRole("alert")).toContainText("The loan began on Feb 3, 2027.");
  await app.fill({ Date: "2027-02-03" });
  await app.save();
  await expect(app.text("Lent · Closed")).toBeVisible();

  await app.button(/\$400\.00$/).click();
  await app.tap("Delete");
  await expect(app.button("Add repayment")).toBeVisible();
  await app.tap("Edit loan");
  await app.holdNextToast();
  await app.tap("Delete");
  await expect(app.text("No loans here yet")).toBeVisible();
  await app.tap("Undo");
  await expect(app.row("Ravi")).toContainText("$400.00");
});

test("a loan's reminder says what remains and when it is due", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.start();
  await app.more("Loans");
  await app.tap("Add loan");
  await app.choose("Borrowed");
  await app.fill({ Amount: "80", "Borrowed from": "Rosa", "Due date": "2099-05-01" });
  await app.save();
  await app.row("Rosa").click();
  await app.holdNextToast();
  await app.tap("Share reminder");
  await expect(app.text("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "Hello Rosa, I still have $80.00 of the loan to repay to you. The due date is May 1, 2099.",
  );
});

test("acceptance 6: a bill due tomorrow is reminded of at 09:00 today", async ({ app, page }) => {
  await page.clock.setSystemTime(at("2027-03-09T08:00"));
  await app.start();
  await addBill(app, { "Due date": "2027-03-10", "Days before to remind": "1" });
  await app.tap("Back");
  await app.newBusiness("Kiosk");
  await app.tab("Home");
  await app.tap("Add transaction");
  await app.fill({ Amount: "77" });
  const reminder = app.text("Bill: Electricity · Due Mar 10, 2027 · Personal");
  await page.clock.setFixedTime(at("2027-03-09T08:59"));
  await page.clock.runFor(3_000);
  await expect(reminder).toBeHidden();

  await app.holdNextToast();
  await page.clock.setSystemTime(at("2027-03-09T09:00"));
  await expect(reminder).toBeVisible();
  await app.tap("Open");
  await app.tap("Discard");
  await expect(app.role("heading", "Electricity")).toBeVisible();

  await page.reload();
  await app.button("Mark paid").waitFor();
  await page.clock.runFor(3_000);
  await expect(reminder).toBeHidden();
});

test("with notifications denied, Bills shows a banner and lists the reminders", async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(Notification, "permission", { value: "denied" }));
  await page.clock.setSystemTime(at("2027-03-09T08:00"));
  await app.start();
  await addBill(app, { "Due date": "2027-03-10" });
  await expect(app.text(/^Notifications are off/)).toBeVisible();
  await expect(app.row("Bill: Electricity")).toBeVisible();
});

test("acceptance 7: marking an overdue bill paid adds to its history and moves it on a month", async ({
  app,
}) => {
  await app.start();
  await addBill(app, { "Due date": "2027-01-31" });
  await app.choose("Overdue · 1");
  await app.row("Electricity").click();
  await app.tap("Mark paid");
  await app.save();
  await expect(app.text("Paid Feb 3, 2027")).toBeVisible();
  await expect(app.text("Feb 28, 2027")).toBeVisible();
  await app.tap("Back");
  await app.choose("Paid");
  await expect(app.row("Electricity")).toContainText("Paid Feb 3");
  await app.tap("Back");
  await app.tab("Home");
  await expect(app.row("Expenses")).toContainText("$50.00");

  await app.more("Bills");
  await app.row("Electricity").click();
  await app.tap("Undo the payment due Jan 31, 2027");
  await expect(app.text("Jan 31, 2027")).toBeVisible();
  await app.tap("Back");
  await app.tap("Back");
  await app.tab("Home");
  await expect(app.row("Expenses")).toContainText("$0.00");
  await expect(app.row("Electricity")).toContainText("Overdue");
});

test("a bill's history follows an edit to its expense, and says when that is deleted", async ({
  app,
  page,
}) => {
  await app.start();
  await addBill(app, {});
  await app.row("Electricity").click();
  await app.tap("Mark paid");
  await app.save();
  const openExpense = async () => (await page.goto("/transactions"), app.row("Electricity").click());
  const openPayments = async () => (await app.more("Bills"), app.choose("Paid"));

  await openExpense();
  await app.fill({ Amount: "$42", Date: "2027-02-01" });
  await app.save();
  await openPayments();
  await expect(app.row("Electricity")).toHaveAccessibleName("Electricity Paid Feb 1 $42.00");

  await openExpense();
  await app.save("Delete");
  await openPayments();
  await expect(app.row("Electricity")).toContainText("No expense in this book");
  await app.row("Electricity").click();
  await expect(app.text("Due Feb 3, 2027 · No expense in this book")).toBeVisible();
});

test("acceptance 8: a monthly Food budget of 100 with 85 spent is amber", async ({ app }) => {
  await app.start();
  await app.more("Budgets & Goals");
  await app.tap("Add budget");
  await app.fill({ Limit: "100" });
  await app.select("Category", "Food");
  await app.save();
  await app.tap("Back");
  await app.tab("Home");
  const fill = app.role("progressbar", "Food").locator("div");
  for (const [amount, color, words] of [
    ["79", "rgb(31, 179, 147)", "$21.00 left"],
    ["6", "rgb(245, 166, 35)", "Only $15.00 left"],
    ["15.01", "rgb(219, 79, 63)", "$0.01 over"],
  ]) {
    await app.record("Expense", amount, { category: "Food" });
    await expect(app.text(words)).toBeVisible();
    await expect(fill).toHaveCSS("background-color", color);
  }
});

test("a goal counts net savings, or what is entered", async ({ app }) => {
  await app.start();
  await app.record("Income", "300", { category: "Salary" });
  await app.record("Expense", "50", { category: "Food" });
  await app.more("Budgets & Goals");
  await app.tap("Add goal");
  await app.fill({ Name: "Bicycle", Target: "400" });
  await app.save();
  await expect(app.row("Bicycle")).toContainText("$250.00 of $400.00");
  await app.row("Bicycle").click();
  await app.choose("What I enter");
  await app.fill({ "Saved so far": "400" });
  await app.save();
  await expect(app.row("Bicycle")).toContainText("Reached");
});

test("the ad goes with Premium, and is back after a lapse", async ({ app }) => {
  await app.start();
  const ad = app.button(/Daybook Premium/);
  await ad.click();
  await app.tap("Get Premium");
  await app.tap("Back");
  await app.button("Add transaction").waitFor();
  await expect(ad).toBeHidden();
  await app.more("Settings");
  await app.row("Premium").click();
  await app.tap("End Premium");
  await app.page.locator("[aria-modal]").getByRole("button", { name: "End Premium" }).click();
  await app.tap("Back");
  await app.tap("Back");
  await expect(ad).toBeVisible();
});

import { expect, test } from "./support/app";

test.beforeEach(async ({ app }) => {
  await app.setDay("2026-06-15");
  await app.start();
  await app.newBusiness("Corner Shop");
});

test("acceptance 3: a sale of 100 with 40 paid is listed by the Partial filter", async ({ app }) => {
  await app.record("Sale", "100", { "Amount paid": "40", Note: "Rice" });
  await app.record("Sale", "15", { Note: "Tea" });
  await app.tab("Transactions");
  await app.tap("Status");
  await app.pick("Partial");
  await expect(app.text("1 transaction")).toBeVisible();
  await expect(app.row("Rice")).toHaveAccessibleName("Rice Partial Sales +$100.00 $60.00 open");
});

test("acceptance 4: sales 500, cost of sales 200 and expenses 100 give gross 300 and net 200", async ({
  app,
}) => {
  await app.record("Sale", "500");
  await app.record("Cost of sales", "200");
  await app.record("Expense", "100", { category: "Rent" });
  await app.tab("Reports");
  await expect(app.row("Gross profit")).toContainText("$300.00");
  await expect(app.row("Net profit")).toContainText("$200.00");
});

test("journey: two businesses", async ({ app, page }) => {
  const alert = app.top.getByRole("alert");

  await test.step("a profile and a category of its own", async () => {
    await app.more("Book settings");
    await app.row("Profile").click();
    const chooser = page.waitForEvent("filechooser");
    await app.tap("Choose a logo");
    await (await chooser).setFiles("mobile/assets/icon.png");
    await expect(app.button("Remove Logo")).toBeVisible();
    await app.fill({ Address: "4 Market Row", "Days to pay": "7", "Payment link": "pay me" });
    await app.select("Financial year starts in", "April");
    await app.tap("Save");
    await expect(alert).toContainText("A payment link starts with");
    await app.fill({ "Payment link": "upi://pay?pa=shop@bank" });
    await app.save();
    await app.tap("Back");
    const logo = app.button("Corner Shop, switch book").locator("..").locator("img");
    await expect(logo).toHaveJSProperty("naturalWidth", 320);

    await app.tap("Categories");
    await app.tap("Add category");
    await app.fill({ Name: "rent" });
    await app.tap("Save");
    await expect(alert).toHaveText("This name is already in use.");
    await app.fill({ Name: "Ice" });
    await app.save();
    await app.tap("Marketing");
    await app.role("switch", "Archived").click();
    await app.save();
    await expect(app.role("heading", "Archived")).toBeVisible();
    await app.tap("Back");
  });

  await test.step("a month of recording", async () => {
    await app.tab("Home");
    await app.record("Sale", "300", {
      Date: "2026-05-20",
      "Amount paid": "0",
      newCustomer: "José Núñez",
      Reference: "A-17",
    });
    await app.record("Sale", "120", { "Amount paid": "20", customer: "José" });
    await app.tap("Daily sales total");
    await expect(app.text(/This day already holds \$120\.00/)).toBeVisible();
    await app.fill({ Amount: "400" });
    await app.save();

    await app.tap("Add transaction");
    await app.toggle("Return");
    await app.fill({ Amount: "20", "Amount refunded": "25" });
    await app.tap("Save and add another");
    await expect(alert).toHaveText("The amount paid can't be more than the amount.");
    await app.toggle("Refunded in full");
    await app.tap("Save and add another");
    await expect(app.field("Amount")).toHaveValue("");
    await app.choose("Expense");
    await app.toggle("Owner's drawings");
    await app.fill({ Amount: "999", Date: "2027-07-01" });
    await app.tap("Save");
    await expect(alert).toHaveText("The date can't be more than a year ahead.");
    await app.fill({ Date: "2026-06-02" });
    await app.save();

    await app.record("Cost of sales", "150", { "Amount paid": "0" });
    await app.record("Expense", "25", { category: "Ice", Note: "Glaçons" });
    await app.row("Glaçons").click();
    await app.tap("Duplicate");
    await expect(app.role("heading", "Add transaction")).toBeVisible();
    await app.save();
    await app.record("Expense", "8", { category: "Transport", Note: "Cinema bus" });
    await app.row("Cinema bus").click();
    await app.tap("Move to another book");
    await app.pick("Personal");
  });

  await test.step("Home, and the rows behind its figures", async () => {
    for (const figure of [
      "Today's sales $500.00",
      "Revenue $500.00",
      "Costs $200.00",
      "Net profit $300.00",
      "To collect $400.00 $300.00 overdue",
      "To pay $150.00",
    ]) {
      await expect(app.button(figure)).toBeVisible();
    }
    await app.tap("Costs $200.00");
    await expect(app.text("3 transactions")).toBeVisible();
    await expect(app.text("-$200.00")).toBeVisible();
    await app.tap("Back");
    await app.row("To pay").click();
    await expect(app.row("No supplier")).toContainText("$150.00");
    await app.tap("Back");
  });

  await test.step("search and filters", async () => {
    await app.tab("Transactions");
    for (const [search, count] of [
      ["NUNEZ", "2 transactions"],
      ["a-17", "1 transaction"],
      ["ice", "2 transactions"],
      ["150", "1 transaction"],
      ["glacons", "2 transactions"],
    ]) {
      await app.field("Search transactions").fill(search);
      await expect(app.text(count)).toBeVisible();
    }
    await app.tap("Clear search");
    await app.tap("Type");
    await app.pick("Sale");
    await app.tap("Dates");
    await app.choose("Last month");
    await expect(app.text("1 transaction")).toBeVisible();
    await app.tap(/^Remove May 1/);
    await expect(app.text("4 transactions")).toBeVisible();
  });

  await test.step("reports beside the month before", async () => {
    await app.tab("Reports");
    await expect(app.row("Gross profit")).toHaveAccessibleName(
      "Gross profit Gross margin 70% $350.00 Before: $300.00",
    );
    await expect(app.button("Stock 75% $150.00")).toBeVisible();
    await expect(app.button("May 2026 · Revenue $300.00 · Costs $0.00")).toBeVisible();
    await expect(app.button("José Núñez $120.00")).toBeVisible();
    await app.choose("Year");
    await expect(app.text("Apr 1, 2026 – Mar 31, 2027")).toBeVisible();
    await expect(app.row("Net profit")).toContainText("$600.00");
    await app.tap("Previous period");
    await expect(app.text("Nothing was recorded in this period.").first()).toBeVisible();
  });

  await test.step("a closed month refuses a change, and says why", async () => {
    await app.more("Book settings");
    await app.row("Close the book").click();
    await app.save();
    await app.tap("Back");
    await app.tab("Home");
    await app.tap("Add transaction");
    await app.fill({ Amount: "5", Date: "2026-05-31" });
    await app.tap("Save");
    await expect(alert).toContainText("closed through May 31, 2026");
    await app.tap("Cancel");
    await app.tap("Discard");
    await app.more("Book settings");
    await app.row("Close the book").click();
    await app.tap("Reopen the book");
    await expect(app.text("Protect past entries from changes")).toBeVisible();
    await app.tap("Back");
  });

  await test.step("a stall in another currency shares nothing with the shop", async () => {
    await app.newBusiness("Noodle Stall", "JPY");
    await app.tab("Transactions");
    await expect(app.text("No transactions yet")).toBeVisible();
    await expect(app.button("Type")).toBeVisible();
    await app.record("Sale", "1,500", { "Amount paid": "0", newCustomer: "José Núñez" });
    await page.reload();
    await app.tap("Noodle Stall, switch book");
    await expect(app.role("radio", /^Corner Shop/)).toHaveAccessibleName(
      "Corner Shop Owner USD +$300.00 This month",
    );
    await expect(app.role("radio", /^Personal/)).toContainText("-$8.00");
    await app.tap("All businesses");
    await expect(app.row("Corner Shop")).toHaveAccessibleName(
      "Corner Shop Revenue $500.00 Net profit $300.00 To collect $400.00 To pay $150.00",
    );
    await expect(app.row("Noodle Stall Revenue")).toHaveAccessibleName(
      "Noodle Stall Revenue ¥1,500 Net profit ¥1,500 To collect ¥1,500 To pay ¥0",
    );
    await expect(app.role("heading", "Personal money in USD")).toBeVisible();
    await app.tap("Back");
  });

  await test.step("deleting takes the name, and the business can be restored", async () => {
    await app.more("Book settings");
    await app.tap("Delete business");
    await app.fill({ "Type the name to confirm": "Noodle" });
    await app.tap("Delete");
    await expect(alert).toHaveText("This is not the name of the business.");
    await app.fill({ "Type the name to confirm": "Noodle Stall" });
    await app.tap("Delete");
    await expect(app.button("Personal, switch book")).toBeVisible();
    await app.more("All businesses");
    await app.tap("Restore");
    await app.row("Noodle Stall Revenue").click();
    await expect(app.button("Today's sales ¥1,500")).toBeVisible();
  });

  await test.step("samples come and go in one step", async () => {
    await app.more("Try with sample data");
    await expect(app.button("Corner Bakery, switch book").locator("..")).toContainText("Sample");
    await app.more("Remove sample data");
    await app.tap("Delete");
    await app.tap("Personal, switch book");
    await expect(app.top.getByRole("radio")).toHaveCount(3);
  });
});

import { expect, test } from "./support/app";

test("journey: a month of credit", async ({ app, page }) => {
  await app.setDay("2026-06-30");
  await page.addInitScript(() => (window.open = (url) => void (window.opened = url)));
  await app.start();
  await app.newBusiness("Corner Shop");
  const balanceIs = (words, amount) =>
    expect(app.text(`Balance · ${words}`).locator("..")).toContainText(amount);
  const fromMenu = async (item) => (await app.tap("More actions"), app.tap(item));
  const addParty = async (role, fields) => {
    await app.tap("Add party");
    await app.choose(role);
    await app.fill(fields);
  };
  const sell = async (amount, fields) => {
    await app.tap("Add sale");
    await app.fill({ Amount: amount, ...fields });
  };

  await test.step("a customer with an opening balance, terms and a limit", async () => {
    await app.tab("Parties");
    await addParty("Customer", {
      Phone: "(202) 555-0142",
      "Opening balance": "50",
      "Days to pay": "10",
      "Credit limit": "250",
    });
    await app.fill({ "Date of the opening balance": "2026-03-01" });
    await app.tap("Save");
    await expect(app.top.getByRole("alert")).toHaveText("Enter a name.");
    await app.fill({ Name: "Amina Yusuf" });
    await app.save();
    await balanceIs("owes you", "$50.00");
  });

  await test.step("sales on credit, the last past the limit", async () => {
    await sell("100", { Date: "2026-06-01", Reference: "A" });
    await expect(app.field("Due date")).toHaveValue("2026-06-11");
    await app.save();
    await sell("150", { Date: "2026-06-25", Reference: "B", "Amount paid": "30" });
    await app.tap("Save");
    await expect(
      app.text("Amina Yusuf would owe $270.00, which is $20.00 over the limit of $250.00."),
    ).toBeVisible();
    await app.tap("Save anyway");
    await balanceIs("owes you", "$270.00");
    await expect(app.role("group", "Days past due")).toHaveText(
      /Not due\$120\.001-30\$100\.00Over 90\$50\.00/,
    );
  });

  await test.step("a payment against a chosen sale, with a receipt", async () => {
    await app.tap("Record payment");
    await expect(app.field("Amount")).toHaveValue("270.00");
    await app.fill({ Amount: "130" });
    await app.select("Settles", "Sale B");
    await expect(app.text("$40.00 remains")).toBeVisible();
    await expect(app.text("owes you $140.00")).toBeVisible();
    await app.select("Method", "Mobile payment");
    await app.holdNextToast();
    await app.save();
    await app.tap("Share receipt");
    await expect(app.field("Message")).toHaveValue(/\$130\.00[^]*\$140\.00/);
    await app.tap("Back");

    await app.row("Payment received").click();
    await expect(app.button("Sale B Jun 25, 2026 $120.00")).toBeVisible();
    await expect(app.button("Opening balance Mar 1, 2026 $10.00")).toBeVisible();
    await app.holdNextToast();
    await app.tap("Delete");
    await balanceIs("owes you", "$270.00");
    await app.tap("Undo");
    await app.toggle("Only what is open");
    await expect(app.row("Sale A")).toHaveAccessibleName(/Unpaid .* \$100\.00 owes you \$150\.00$/);
    await expect(app.row("Sale B")).toHaveCount(0);
    await app.tap("Back");
  });

  await test.step("a supplier, a return, an advance and its refund", async () => {
    await addParty("Supplier", { Name: "Stonebridge Mills" });
    await app.save();
    await app.tap("Add purchase");
    await app.fill({ Amount: "200" });
    await app.save();
    await fromMenu("Purchase return");
    await app.fill({ Amount: "20" });
    await app.save();
    await balanceIs("you owe", "$180.00");
    await app.tap("Record payment");
    await app.fill({ Amount: "195" });
    await expect(app.text(/^\$15\.00 is more than is open/)).toBeVisible();
    await app.save();
    await balanceIs("owes you · Advance", "$15.00");
    await fromMenu("Refund an advance");
    await app.save();
    await balanceIs("Settled", "$0.00");
    await app.tap("You got");
    await expect(app.text(/does not count toward profit/)).toBeVisible();
    await app.fill({ Amount: "60" });
    await app.save();
    await app.tap("Back");
  });

  await test.step("a duplicate is pointed out, and merged", async () => {
    await addParty("Customer", { Name: "A. Yusuf", Phone: "+1 202 555 0142", "Opening balance": "5" });
    await expect(app.text(/^Amina Yusuf is already in this book/)).toBeVisible();
    await app.save();
    await app.tap("Back");
    await app.openParty("Amina Yusuf");
    await fromMenu("Merge with another party");
    await app.select("Merge with", "A. Yusuf");
    await expect(app.text("$145.00")).toBeVisible();
    await app.save("Merge");
    await balanceIs("owes you", "$145.00");
    await app.tap("Back");
  });

  await test.step("a sale to nobody is paid from the sale, which asks who it was", async () => {
    await app.tab("Home");
    await app.record("Sale", "80", { "Amount paid": "0", Note: "Rice", Date: "2026-05-10" });
    await app.tab("Parties");
    await app.row("No customer").click();
    await app.row("Rice").click();
    await app.tap("Record payment");
    await app.create("Who was it?", "Diego");
    await app.fill({ Amount: "30" });
    await app.save();
    await expect(app.field("Customer")).toContainText("Diego");
    await app.tap("Cancel");
    await app.tap("Back");
  });

  await test.step("the list, Home and the Partial filter agree", async () => {
    for (const figure of ["To collect $195.00", "Overdue $190.00", "To pay $60.00"])
      await expect(app.button(figure)).toBeVisible();
    await expect(app.row("Amina")).toHaveAccessibleName("Amina Yusuf 121 days late $145.00 owes you");
    await app.toggle("31-60 $50.00");
    await expect(app.button(/owes you$|you owe$/)).toHaveText([/Diego/]);
    await app.toggle("31-60 $50.00");
    await app.field("Search by name or phone").fill("555-0142");
    await expect(app.button(/owes you$|you owe$/)).toHaveText([/Amina/]);
    await app.tap("Clear search");
    await app.tab("Home");
    await expect(app.button("To collect $195.00 $190.00 overdue")).toBeVisible();
    await app.tab("Transactions");
    await app.tap("Status");
    await app.pick("Partial");
    await expect(app.button(/open$/)).toHaveText([/Diego.*\$50\.00 open/]);
  });

  await test.step("chasing, worst first", async () => {
    await app.more("To chase");
    await app.tap("Remind them one by one");
    await expect(app.text("1 of 2")).toBeVisible();
    await expect(app.field("Message")).toHaveValue(/Amina Yusuf[^]*\$145\.00[^]*Mar 1, 2026/);
    await app.fill({ Message: "Please pay $145 & thank you" });
    await app.tap("WhatsApp");
    await expect
      .poll(() => page.evaluate(() => window.opened))
      .toBe("https://wa.me/12025550142?text=Please%20pay%20%24145%20%26%20thank%20you");
    await expect(app.text("Reminded Jun 30, 2026")).toBeVisible();
    await app.tap("Next");
    await expect(app.field("Message")).toHaveValue(/Diego[^]*\$50\.00/);
    await app.tap("Done");
    await app.tap("Back");
  });

  await test.step("a discount and a write-off change profit, and an archived balance still counts", async () => {
    await app.openParty("Diego");
    await fromMenu("Write off");
    await app.fill({ Amount: "51" });
    await app.tap("Save");
    await expect(app.top.getByRole("alert")).toHaveText("Only $50.00 is open.");
    await app.fill({ Amount: "50" });
    await app.save();
    await balanceIs("Settled", "$0.00");
    await app.tap("Back");
    await app.openParty("Amina Yusuf");
    await fromMenu("Settle with a discount");
    await app.fill({ Amount: "5" });
    await app.save();
    await fromMenu("Archive");
    await expect(app.text(/\$140\.00 will still count/)).toBeVisible();
    await app.tap("Archive");
    await app.tap("Back");
    await expect(app.row("Amina")).toHaveCount(0);
    await app.tab("Home");
    for (const figure of ["Revenue $245.00", "Costs $230.00", "Net profit $15.00"])
      await expect(app.button(figure)).toBeVisible();
    await expect(app.row("To collect")).toContainText("$140.00");
  });
});

test("the due date follows the terms and the date, until it is set by hand", async ({ app }) => {
  await app.startWithSamples("2026-06-10");
  await app.tap("Add transaction");
  for (const chip of ["Not paid", "Paid in full", "Not paid"]) await app.toggle(chip);
  await expect(app.field("Due date")).toHaveValue("2026-06-24");
  await app.select("Customer", "Hotel Miramar");
  await expect(app.field("Due date")).toHaveValue("2026-07-10");
  await app.fill({ Date: "2026-06-01" });
  await expect(app.field("Due date")).toHaveValue("2026-07-01");
  await app.fill({ "Due date": "2026-08-08", Date: "2026-06-02", Amount: "5" });
  await expect(app.field("Due date")).toHaveValue("2026-08-08");
  await app.tap("Remove Due date");
  await app.fill({ Note: "On trust" });
  await expect(app.field("Due date")).toHaveValue("");
});

test("the terms fill the due date again for the next sale to the same customer", async ({ app }) => {
  await app.startWithSamples("2026-06-10");
  await app.openParty("Hotel Miramar");
  await app.tap("Add sale");
  await app.fill({ Amount: "5", "Due date": "2026-08-08" });
  await app.tap("Save and add another");
  await expect(app.field("Amount")).toHaveValue("");
  await expect(app.field("Due date")).toHaveValue("2026-07-10");
});

import { App, expect, test } from "./support/app";

test("acceptance 1: a guest's expense of 12.50 in Food shows on Home and in the list", async ({
  app,
  page,
}) => {
  await app.start();
  await expect(app.text("No transactions yet")).toBeVisible();
  await app.tap("Add transaction");
  await expect(app.field("Amount")).toBeFocused();
  await page.keyboard.type("12.50");
  await app.toggle("Food");
  await expect(app.field("Category")).toHaveText(/Food/);
  await app.save();
  await expect(app.button("Expenses $12.50")).toBeVisible();

  await page.reload();
  await expect(app.button("Expenses $12.50")).toBeVisible();
  await app.tab("Transactions");
  await expect(app.button("Food -$12.50")).toBeVisible();
});

test.describe("on a Japanese phone", () => {
  test.use({ locale: "en-JP" });

  test("the currency is preset, and its decimals are refused at the field", async ({ app }) => {
    await app.start();
    await app.tap("Add transaction");
    await app.fill({ Amount: "500.5", Note: "Tea" });
    await app.tap("Save");
    await expect(app.top.getByRole("alert")).toHaveText(["JPY has no decimal places.", "Choose a category."]);
    await expect(app.field("Note")).toHaveValue("Tea");
  });
});

test("a double tap on Save makes one record, and a delete can be undone", async ({ app }) => {
  await app.start();
  await app.tab("Transactions");
  await app.tap("Add transaction");
  await app.fill({ Amount: "4" });
  await app.toggle("Food");
  await app.button("Save").evaluate((button) => [button.click(), button.click()]);
  await expect(app.text("1 transaction")).toBeVisible();

  await app.row("Food").click();
  await app.holdNextToast();
  await app.tap("Delete");
  await expect(app.text("No transactions yet")).toBeVisible();
  await app.tap("Undo");
  await expect(app.button("Food -$4.00")).toBeVisible();
});

test("leaving a changed form asks first, by Cancel, Escape or the back button, and Enter saves", async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap("Add transaction");
  await app.fill({ Amount: "9" });
  await app.toggle("Food");
  for (const leave of [() => app.tap("Cancel"), () => page.keyboard.press("Escape"), () => page.goBack()]) {
    await leave();
    await app.tap("Keep editing");
    await expect(app.field("Amount")).toHaveValue("9");
  }
  await app.field("Category").click();
  await app.role("radio", "Food").waitFor();
  await page.keyboard.press("Escape");
  await expect(page.locator("[aria-modal]")).toHaveCount(0);
  await app.field("Amount").press("Enter");
  await expect(app.button("Expenses $9.00")).toBeVisible();

  await app.tap("Add transaction");
  await app.fill({ Amount: "1" });
  await page.goBack();
  await app.tap("Discard");
  await expect(app.button("Expenses $9.00")).toBeVisible();
});

test("a screen that crashes shows a way back", async ({ app, page }) => {
  await app.start();
  await page.goto(`/transactions/found?filter=${encodeURIComponent('{"types":7}')}`);
  await expect(app.text("This screen stopped working")).toBeVisible();
  await app.tap("Back");
  await expect(app.button("Add transaction")).toBeVisible();
});

test("a second tab explains itself, and takes over when the first closes", async ({ app, page, context }) => {
  await app.start();
  await app.record("Expense", "7", { category: "Food" });
  const second = new App(await context.newPage());
  await second.page.goto("/");
  await expect(second.text("Daybook is open in another tab")).toBeVisible();
  await page.close();
  await expect(second.button("Expenses $7.00")).toBeVisible();
});

test("a start waits for files that the last page's worker still holds", async ({ app, page, context }) => {
  await app.start();
  await app.record("Expense", "7", { category: "Food" });
  await page.goto("about:blank");
  await context.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  const holder = await context.newPage();
  await holder.goto("/blank");
  await holder.evaluate(() => {
    const script = `
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
      const { value: file } = await folder.values().next();
      while (!self.held) self.held = await file.createSyncAccessHandle().catch(() => null);
      postMessage("held");`;
    const url = URL.createObjectURL(new Blob([script], { type: "text/javascript" }));
    window.worker = new Worker(url, { type: "module" });
    return new Promise((resolve) => (window.worker.onmessage = () => resolve()));
  });

  await page.goto("/");
  await page.waitForEvent("request", (request) => request.isNavigationRequest());
  await holder.close();
  await expect(app.button("Expenses $7.00")).toBeVisible();
});

test("a browser that is slow to grant the storage is not taken for a second tab", async ({ app, page }) => {
  await page.addInitScript(() => {
    sessionStorage.loads = Number(sessionStorage.loads ?? 0) + 1;
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (...asked) => void setTimeout(() => request(...asked), 1_000);
  });
  await app.start();
  expect(await page.evaluate(() => sessionStorage.loads)).toBe("1");
});

test("an insecure address is explained", async ({ app, page, baseURL }) => {
  await page.route("http://shop.test/**", async (route) => {
    await route.fulfill({
      response: await page.request.get(route.request().url().replace("http://shop.test", baseURL)),
    });
  });
  await page.goto("http://shop.test/");
  await expect(app.text("This address is not secure")).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("the browser is asked to keep the storage", async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAsked = true)));
  await app.start();
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test("the tabs are a sidebar, a ledger opens beside the list, and an address survives a reload", async ({
    app,
    page,
  }) => {
    await app.startWithSamples();
    await app.openParty("Hotel Miramar");
    await expect(app.row("Harbour Café")).toBeVisible();
    await app.tap("Record payment");
    await page.reload();
    await expect(app.role("heading", "Record payment")).toBeVisible();
    await app.tab("Reports");
    await expect(app.row("Gross profit")).toBeVisible();
  });
});

import { newEmail, PASSWORD } from "./support/accounts";
import { expect, test } from "./support/app";

async function enter(app, pin) {
  for (const digit of pin) await app.tap(digit);
}

async function setPin(app) {
  await app.more("Settings");
  await app.row("Set a PIN").click();
  await enter(app, "2468");
  await enter(app, "2468");
  await app.row("Change PIN").waitFor();
  await app.tap("Back");
  await app.tab("Home");
}

async function leaveFor(page, seconds) {
  const become = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, state);
  // The clock stands still meanwhile, so that the test's own slowness adds nothing to the absence.
  const leftAt = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(leftAt);
  await become("hidden");
  await page.clock.setFixedTime(leftAt + seconds * 1000);
  await become("visible");
  await page.clock.setSystemTime(leftAt + seconds * 1000);
}

const lockScreen = (app) => app.role("heading", "Enter your PIN");

test.beforeEach(({ page }) => page.clock.install());

test("acceptance 12: after 61 s in the background the PIN screen appears", async ({ app, page }) => {
  await app.start();
  await app.record("Expense", "12.50", { category: "Food" });
  await setPin(app);
  await app.tap("Add transaction");
  await app.fill({ Amount: "77" });
  await app.role("combobox", "Category").click();
  await leaveFor(page, 59);
  await expect(app.role("radio", "Food")).toBeVisible();

  await leaveFor(page, 61);
  await expect(lockScreen(app)).toBeVisible();
  expect(await page.locator("body").innerText()).not.toMatch(/12\.50|Food|Amount/);
  await page.keyboard.type("2468");
  await app.pick("Food");
  await expect(app.field("Amount")).toHaveValue("77");
});

test("a launch asks for the PIN, and five wrong tries block it for 30 s across a restart", async ({
  app,
  page,
}) => {
  await app.start();
  await app.record("Expense", "12.50", { category: "Food" });
  await setPin(app);
  expect(await page.evaluate(() => localStorage["daybook.pin"])).toMatch(/"pinHash":"\$2b\$/);
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await page.reload();
  await lockScreen(app).waitFor();
  expect(await page.content()).not.toContain("$12.50");
  for (let i = 0; i < 4; i++) await enter(app, "1111");
  await expect(app.text("Wrong PIN. Try again.")).toBeVisible();
  await page.reload();
  await enter(app, "1111");
  await app.text(/^Too many wrong tries/).waitFor();
  await page.reload();
  await expect(app.text(/^Too many wrong tries/)).toBeVisible();
  await page.keyboard.type("2468");
  await expect(lockScreen(app)).toBeVisible();
  await page.clock.setFixedTime(now + 30_000);
  await enter(app, "2468");
  await expect(app.row("Expenses")).toContainText("$12.50");

  await app.more("Settings");
  await app.tap("Remove PIN");
  await enter(app, "2468");
  await app.row("Set a PIN").waitFor();
  await page.reload();
  await expect(app.row("Set a PIN")).toBeVisible();
});

test("a signed-in user who forgot the PIN needs that account's password, and keeps the books", async ({
  app,
  page,
  request,
}) => {
  const credentials = { email: newEmail("pin"), password: PASSWORD };
  await request.post("/auth/register", { data: credentials });
  await page.goto("/");
  await app.tap("Sign in with email");
  await app.fill({ Email: credentials.email, Password: credentials.password });
  await app.field("Password").press("Enter");
  await app.record("Expense", "12.50", { category: "Food" });
  await setPin(app);
  await page.reload();
  await app.tap("Forgot your PIN?");
  await app.fill({ Password: "not the password" });
  await app.tap("Remove PIN");
  await expect(app.top.getByRole("alert")).toContainText("password");
  await app.fill({ Password: credentials.password });
  await app.tap("Remove PIN");
  await expect(app.row("Expenses")).toContainText("$12.50");
});

for (const [when, lock] of [
  ["at launch", (page) => page.reload()],
  ["after an absence", (page) => leaveFor(page, 61)],
]) {
  test(`a guest who forgot the PIN ${when} gets in only by erasing the books`, async ({ app, page }) => {
    await app.start();
    await app.record("Expense", "12.50", { category: "Food" });
    await setPin(app);
    await lock(page);
    await app.tap("Forgot your PIN?");
    await expect(app.button("Erase and start again")).toBeDisabled();
    await app.role("switch", "I understand that my books will be erased").click();
    await app.tap("Erase and start again");
    await app.tap("Continue as guest");
    await expect(app.text("No transactions yet")).toBeVisible();
  });
}

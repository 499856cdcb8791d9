import { expect, newEmail, PASSWORD, test } from "./support/accounts";

const spend = (app, amount, note) => app.record("Expense", amount, { category: "Food", Note: note });

async function signOut(app) {
  await app.more("Account and sync");
  await app.tap("Sign out");
  await app.role("switch", "Keep a copy on this device").waitFor();
  await app.tap("Sign out");
}

async function registerAsGuestWithLunch(app) {
  const email = newEmail("guest");
  await app.start();
  await spend(app, "12.50", "Lunch");
  await app.more("Account and sync");
  await app.sendCredentials(email, { isNew: true });
  await app.button("Upload this data").waitFor();
  return email;
}

test("acceptance 2: three offline transactions go from Pending 3 to Synced, and reach a second device", async ({
  device,
}) => {
  const [phone, tablet] = [await device(), await device()];
  const email = await phone.register("amina");

  await phone.setOffline(true);
  await expect(phone.button("Offline")).toBeVisible();
  for (const [i, note] of ["Bread", "Milk", "Tea"].entries()) await spend(phone, String(i + 1), note);
  await expect(phone.button("Pending 3")).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.button("Synced")).toBeVisible();

  await tablet.signIn(email);
  for (const note of ["Bread", "Milk", "Tea"]) await expect(tablet.row(note)).toBeVisible();
  await expect(tablet.row("Expenses")).toContainText("$6.00");

  await spend(tablet, "4", "Sugar");
  await expect(phone.row("Sugar")).toBeVisible();
});

test("uploaded books reach the account, and leave the device with a sign-out that keeps no copy", async ({
  device,
}) => {
  const app = await device();
  const email = await registerAsGuestWithLunch(app);
  await app.page.reload();
  await app.tap("Upload this data");
  await expect(app.row("Lunch")).toBeVisible();
  await expect(app.button("Synced")).toBeVisible();

  await signOut(app);
  await expect(app.button("Continue as guest")).toBeVisible();
  await app.sendCredentials(email);
  await expect(app.row("Lunch")).toHaveCount(1);
  await expect(app.row("Expenses")).toContainText("$12.50");
});

test("an upload ends in the business that was open", async ({ device }) => {
  const app = await device();
  await app.start();
  await app.newBusiness("Corner Shop");
  await app.record("Sale", "25", { Note: "Flour" });
  await app.more("Settings");
  await app.sendCredentials(newEmail("amina"), { isNew: true });
  await app.tap("Upload this data");
  await expect(app.button("Corner Shop, switch book")).toBeVisible();
  await expect(app.row("Flour")).toBeVisible();
  await expect(app.button("Synced")).toBeVisible();
});

test("books kept separate stay out of the account, and return after signing out", async ({ device }) => {
  const app = await device();
  await registerAsGuestWithLunch(app);
  await app.tap("Keep separate");
  await expect(app.text("No transactions yet")).toBeVisible();
  await signOut(app);
  await expect(app.row("Lunch")).toBeVisible();
});

test("signing out warns of unsent changes, and a kept copy sends them at the next sign-in", async ({
  device,
}) => {
  const app = await device();
  const email = await app.register("omar");
  await app.setOffline(true);
  await spend(app, "7", "Taxi");
  await signOut(app);
  await expect(app.text(/^1 change isn't on the server/)).toBeVisible();
  await expect(app.button("Delete")).toBeVisible();
  await app.tap("Cancel");
  await app.role("switch", "Keep a copy on this device").click();
  await app.save("Sign out");

  await app.setOffline(false);
  await app.page.goto("/");
  await expect(app.row("Taxi")).toBeVisible();
  await app.tap("Signed out");
  await app.sendCredentials(email);
  await expect(app.row("Sync now")).toContainText("Synced");
});

test("signing out sends what it can before it warns", async ({ device }) => {
  const app = await device();
  const email = await app.register("omar");
  await app.page.route(/\/sync\/push/, (route) => route.abort());
  await spend(app, "7", "Taxi");
  await app.more("Account and sync");
  await Promise.all([app.page.waitForEvent("requestfailed"), app.tap("Sign out")]);
  await expect(app.text(/^1 change isn't on the server/)).toBeVisible();
  await app.page.unrouteAll({ behavior: "wait" });
  await app.tap("Sign out");
  await expect(app.button("Continue as guest")).toBeVisible();
  await app.sendCredentials(email);
  await expect(app.row("Taxi")).toBeVisible();
});

test("when two devices edit one record the later edit wins, and Activity keeps the other", async ({
  device,
}) => {
  const [phone, tablet] = [await device(), await device()];
  const email = await phone.register("lena");
  await phone.sending(() => spend(phone, "10", "Lunch"));
  await tablet.signIn(email);
  async function edit(app, amount) {
    await app.row("Lunch").click();
    await app.fill({ Amount: amount });
    await app.save();
  }

  await phone.setOffline(true);
  await edit(phone, "11");
  await tablet.sending(() => edit(tablet, "12"));
  await phone.setOffline(false);
  await expect(phone.row("Lunch")).toContainText("$12.00");

  await phone.more("Activity");
  await expect(phone.changes("Amount: $10.00 → $12.00")).toBeVisible();
  await expect(phone.changes("This is the version that lost")).toContainText("Amount: $11.00");
});

test("a new password sends other devices to sign-in with their data, and a deleted account is gone", async ({
  device,
}) => {
  const [phone, tablet] = [await device(), await device()];
  const email = await phone.register("noor");
  await tablet.signIn(email);
  await spend(tablet, "5", "Coffee");

  await phone.more("Account and sync");
  await phone.tap("Change password");
  await phone.fill({ "Current password": "not the password", "New password": "a new password" });
  await phone.tap("Save");
  await expect(phone.text("The password is wrong.")).toBeVisible();
  await phone.fill({ "Current password": PASSWORD });
  await phone.save();

  await tablet.page.reload();
  await expect(tablet.text(/^Sign in again to sync/)).toBeVisible();
  await tablet.tap("Cancel");
  await expect(tablet.button("Signed out")).toBeVisible();
  await expect(tablet.row("Coffee")).toBeVisible();

  await phone.tap("Delete account");
  await phone.fill({ Password: "a new password" });
  await phone.tap("Delete");
  await phone.sendCredentials(email, { password: "a new password" });
  await expect(phone.text("The email or the password is wrong.")).toBeVisible();
});

test("the sign-in form names what is wrong, and keeps what was typed", async ({ device }) => {
  const app = await device();
  await app.page.goto("/");
  await app.sendCredentials("amina", { isNew: true });
  await expect(app.text("This doesn't look like an email address.")).toBeVisible();
  await app.fill({ Email: "amina@example.com", Password: "short" });
  await app.tap("Create");
  await expect(app.text("Use at least 8 characters.")).toBeVisible();

  const server = await app.field("Server address").inputValue();
  await app.fill({ Password: PASSWORD, "Server address": "not an address" });
  await app.tap("Create");
  await expect(app.text(/^Enter the server's address/)).toBeVisible();

  await app.fill({ "Server address": server });
  await app.tap("Back to sign-in");
  await app.tap("Forgot your password?");
  await app.tap("Send code");
  await expect(app.text(/^This server sends no email/)).toBeVisible();
  await expect(app.field("Email")).toHaveValue("amina@example.com");
});

test("a sign-in whose first sync fails says so, and calling it off returns to the guest's books", async ({
  device,
}) => {
  const app = await device();
  await app.start();
  await spend(app, "12.50", "Lunch");
  await app.page.route(/\/sync\//, (route) => route.abort());
  await app.more("Account and sync");
  await app.sendCredentials(newEmail("guest"), { isNew: true });
  await expect(app.text(/^The server can't be reached/)).toBeVisible();
  await app.tap("Cancel");
  await expect(app.row("Lunch")).toBeVisible();
});

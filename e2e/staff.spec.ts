import { readFileSync } from "node:fs";
import { expect, test } from "./support/accounts";

const SHOP = "Corner Shop";

/** An owner, left on Team, with one sale of their own, and a member of staff in the owner's shop. */
async function openShop(device, rights) {
  const [owner, staff] = [await device(), await device()];
  await owner.register("owner");
  const email = await staff.register("staff");
  await owner.newBusiness(SHOP);
  await owner.record("Sale", "900", { Note: "Wholesale" });
  await staff.join(await owner.invite(email, rights), SHOP);
  return { owner, staff, email };
}

async function changeRights(owner, email, rights) {
  await owner.row(email).click();
  await owner.role("switch", "Ledger").waitFor();
  await owner.setRights(rights);
  await owner.save();
  await expect(owner.row(email)).toContainText(rights[0]);
}

test("acceptance 9: staff with only addTx can add but not edit, and Activity shows what they added", async ({
  device,
}) => {
  const { owner, staff, email } = await openShop(device, ["Add transactions"]);
  await expect(staff.top.getByRole("tab")).toHaveText([/Home/, /Transactions/, /More/]);
  await expect(staff.text(/900/)).toHaveCount(0);

  await staff.sending(() => staff.record("Sale", "25", { Note: "Two loaves" }));
  await staff.row("Two loaves").click();
  await expect(staff.text("You don't have the right to do this in this book.")).toBeVisible();
  await expect(staff.button("Save")).toHaveCount(0);
  await expect(staff.button("Delete")).toHaveCount(0);
  await staff.tap("Close");
  await expect(staff.button("Synced")).toBeVisible();

  await owner.tap("Back");
  await owner.tap("Activity");
  await owner.resume();
  await expect(owner.changes("Two loaves")).toContainText(new RegExp(`Added.*Sale.*\\$25\\.00.*${email}`));
});

test("what the server refuses waits in Not saved, to be exported and tried again", async ({ device }) => {
  const { owner, staff, email } = await openShop(device, ["Add transactions"]);
  await staff.setOffline(true);
  await staff.record("Sale", "25", { Note: "=2+3" });
  await changeRights(owner, email, ["View reports"]);
  await staff.setOffline(false);

  await staff.tap("Not saved");
  await expect(staff.changes("=2+3")).toContainText("You don't have the right");
  const { path } = await staff.download(() => staff.tap("Export CSV"));
  expect(readFileSync(path, "utf8")).toMatch(/Corner Shop,Added,Sale,[\d-]{10},25\.00,USD,".*Note: =2\+3/s);

  await changeRights(owner, email, ["Add transactions"]);
  await staff.resume();
  await staff.tap("Back");
  await staff.button("Add transaction").waitFor();
  await staff.tap("Not saved");
  await staff.tap("Try again");
  await expect(staff.text("No refused changes")).toBeVisible();
  await staff.tap("Back");
  await expect(staff.row("=2+3")).toBeVisible();
  await expect(staff.button("Synced")).toBeVisible();
});

test("a lapse makes staff read-only and stops invites, and removal takes the book away", async ({
  device,
}) => {
  const { owner, staff, email } = await openShop(device, ["Add transactions", "View reports"]);
  await owner.page.goto("/premium");
  await owner.tap("End Premium");
  await owner.page.getByRole("dialog").getByRole("button", { name: "End Premium" }).click();
  await owner.button("Restore purchase").waitFor();

  await staff.resume();
  await expect(staff.text(/^This book is read-only/)).toBeVisible();
  await expect(staff.row("Wholesale")).toBeVisible();
  await expect(staff.button("Add transaction")).toHaveCount(0);

  await owner.page.goto("/team");
  await expect(owner.text(/^Without Premium/)).toBeVisible();
  await expect(owner.button("Invite by email")).toHaveCount(0);
  await owner.row(email).click();
  await owner.tap("Remove from the team");
  await owner.tap("Remove");
  await expect(owner.text("No staff yet")).toBeVisible();

  await staff.resume();
  await expect(staff.button("Personal, switch book")).toBeVisible();
  await expect(staff.text("Wholesale")).toHaveCount(0);
});

test("what a removed member had not sent stays in Not saved until they discard it", async ({ device }) => {
  const { owner, staff, email } = await openShop(device, ["Add transactions"]);
  await staff.setOffline(true);
  for (const Note of ["Loaves", "Buns"]) await staff.record("Sale", "25", { Note });
  await owner.row(email).click();
  await owner.tap("Remove from the team");
  await owner.tap("Remove");
  await owner.text("No staff yet").waitFor();
  await staff.setOffline(false);

  await staff.button("Personal, switch book").waitFor();
  await staff.tap("Not saved");
  await expect(staff.changes(SHOP)).toHaveText([/\$25\.00.*Loaves/, /\$25\.00.*Buns/]);
  await staff.tap("Try all again");
  await expect(staff.changes(SHOP)).toHaveCount(2);
  await staff.tap("Discard all");
  await staff.page.getByRole("dialog").getByRole("button", { name: "Discard all" }).click();
  await expect(staff.text("No refused changes")).toBeVisible();
});

import { example } from "@daybook/core/testing";
import { PASSWORD, startStandIn } from "@daybook/server/testing";
import { listMembers, retryNotSaved } from "@daybook/store/sync";
import { afterAll, describe, expect, test } from "vitest";
import { testShop } from "../../packages/store/src/testing";
import { device, hire } from "./testing/device";

const server = await startStandIn();
afterAll(server.close);

async function ownerAndStaff(perms) {
  const [owner, staff] = [await device(server), await device(server)];
  const shop = await testShop({}, owner.store);
  const member = await hire(owner, staff, shop.book, perms);
  const sell = (amountMinor, more = {}) =>
    staff.write((w) =>
      w.save("transaction", example("transaction", { bookId: shop.book.id, amountMinor, ...more })),
    );
  return { owner, staff, shop, book: shop.book, member, sell };
}

describe("staff", () => {
  test("with only addTx they add and cannot edit, and Activity names them", async () => {
    const { owner, staff, shop, book, sell } = await ownerAndStaff({ addTx: true });
    const owners = await shop.record("sale", 999);
    const sale = await sell(10);
    await expect(staff.edit("transaction", sale, { amountMinor: 1 })).rejects.toMatchObject({
      code: "notAllowed",
    });
    for (const phone of [owner, staff, owner]) await phone.sync();
    expect(await staff.find(owners)).toBeUndefined();
    expect(await owner.activity(book)).toContainEqual(
      expect.objectContaining({ entityId: sale.id, action: "create", userId: staff.user.id }),
    );
    expect((await staff.activity(book)).map(({ entityId }) => entityId)).toEqual([sale.id]);
    const members = await owner.store.read((db) => listMembers(db, book.id));
    expect(members.map(({ email }) => email)).toEqual([owner.email, staff.email]);
  });

  test("a refused edit is reverted and kept in Not saved, blocks nothing, and can be tried again", async () => {
    const { owner, staff, shop, member, sell } = await ownerAndStaff({ addTx: true, editTx: true });
    const sale = await shop.record("sale", 10);
    for (const phone of [owner, staff]) await phone.sync();
    await owner.api.setRights(member, { addTx: true, viewReports: true });
    await staff.edit("transaction", sale, { amountMinor: 99 });
    const behind = await sell(5);
    expect(await staff.sync()).toMatchObject({ state: "synced", notSaved: 1 });
    expect((await staff.find(sale)).amountMinor).toBe(10);
    const [item] = await staff.notSaved();
    expect(item).toMatchObject({
      reason: "notAllowed",
      bookName: "Corner Bakery",
      record: { amountMinor: 99 },
    });

    await owner.edit("transaction", sale, { note: "meanwhile" });
    await owner.api.setRights(member, { editTx: true });
    for (const phone of [owner, staff]) await phone.sync();
    await staff.write((w) => retryNotSaved(w, item.id));
    for (const phone of [staff, owner]) expect(await phone.sync()).toMatchObject({ notSaved: 0 });
    expect(await owner.find(sale)).toMatchObject({ amountMinor: 99, note: "meanwhile" });
    expect(await owner.find(behind)).toBeDefined();
  });

  test("a change of rights fetches what they allow, and purges what they no longer do", async () => {
    const { owner, staff, shop, member } = await ownerAndStaff({ addTx: true });
    const party = await shop.party("Amina", { contact: "555 0100", note: "slow payer" });
    const entry = await shop.entry(party, "gave", 70);
    await owner.sync();
    for (const ledger of [false, true, false]) {
      await owner.api.setRights(member, { addTx: true, ledger });
      await staff.sync();
      expect(await staff.find(party)).toMatchObject({ name: "Amina", note: ledger ? "slow payer" : "" });
      expect(Boolean(await staff.find(entry))).toBe(ledger);
    }
  });

  test("a sale that loses its party leaves the phone of a member who only keeps the ledger", async () => {
    const { owner, staff, shop } = await ownerAndStaff({ ledger: true });
    const sale = await shop.record("sale", 10, { partyId: (await shop.party("Amina")).id });
    for (const phone of [owner, staff]) await phone.sync();
    expect(await staff.find(sale)).toBeDefined();
    await owner.edit("transaction", sale, { partyId: null });
    for (const phone of [owner, staff]) await phone.sync();
    expect(await staff.find(sale)).toBeUndefined();
  });

  test("removal takes the book off their phone, and keeps what they had not sent", async () => {
    const { owner, staff, book, member, sell } = await ownerAndStaff({ addTx: true, viewReports: true });
    await sell(10);
    await staff.sync();
    await owner.api.removeMember(member);
    await sell(20);
    await staff.sync();
    expect([await staff.records(), await staff.activity(book)]).toEqual([[], []]);
    expect(await staff.notSaved()).toMatchObject([{ currency: "USD", record: { amountMinor: 20 } }]);
  });

  test("a lapse of Premium makes them read-only until it is renewed", async () => {
    const { owner, staff, book, sell } = await ownerAndStaff({ addTx: true });
    await owner.api.setPremium(false);
    await sell(10);
    expect(await staff.sync()).toMatchObject({ notSaved: 1 });
    await expect(sell(20)).rejects.toMatchObject({ code: "notAllowed" });
    expect(await staff.find(book)).toBeDefined();
    await owner.api.setPremium(true);
    await staff.sync();
    await sell(30);
    expect(await staff.sync()).toMatchObject({ state: "synced", notSaved: 1 });
  });

  test("the owner's deleted account takes the book away, and is not mistaken for lost data", async () => {
    const { owner, staff, sell } = await ownerAndStaff({ addTx: true });
    await sell(10);
    await staff.sync();
    await owner.api.deleteAccount(PASSWORD);
    expect(await staff.sync()).toMatchObject({ state: "synced", notSaved: 0 });
    expect(await staff.records()).toEqual([]);
  });
});

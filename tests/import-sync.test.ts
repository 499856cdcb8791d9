import { presetCategoryId } from "@daybook/core";
import { openFile, readImport } from "@daybook/documents/import";
import { startStandIn } from "@daybook/server/testing";
import { updateBook } from "@daybook/store";
import { makeBackup, restoreBackup } from "@daybook/store/backup";
import { saveImport, undoImport } from "@daybook/store/import";
import { testShop, TODAY } from "@daybook/store/testing";
import { afterAll, expect, it } from "vitest";
import { fullBook } from "../packages/store/src/backup/testing";
import { device } from "./sync/testing/device";

const server = await startStandIn();
afterAll(server.close);

const backupOf = (store) => store.read((db) => makeBackup(db, store.userId));

/** Syncs, and gives what a second phone of the account then receives. */
async function onSecondPhone(phone) {
  expect(await phone.sync()).toMatchObject({ state: "synced" });
  expect(await phone.notSaved()).toEqual([]);
  const second = await device(server, { email: phone.email });
  await second.sync();
  const live = async (of) => (await of.records()).filter(({ deletedAt }) => !deletedAt);
  expect(await live(second)).toEqual(await live(phone));
  return live(second);
}

const countOf = (records, wanted) => records.filter(({ entity }) => entity === wanted).length;

it("an import and its undo both reach the server", async () => {
  const phone = await device(server);
  const { book } = await testShop({}, phone.store);
  const file = await openFile(
    new TextEncoder().encode("Date,Party,Category,Amount\n2026-03-14,Amina,Cakes,-5"),
  );
  const { rows } = readImport(file, { currency: "USD", today: TODAY });
  const { changes } = await phone.write((w) => saveImport(w, book, rows));
  expect(countOf(await onSecondPhone(phone), "transaction")).toBe(1);
  await phone.write((w) => undoImport(w, changes));
  expect(countOf(await onSecondPhone(phone), "party")).toBe(0);
});

it("a backup of a closed book with deleted records restores into another account, and both keep theirs", async () => {
  const [first, second] = [await device(server), await device(server)];
  const shop = await testShop({ name: "Stall" }, first.store);
  const [gone, party] = [await shop.party("Gone"), await shop.party("Amina")];
  const entry = await shop.entry(gone, "gave", 100);
  await shop.entry(party, "gave", 200);
  await fullBook(first.store);
  await first.write(async (w) => {
    await w.remove("ledgerEntry", shop.book.id, [entry.id]);
    await w.remove("party", shop.book.id, [gone.id]);
    await w.remove("category", shop.book.id, [presetCategoryId(shop.book.id, "rent")]);
    await updateBook(w, shop.book.id, { closedThrough: TODAY });
  });
  const theirs = await onSecondPhone(first);

  const bytes = await backupOf(first.store);
  await second.write((w) => restoreBackup(w, bytes));
  const ours = await onSecondPhone(second);
  expect(ours.map(({ entity }) => entity)).toEqual(theirs.map(({ entity }) => entity));
  expect(ours.find(({ name }) => name === "Stall").closedThrough).toBe(TODAY);
  expect(await onSecondPhone(first)).toEqual(theirs);
});

it("an old backup restored before the first sync does not overwrite what the server holds", async () => {
  const phone = await device(server);
  const shop = await testShop({}, phone.store);
  phone.clock.aheadMs = -60_000;
  const sale = await shop.record("sale", 100);
  const bytes = await backupOf(phone.store);
  phone.clock.aheadMs = 0;
  await phone.edit("transaction", sale, { amountMinor: 250 });
  await phone.write((w) => updateBook(w, shop.book.id, { name: "Renamed", closedThrough: "2026-01-31" }));
  await phone.sync();

  const fresh = await device(server, { email: phone.email });
  await fresh.write((w) => restoreBackup(w, bytes));
  const records = await onSecondPhone(fresh);
  expect(records.find(({ id }) => id === sale.id).amountMinor).toBe(250);
  expect(records.find(({ id }) => id === shop.book.id)).toMatchObject({
    name: "Renamed",
    closedThrough: "2026-01-31",
  });
});

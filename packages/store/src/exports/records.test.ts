import { example } from "@daybook/core/testing";
import { expect, test } from "vitest";
import { lastStatement, noteNotices, recordsToExport } from "..";
import { testShop, TODAY } from "../testing";

test("an export holds one book's records in the range, oldest first, with the lines that they settle", async () => {
  const shop = await testShop();
  const other = await testShop({ name: "Other" }, shop.store);
  await other.record("sale", 1);
  const ana = await shop.party("Ana");
  const old = await shop.record("sale", 900, { date: "2026-01-05", partyId: ana.id, paidMinor: 0 });
  await shop.record("sale", 300);
  await shop.record("sale", 200, { date: "2026-06-01" });
  await shop.entry(ana, "got", 500, { settlesId: old.id });
  const records = await shop.store.read((db) => recordsToExport(db, shop.book, { from: "2026-06-01" }, true));
  expect(records.transactions.map((sale) => sale.amountMinor)).toEqual([200, 300]);
  expect(records.entries).toHaveLength(1);
  expect(records.settled.map(({ id }) => id)).toEqual([old.id]);
});

test("an export of several pages holds each record once", async () => {
  const { store, book } = await testShop();
  const sales = Array.from({ length: 20_001 }, () => example("transaction", { bookId: book.id }));
  await store.write((w) => w.saveAll("transaction", sales));
  const { transactions } = await store.read((db) => recordsToExport(db, book, {}, false));
  expect(transactions.map(({ id }) => id)).toEqual(sales.map(({ id }) => id));
});

test("the last statement's figure changes with a line up to its day, and not with a later one", async () => {
  const shop = await testShop();
  const ana = await shop.party("Ana");
  const last = () => shop.store.read((db) => lastStatement(db, shop.book.id, ana.id));
  expect(await last()).toBeNull();
  await shop.entry(ana, "gave", 250);
  await shop.store.write((w) =>
    noteNotices(w, shop.book.id, "statement", [{ partyId: ana.id, date: TODAY, balance: 250n }]),
  );
  await shop.entry(ana, "got", 50, { date: "2026-06-16" });
  expect(await last()).toMatchObject({ closing: 250n, closingNow: 250n });
  await shop.entry(ana, "got", 30, { date: "2026-06-01" });
  expect(await last()).toMatchObject({ closing: 250n, closingNow: 220n });
});

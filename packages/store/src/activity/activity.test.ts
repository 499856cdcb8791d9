import { newId } from "@daybook/core";
import { expect, test } from "vitest";
import { listNamedActivity } from ".";
import { testShop } from "../testing";

test("a line still names a party that has since been deleted", async () => {
  const shop = await testShop();
  const [party, { id: bookId }] = [await shop.party("Amina"), shop.book];
  const entry = await shop.entry(party, "gave", 100);
  await shop.store.write(async (writer) => {
    await writer.remove("ledgerEntry", bookId, [entry.id]);
    await writer.remove("party", bookId, [party.id]);
  });
  const lines = await shop.store.read((db) => listNamedActivity(db, bookId));
  expect(lines.find(({ entityId }) => entityId === entry.id).names[party.id]).toBe("Amina");
});

test("a page that is read again runs through its last line, however many have come before it", async () => {
  const { store, book } = await testShop();
  const read = (page) => store.read((db) => listNamedActivity(db, book.id, page));
  const first = await read({});
  const parties = Array.from({ length: 120 }, (_, i) => ({
    id: newId(),
    bookId: book.id,
    name: `P${i}`,
    role: "both",
  }));
  await store.write((writer) => writer.saveAll("party", parties));

  const again = await read({ through: first[2] });
  expect(new Set(again.map(({ id }) => id)).size).toBe(123);
  expect(again.at(-1).id).toBe(first[2].id);
  expect((await read({ after: first[2] })).map(({ id }) => id)).toEqual(first.slice(3).map(({ id }) => id));
});

test("an amount from before the book's currency changed keeps its own currency", async () => {
  const shop = await testShop();
  const { id: bookId } = shop.book;
  const inDollars = await shop.record("sale", 1250);
  await shop.store.write(async (writer) => {
    await writer.remove("transaction", bookId, [inDollars.id]);
    await writer.update("book", bookId, bookId, { currency: "JPY" });
  });
  await shop.record("sale", 500);
  const lines = await shop.store.read((db) => listNamedActivity(db, bookId));
  const sales = lines.filter(({ entity }) => entity === "transaction");
  expect(sales.map(({ formerCurrency }) => formerCurrency)).toEqual([undefined, "USD", "USD"]);
});

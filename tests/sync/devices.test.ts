import { newId, personalBookId } from "@daybook/core";
import { example } from "@daybook/core/testing";
import { startStandIn } from "@daybook/server/testing";
import {
  createBook,
  findBill,
  payBill,
  findParty,
  findTransaction,
  saveEntry,
  updateBook,
} from "@daybook/store";
import { copyBooks } from "@daybook/store/backup";
import { retryNotSaved, startSync } from "@daybook/store/sync";
import { afterAll, afterEach, describe, expect, test } from "vitest";
import { testShop, testStore, TODAY } from "../../packages/store/src/testing";
import { device } from "./testing/device";

const server = await startStandIn();
afterAll(server.close);
afterEach(server.mend);

const YEAR_MS = 366 * 86_400_000;

async function twoPhones() {
  const a = await device(server);
  const b = await device(server, { email: a.email });
  const shop = await testShop({}, a.store);
  const meet = async () => {
    for (const phone of [a, b, a]) expect(await phone.sync()).toMatchObject({ state: "synced" });
  };
  return { a, b, shop, book: shop.book, meet };
}

const idsOf = (records, entity) => records.filter((record) => record.entity === entity).map(({ id }) => id);

describe("two phones of one account", () => {
  test("three offline entries go from Pending 3 to Synced, and reach the second phone", async () => {
    const { a, b, shop, meet } = await twoPhones();
    await meet();
    server.fail("offline");
    expect(await a.sync()).toMatchObject({ state: "offline" });
    for (const amount of [100, 200, 300]) await shop.record("expense", amount);
    expect(await a.sync()).toMatchObject({ state: "pending", pending: 3, failure: "offline" });
    server.mend();
    await meet();
    expect(idsOf(await b.records(), "transaction")).toHaveLength(3);
    expect(await b.records()).toEqual(await a.records());
    expect(await b.activity(shop.book)).toEqual(await a.activity(shop.book));
  });

  test("a sync with nothing new is one request, and wakes no screen", async () => {
    const { a, meet } = await twoPhones();
    await meet();
    let writes = 0;
    a.store.subscribe(() => writes++);
    server.requests.length = 0;
    await a.sync();
    expect([server.requests, writes]).toEqual([["/sync/pull"], 0]);
  });

  test("a phone a year fast syncs 10; another pulls, then sets 12: both show 12", async () => {
    const { a, b, shop, meet } = await twoPhones();
    a.clock.aheadMs = YEAR_MS;
    const sale = await shop.record("sale", 10);
    await meet();
    await b.edit("transaction", sale, { amountMinor: 12 });
    await meet();
    expect([(await a.find(sale)).amountMinor, (await b.find(sale)).amountMinor]).toEqual([12, 12]);
    expect((await a.activity(shop.book)).filter(({ details }) => details.loser)).toEqual([]);
  });

  test("a push whose reply is lost makes one sale, one activity line and no conflict", async () => {
    const { a, b, shop, meet } = await twoPhones();
    await meet();
    const sale = await shop.record("sale", 10);
    server.fail("lostReply", { times: 1 });
    expect(await a.sync()).toMatchObject({ pending: 1 });
    await meet();
    for (const phone of [a, b]) {
      expect(idsOf(await phone.records(), "transaction")).toEqual([sale.id]);
      const lines = (await phone.activity(shop.book)).filter(({ entityId }) => entityId === sale.id);
      expect(lines.map(({ action, details }) => [action, details.loser])).toEqual([["create", undefined]]);
    }
  });

  test("two offline phones each take 30 on a sale of 100: 40 is due on both", async () => {
    const { a, b, shop, book, meet } = await twoPhones();
    const party = await shop.party("Amina");
    const sale = await shop.record("sale", 100, { paidMinor: 0, partyId: party.id });
    await meet();
    const payment = { bookId: book.id, partyId: party.id, direction: "got", amountMinor: 30, date: TODAY };
    for (const phone of [a, b]) await phone.write((w) => saveEntry(w, { id: newId(), ...payment }));
    await meet();
    for (const { store } of [a, b]) {
      expect((await store.read((db) => findParty(db, book.id, party.id))).balance).toBe(40n);
      expect((await store.read((db) => findTransaction(db, book.id, sale.id))).open).toBe(40);
    }
  });

  test("a bill marked paid on two offline phones has one payment, one expense and one step forward", async () => {
    const { a, b, book, meet } = await twoPhones();
    const bill = await a.write((w) =>
      w.save("bill", example("bill", { bookId: book.id, dueDate: "2026-03-10" })),
    );
    await meet();
    const payment = {
      bookId: book.id,
      billId: bill.id,
      amountMinor: 50,
      paidOn: TODAY,
      forDueDate: bill.dueDate,
    };
    for (const phone of [a, b]) await phone.write((w) => payBill(w, payment, true));
    await meet();
    const records = await b.records();
    expect(records).toEqual(await a.records());
    expect([idsOf(records, "billPayment").length, idsOf(records, "transaction").length]).toEqual([1, 1]);
    expect((await b.store.read((db) => findBill(db, book.id, bill.id))).nextDue).toBe("2026-04-10");
    expect((await b.activity(book)).filter(({ details }) => details.loser)).toEqual([]);
  });

  test("two guests' uploads merge into one personal book, and a closed business arrives whole", async () => {
    const { a, b, meet } = await twoPhones();
    const personal = { kind: "personal", name: "Personal", currency: "USD" };
    await a.write((w) => createBook(w, { ...personal, id: personalBookId(a.user.id) }));
    for (const [i, phone] of [a, b].entries()) {
      await meet();
      const guest = await testStore();
      await (await testShop(personal, guest)).record("expense", 10 + i);
      const stall = await testShop({ name: `Stall ${i}` }, guest);
      await stall.entry(await stall.party("Amina"), "gave", 70);
      await guest.write((w) => updateBook(w, stall.book.id, { closedThrough: TODAY }));
      await guest.read((db) => phone.write((w) => copyBooks(db, w)));
    }
    await meet();
    const records = await a.records();
    expect([await b.records(), await a.notSaved(), await b.notSaved()]).toEqual([records, [], []]);
    expect(records.filter(({ kind }) => kind === "personal")).toHaveLength(1);
    for (const book of records.filter(({ entity }) => entity === "book")) {
      const history = await a.activity(book);
      expect(history).toEqual(await b.activity(book));
      expect(history.map(({ entityId }) => entityId)).toEqual(
        expect.arrayContaining((await a.records(book.id)).map(({ id }) => id)),
      );
    }
    expect(idsOf(await a.records(personalBookId(a.user.id)), "transaction")).toHaveLength(2);
    expect([idsOf(records, "ledgerEntry").length, records.filter((r) => r.closedThrough).length]).toEqual([
      2, 2,
    ]);
  });

  test.each(["earlier", "later"])(
    "the later edit wins when the %s arrives first, and Activity keeps the other whole",
    async (first) => {
      const { a, b, shop, book, meet } = await twoPhones();
      const sale = await shop.record("sale", 10);
      await meet();
      a.clock.aheadMs = -60_000;
      await a.edit("transaction", sale, { amountMinor: 11, note: "earlier" });
      await b.edit("transaction", sale, { amountMinor: 12 });
      await (first === "earlier" ? a : b).sync();
      await meet();
      for (const phone of [a, b]) {
        expect(await phone.find(sale)).toMatchObject({ amountMinor: 12, note: "" });
        const losers = (await phone.activity(book)).flatMap(({ details }) => details.loser ?? []);
        expect(losers).toMatchObject([{ id: sale.id, amountMinor: 11, note: "earlier", date: TODAY }]);
      }
    },
  );

  test("a phone whose clock runs backwards never conflicts with itself", async () => {
    const { a, b, shop, book, meet } = await twoPhones();
    const sale = await shop.record("sale", 10);
    for (const amountMinor of [11, 12, 13]) {
      a.clock.aheadMs -= 60_000;
      await a.edit("transaction", sale, { amountMinor });
      server.fail("lostReply", { times: 1 });
      await a.sync();
    }
    await meet();
    expect((await b.find(sale)).amountMinor).toBe(13);
    expect((await b.activity(book)).filter(({ details }) => details.loser)).toEqual([]);
  });

  test.each(["delete", "child"])(
    "a deleted party comes back for a new entry when the %s arrives first",
    async (first) => {
      const { a, b, shop, book, meet } = await twoPhones();
      const party = await shop.party("Amina");
      await meet();
      await b.write((w) => w.remove("party", book.id, [party.id]));
      await shop.entry(party, "gave", 70);
      await (first === "delete" ? b : a).sync();
      await meet();
      expect(await b.records()).toEqual(await a.records());
      expect((await b.store.read((db) => findParty(db, book.id, party.id))).balance).toBe(70n);
    },
  );

  test("an amount entered in a currency that the book has since left is not saved as the new one", async () => {
    const { a, b, shop, book, meet } = await twoPhones();
    await meet();
    await b.write((w) => updateBook(w, book.id, { currency: "JPY" }));
    await b.sync();
    await shop.record("sale", 1250);
    await meet();
    expect(idsOf(await b.records(), "transaction")).toEqual([]);
    const [item] = await a.notSaved();
    expect(item).toMatchObject({ reason: "currencyChanged", currency: "USD", record: { amountMinor: 1250 } });
    await expect(a.write((w) => retryNotSaved(w, item.id))).rejects.toMatchObject({
      code: "currencyChanged",
    });
  });

  test("a book that was filled and closed offline arrives whole, and a sample book never does", async () => {
    const { a, b, shop, book, meet } = await twoPhones();
    await shop.record("sale", 10);
    await a.write((w) => updateBook(w, book.id, { closedThrough: TODAY }));
    await (await testShop({ sample: true }, a.store)).record("sale", 20);
    await meet();
    expect(await b.records()).toEqual(await a.records(book.id));
    expect(a.status().notSaved).toBe(0);
  });

  test("a large book moves in pages with progress, and is not shown until it is whole", async () => {
    const { a, b, book } = await twoPhones();
    const sales = Array.from({ length: 2_500 }, () => example("transaction", { bookId: book.id }));
    await a.write((w) => w.saveAll("transaction", sales));
    const seen = [];
    for (const phone of [a, b]) phone.engine.status.subscribe(() => seen.push(phone.status().progress ?? []));
    await a.sync();
    server.fail("offline", { after: 1 });
    await b.sync();
    expect(idsOf(await b.records(), "transaction").length).toBeGreaterThan(0);
    expect(await b.find(book)).toBeUndefined();
    server.mend();
    await b.sync();
    expect(await b.records()).toEqual(await a.records());
    expect(seen.flat()).toContainEqual({ direction: "up", done: 1_000, total: 2_514 });
    expect(seen.flat()).toContainEqual({ direction: "down", done: 1_000, total: 2_514 });
  });

  test("a queue of many batches survives a lost reply, and its ledgers are right on the other phone", async () => {
    const { a, b, shop, book, meet } = await twoPhones();
    const amina = await shop.party("Amina");
    const sales = [];
    for (let i = 0; i < 9; i++)
      sales.push(await shop.record("sale", 100, { partyId: amina.id, paidMinor: 0 }));
    await a.edit("transaction", sales[8], { amountMinor: 150 });
    await shop.entry(amina, "got", 420);
    await a.slots.retry.write(JSON.stringify({ batchSize: 3 }));
    await a.engine.stop();
    a.engine = await startSync({ store: a.store, api: a.api, retry: a.slots.retry, automatic: false });

    server.fail("lostReply", { after: 2, times: 1 });
    expect(await a.sync()).toMatchObject({ state: "pending", failure: "offline" });
    await meet();
    expect(await b.records()).toEqual(await a.records());
    expect((await b.activity(book)).filter(({ details }) => details.loser)).toEqual([]);
    expect(await b.store.read((db) => findParty(db, book.id, amina.id))).toMatchObject({ balance: 530n });
    expect(await b.store.read((db) => findTransaction(db, book.id, sales[4].id))).toMatchObject({ open: 80 });
  });
});

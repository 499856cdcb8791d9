import { MAX_AMOUNT_MINOR, paymentStatus } from "@daybook/core";
import { example } from "@daybook/core/testing";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import {
  findOpening,
  findParty,
  forgiveDebt,
  likelyDuplicates,
  lineDetail,
  listLedger,
  listParties,
  listTransactions,
  mergeParties,
  owedNow,
  profitFor,
  saveParty,
  undo,
} from "..";
import { testShop, TODAY } from "../testing";

let shop, store, book, amina;
beforeEach(async () => {
  shop = await testShop();
  ({ store, book } = shop);
  amina = await shop.party("Amina Yusuf", { contact: "+254 712 345 678" });
});

const onCredit = (amount, more = {}) =>
  shop.record("sale", amount, { partyId: amina.id, paidMinor: 0, ...more });
const pay = (amount, more = {}) => shop.entry(amina, "got", amount, { kind: "payment", ...more });
const profit = () => store.read((db) => profitFor(db, book, { from: "2026-01-01", to: "2026-12-31" }));
const standing = async (sale) => {
  const { amountMinor, open } = await shop.row(sale);
  const status = paymentStatus(amountMinor, open);
  const filtered = await store.read((db) => listTransactions(db, book, { status }));
  expect(filtered.map(({ id }) => id)).toContain(sale.id);
  return [status, open];
};
const names = async (filter) =>
  (await store.read((db) => listParties(db, book.id, filter, TODAY))).map(({ name }) => name);

test("lines of one day keep their order of entry, also after an edit", async () => {
  const first = await shop.entry(amina, "gave", 50, { date: "2026-06-01" });
  await shop.entry(amina, "got", 20, { date: "2026-06-01" });
  await shop.entry(amina, "gave", 5, { date: "2026-06-01" });
  await shop.entry(amina, "gave", 10, { date: "2026-06-02" });
  await store.write((w) => w.update("ledgerEntry", book.id, first.id, { note: "edited" }));
  const page = await store.read((db) => listLedger(db, book, amina.id, {}, { limit: 3 }));
  const rest = await store.read((db) => listLedger(db, book, amina.id, {}, { after: page.at(-1) }));
  expect([...page, ...rest].map(({ balance }) => balance).reverse()).toEqual([50n, 30n, 35n, 45n]);
});

test("a later payment makes a sale partial", async () => {
  const sale = await onCredit(90);
  expect(await standing(sale)).toEqual(["unpaid", 90]);
  await pay(35);
  expect(await standing(sale)).toEqual(["partial", 55]);
});

test("a sale edited down and then paid is paid", async () => {
  const sale = await onCredit(300);
  await store.write((w) => w.update("transaction", book.id, sale.id, { amountMinor: 60 }));
  await pay(60);
  expect([await standing(sale), await shop.balance(amina)]).toEqual([["paid", 0], 0n]);
});

test("an excess is an advance, which later sales use up", async () => {
  await onCredit(100);
  await pay(60);
  await pay(55);
  expect([await shop.balance(amina), await names({ state: "advance" })]).toEqual([-15n, ["Amina Yusuf"]]);
  expect([await standing(await onCredit(10)), await shop.balance(amina)]).toEqual([["paid", 0], -5n]);
});

test("a payment settles the sale that it names first, until it is deleted", async () => {
  const [a, b] = [await onCredit(100, { date: "2026-01-01" }), await onCredit(50, { date: "2026-02-01" })];
  const payment = await pay(60, { settlesId: b.id });
  expect([await standing(a), await standing(b)]).toEqual([
    ["partial", 90],
    ["paid", 0],
  ]);
  const { counterparts } = await store.read((db) => lineDetail(db, book.id, payment.id));
  expect(counterparts.map(({ line, amount }) => [line.id, amount])).toEqual([
    [b.id, 50],
    [a.id, 10],
  ]);

  await store.write((w) => w.remove("ledgerEntry", book.id, [payment.id]));
  expect([await standing(a), await standing(b)]).toEqual([
    ["unpaid", 100],
    ["unpaid", 50],
  ]);
});

test("one who both buys and sells has one net balance", async () => {
  await onCredit(200);
  await shop.record("costOfSales", 150, { partyId: amina.id, paidMinor: 0 });
  expect(await shop.balance(amina)).toBe(50n);
  expect(await profit()).toMatchObject({ revenue: 200n, costOfSales: 150n });
});

test("a return lowers revenue, and a write-off lowers profit", async () => {
  await onCredit(100);
  await onCredit(30, { flag: "return" });
  await store.write((w) =>
    forgiveDebt(w, "writeOff", { bookId: book.id, partyId: amina.id, amountMinor: 70, date: TODAY }),
  );
  expect(await shop.balance(amina)).toBe(0n);
  expect(await profit()).toMatchObject({ revenue: 70n, netProfit: 0n });
});

test("payments and other entries never move profit", async () => {
  await onCredit(500);
  const before = await profit();
  const anyEntry = fc.record({
    direction: fc.constantFrom("gave", "got"),
    amountMinor: fc.integer({ min: 1, max: 900 }),
    kind: fc.constantFrom("payment", "plain", "opening", "refund"),
  });
  await fc.assert(
    fc.asyncProperty(anyEntry, async ({ direction, amountMinor, kind }) => {
      await shop.entry(amina, direction, amountMinor, { kind });
      expect(await profit()).toEqual(before);
    }),
  );
});

test("an archived party still counts, and one in use cannot be deleted", async () => {
  await shop.record("expense", 45, { partyId: amina.id, paidMinor: 0 });
  await store.write((w) => w.update("party", book.id, amina.id, { archived: true }));
  expect([(await profit()).expenses, await names({}), await names({ side: "toPay" })]).toEqual([
    45n,
    [],
    ["Amina Yusuf"],
  ]);
  await expect(store.write((w) => w.remove("party", book.id, [amina.id]))).rejects.toThrow("inUse");
});

test("totals are exact past 2^53", async () => {
  const sales = Array.from({ length: 10_000 }, () =>
    example("transaction", {
      bookId: book.id,
      partyId: amina.id,
      amountMinor: MAX_AMOUNT_MINOR - 1,
      paidMinor: 0,
    }),
  );
  await store.write((w) => w.saveAll("transaction", sales));
  await onCredit(1);
  const owed = await store.read((db) => owedNow(db, book.id, TODAY));
  expect([(await profit()).revenue, await shop.balance(amina), owed.toCollect.total]).toEqual(
    Array(3).fill(9_999_999_999_990_001n),
  );
});

test("an unpaid sale with no party counts, and its first payment says whose it was", async () => {
  const sale = await shop.record("sale", 80, { paidMinor: 0 });
  const unnamed = async () => (await store.read((db) => owedNow(db, book.id, TODAY, null))).toCollect.total;
  expect(await unnamed()).toBe(80n);
  await pay(30, { settlesId: sale.id });
  expect([await unnamed(), await shop.balance(amina), await standing(sale)]).toEqual([
    0n,
    50n,
    ["partial", 50],
  ]);
});

describe("parties", () => {
  test("are found by name or phone, and filtered and sorted by their standing", async () => {
    const [bela, chen] = [
      await shop.party("Béla Kovács"),
      await shop.party("Chen Mills", { role: "supplier" }),
    ];
    await onCredit(10, { date: "2026-04-01" });
    await shop.entry(bela, "gave", 90, { dueDate: "2026-07-01" });
    await shop.entry(chen, "got", 40, { date: "2026-06-10" });
    expect([await names({ search: "kovacs" }), await names({ search: "712-345" })]).toEqual([
      ["Béla Kovács"],
      ["Amina Yusuf"],
    ]);
    expect(await names({ state: "overdue", sort: "oldestDue" })).toEqual(["Amina Yusuf", "Chen Mills"]);
    expect(await names({ sort: "amount" })).toEqual(["Béla Kovács", "Chen Mills", "Amina Yusuf"]);
    expect([await names({ bucket: "days61to90" }), await names({ role: "supplier" })]).toEqual([
      ["Amina Yusuf"],
      ["Chen Mills"],
    ]);
  });

  test.each([
    ["yusuf  AMINA", null, 1],
    ["Someone", "0712345678", 1],
    ["Amina", "0712", 0],
  ])("%s with phone %s has %i likely duplicates", async (name, contact, count) => {
    expect(await store.read((db) => likelyDuplicates(db, book.id, { id: "", name, contact }))).toHaveLength(
      count,
    );
  });

  test("have one opening balance, which can be changed and removed", async () => {
    for (const amountMinor of [70, 20])
      await store.write((w) => saveParty(w, amina, { direction: "got", amountMinor, date: "2026-01-01" }));
    expect(await shop.balance(amina)).toBe(-20n);
    await store.write((w) => saveParty(w, amina, null));
    expect([await shop.balance(amina), await store.read((db) => findOpening(db, book.id, amina.id))]).toEqual(
      [0n, null],
    );
  });

  test("merge into one ledger, and come apart again on undo", async () => {
    const twin = await shop.party("Amina Y.", { email: "amina@example.org", role: "supplier" });
    const sale = await onCredit(100);
    await shop.entry(twin, "got", 40);
    const changes = await store.write(
      async (w) => (await mergeParties(w, book.id, amina.id, twin.id), w.changes),
    );
    expect(await store.read((db) => findParty(db, book.id, amina.id))).toMatchObject({
      balance: 60n,
      email: "amina@example.org",
      role: "both",
    });
    expect([await names({}), await standing(sale)]).toEqual([["Amina Yusuf"], ["partial", 60]]);

    await store.write((w) => undo(w, changes));
    expect([await shop.balance(amina), await shop.balance(twin), await standing(sale)]).toEqual([
      100n,
      -40n,
      ["unpaid", 100],
    ]);
  });
});

import { flowsOf, monthOf } from "@daybook/core";
import { beforeEach, describe, expect, test } from "vitest";
import {
  createBook,
  listBooks,
  listCategories,
  listSubtotals,
  listTransactions,
  moveTransaction,
  overview,
  profitFor,
  saveCategory,
  topCustomers,
  updateBook,
} from "..";
import { addSamples, removeSamples } from "../samples";
import { testShop, TODAY } from "../testing";

let shop, store, book;
beforeEach(async () => {
  shop = await testShop();
  ({ store, book } = shop);
});

const change = (fields) => store.write((w) => updateBook(w, book.id, fields));
const categories = (id = book.id) => store.read((db) => listCategories(db, id));
const groups = (period = monthOf(TODAY)) =>
  store.read(async (db) => overview(db, await listBooks(db), period, TODAY));

test("a name is needed, and is not repeated", async () => {
  await expect(testShop({ name: " " }, store)).rejects.toMatchObject({ code: "nameRequired", field: "name" });
  await expect(testShop({ name: "corner  BAKERY" }, store)).rejects.toMatchObject({
    code: "nameTaken",
    field: "name",
  });
  await expect(
    store.write((w) => saveCategory(w, book.id, { name: "RENT", kind: "expense" })),
  ).rejects.toThrow("nameTaken");
});

test("the currency locks once the book holds an amount", async () => {
  await change({ currency: "EUR" });
  await shop.record("expense", 5);
  await expect(change({ currency: "JPY" })).rejects.toThrow("currencyLocked");
});

test("a new business can start with a copy of another's categories", async () => {
  await store.write((w) => saveCategory(w, book.id, { name: "Flour", kind: "expense" }));
  const copy = await store.write((w) =>
    createBook(w, { kind: "business", name: "Second", currency: "USD" }, book.id),
  );
  const [ours, theirs] = [await categories(), await categories(copy.id)];
  expect(theirs.map(({ name }) => name).sort()).toEqual(ours.map(({ name }) => name).sort());
  expect(new Set([...ours, ...theirs].map(({ id }) => id)).size).toBe(2 * ours.length);
});

test("a default category follows the reader's language until it is renamed", async () => {
  const rent = (await categories()).find(({ preset }) => preset === "rent");
  expect(await store.write((w) => saveCategory(w, book.id, { ...rent, color: "#112233" }))).toMatchObject({
    preset: "rent",
  });
  expect(await store.write((w) => saveCategory(w, book.id, { ...rent, name: "Lease" }))).toMatchObject({
    preset: null,
    name: "Lease",
  });
});

test("profit counts full amounts, less returns, and leaves out the owner's money", async () => {
  await shop.record("sale", 480, { paidMinor: 0 });
  await shop.record("income", 50);
  await shop.record("sale", 30, { flag: "return" });
  await shop.record("costOfSales", 200);
  await shop.record("expense", 100);
  await shop.record("expense", 999, { flag: "drawings" });
  await shop.record("income", 777, { flag: "capital" });
  expect(await store.read((db) => profitFor(db, book, monthOf(TODAY)))).toMatchObject({
    revenue: 500n,
    grossProfit: 300n,
    netProfit: 200n,
    netMargin: 0.4,
  });
});

test("a date may be at most a year ahead, but a due date further", async () => {
  await shop.record("sale", 5, { date: "2027-06-15", dueDate: "2031-01-01" });
  await expect(shop.record("sale", 5, { date: "2027-06-16" })).rejects.toMatchObject({
    code: "dateTooFar",
    field: "date",
  });
});

test("a closed period refuses every change but filling in a party, until it is reopened", async () => {
  const [sale, later, amina] = [
    await shop.record("sale", 50, { date: "2026-05-31", paidMinor: 0 }),
    await shop.record("sale", 5),
    await shop.party("Amina"),
  ];
  await change({ closedThrough: "2026-05-31" });
  const attempts = [
    () => shop.record("expense", 1, { date: "2026-05-31" }),
    () => shop.entry(amina, "got", 1, { date: "2026-05-01" }),
    () => store.write((w) => w.update("transaction", book.id, sale.id, { date: TODAY })),
    () => store.write((w) => w.update("transaction", book.id, later.id, { date: "2026-05-02" })),
    () => store.write((w) => w.remove("transaction", book.id, [sale.id])),
  ];
  for (const attempt of attempts)
    await expect(attempt()).rejects.toMatchObject({ code: "periodClosed", values: { day: "2026-05-31" } });
  await shop.entry(amina, "got", 20, { settlesId: sale.id });
  expect(await shop.balance(amina)).toBe(30n);

  await change({ closedThrough: null });
  for (const attempt of attempts) await attempt();
});

test("a transaction moves to a book of the same currency, with its category and party", async () => {
  const [stall, euros] = [
    await testShop({ name: "Stall" }, store),
    await testShop({ name: "Abroad", currency: "EUR" }, store),
  ];
  const flour = await store.write((w) => saveCategory(w, book.id, { name: "Flour", kind: "expense" }));
  const mill = await shop.party("Mill", { role: "supplier" });
  const { id } = await shop.record("expense", 70, { categoryId: flour.id, partyId: mill.id, paidMinor: 20 });
  await expect(store.write((w) => moveTransaction(w, book.id, id, euros.book.id))).rejects.toThrow(
    "currencyDiffers",
  );

  const moved = await store.write((w) => moveTransaction(w, book.id, id, stall.book.id));
  expect([await shop.row({ id }), await shop.balance(mill)]).toEqual([null, 0n]);
  expect(await stall.row(moved)).toMatchObject({ partyName: "Mill", open: -50 });
  expect((await categories(stall.book.id)).find((category) => category.id === moved.categoryId).name).toBe(
    "Flour",
  );
});

describe("a search", () => {
  test.each([
    ["CREME", 1],
    ["ψωμι", 1],
    ["jose", 1],
    ["inv-7", 1],
    ["miete", 1],
    ["12,50", 1],
    ["12", 2],
    ["1,250", 1],
    ["jose creme", 1],
    ["jose ψωμι", 0],
    ["%", 0],
    ["' or 1=1 --", 0],
  ])("for %s finds %i, and counts the same", async (search, count) => {
    const rent = (await categories()).find(({ preset }) => preset === "rent");
    await shop.record("sale", 1250, { note: "Crème brûlée", partyId: (await shop.party("José")).id });
    await shop.record("sale", 1299, { note: "Ψωμί", reference: "INV-7" });
    await shop.record("expense", 125_000, { categoryId: rent.id });
    const scope = { ...book, categories: [{ id: rent.id, name: "Miete" }] };
    const [rows, subtotals] = await store.read(async (db) => [
      await listTransactions(db, scope, { search }),
      await listSubtotals(db, scope, { search }),
    ]);
    expect(rows).toHaveLength(count);
    expect(flowsOf(subtotals)).toEqual(
      flowsOf(rows.map((row) => ({ ...row, amount: BigInt(row.amountMinor) }))),
    );
  });
});

test("top customers are ranked net of returns", async () => {
  const [a, b] = [await shop.party("A"), await shop.party("B")];
  await shop.record("sale", 100, { partyId: a.id });
  await shop.record("sale", 60, { partyId: a.id, flag: "return" });
  await shop.record("sale", 70, { partyId: b.id });
  expect(await store.read((db) => topCustomers(db, book.id, monthOf(TODAY)))).toMatchObject([
    { name: "B", amount: 70n },
    { name: "A", amount: 40n },
  ]);
});

test("the overview totals each currency, with personal money apart, as of the period's end", async () => {
  const others = [{ name: "Stall" }, { name: "Abroad", currency: "EUR" }, { name: "Mine", kind: "personal" }];
  await shop.entry(await shop.party("Amina"), "gave", 7, { date: "2026-05-05" });
  await shop.record("sale", 100, { paidMinor: 40 });
  for (const fields of others) await (await testShop(fields, store)).record("income", 11);
  expect(
    (await groups()).map(({ kind, currency, total }) => [kind, currency, total.revenue, total.toCollect]),
  ).toEqual([
    ["business", "EUR", 11n, 0n],
    ["business", "USD", 111n, 67n],
    ["personal", "USD", 11n, 0n],
  ]);
  expect((await groups(monthOf("2026-05-01")))[1].total.toCollect).toBe(7n);
});

test.each(["USD", "JPY", "KWD", "IDR"])("samples in %s stay apart, and go in one step", async (currency) => {
  const before = await groups();
  await store.write((w) => addSamples(w, currency));
  const withSamples = await groups({ from: "2025-06-01", to: TODAY });
  expect(withSamples.filter(({ sample }) => sample).map(({ total }) => total.netProfit > 0n)).toEqual([
    true,
    true,
    true,
  ]);
  await store.write(removeSamples);
  expect(await groups()).toEqual(before);
});

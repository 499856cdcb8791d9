import {
  addDays,
  balanceOf,
  balancesStatement,
  inEntryOrder,
  lineOf,
  outstandingStatement,
  LAST_DAY,
  PARTY_ROLES,
  profitAndLoss,
  TRANSACTION_TYPES,
  worthOf,
} from "@daybook/core";
import { example } from "@daybook/core/testing";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  findParty,
  listLedger,
  listOpen,
  listRecords,
  listTransactions,
  owedByBook,
  owedNow,
  profitFor,
} from "..";
import { testShop, TODAY } from "../testing";
import { dropRecords, putRecords } from "../writing/put";

const idOf = (n) => `0190b000-0000-7000-8000-${String(n).padStart(12, "0")}`;
const PARTY_IDS = [900, 901, 902].map(idOf);
const SLOTS = 90;

const slot = fc.nat(SLOTS - 1);
const day = fc.integer({ min: -130, max: 5 }).map((offset) => addDays(TODAY, offset));
const line = fc.record({
  slot,
  party: fc.constantFrom(0, 0, 0, 0, 1, 2, null),
  amountMinor: fc.integer({ min: 1, max: 60 }),
  paidShare: fc.constantFrom(0, 0, 0, 0.5, null),
  date: day,
  dueDate: fc.option(day),
  names: fc.option(slot, { freq: 2 }),
  type: fc.constantFrom("sale", "sale", ...TRANSACTION_TYPES),
  flag: fc.constantFrom(null, null, null, "return"),
  direction: fc.constantFrom("gave", "got"),
  deleted: fc.constantFrom(false, false, false, true),
});
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      put: fc.uniqueArray(line, { selector: (l) => l.slot, maxLength: 40, size: "max" }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ drop: slot }) },
  { weight: 1, arbitrary: fc.record({ party: fc.nat(2), role: fc.constantFrom(...PARTY_ROLES) }) },
);

const entityOf = (n) => (n % 3 === 0 ? "ledgerEntry" : "transaction");

function recordOf(bookId, { slot, party, paidShare, names, deleted, ...fields }) {
  return example(entityOf(slot), {
    ...fields,
    id: idOf(slot),
    bookId,
    partyId: PARTY_IDS[party ?? (entityOf(slot) === "ledgerEntry" ? 0 : -1)] ?? null,
    paidMinor: paidShare === null ? null : Math.floor(fields.amountMinor * paidShare),
    settlesId: names === null ? null : idOf(names),
    deletedAt: deleted ? "2026-06-01T00:00:00.000Z" : null,
  });
}

async function play(db, bookId, step) {
  if (step.role)
    return putRecords(db, "party", [
      example("party", { id: PARTY_IDS[step.party], bookId, role: step.role }),
    ]);
  if (!step.put) return dropRecords(db, entityOf(step.drop), [idOf(step.drop)]);
  for (const entity of ["transaction", "ledgerEntry"]) {
    await putRecords(
      db,
      entity,
      step.put.filter((l) => entityOf(l.slot) === entity).map((l) => recordOf(bookId, l)),
    );
  }
}

async function expectCachesToEqualDerivation(db, book) {
  const transactions = await listRecords(db, "transaction", book.id);
  const lines = [...transactions, ...(await listRecords(db, "ledgerEntry", book.id))].map(lineOf);
  const ledgers = (await listRecords(db, "party", book.id)).map((party) => ({
    party,
    lines: lines.filter((l) => l.partyId === party.id),
  }));
  const unnamed = lines.filter((l) => l.partyId === null);
  const open = new Map(unnamed.map((l) => [l.id, worthOf(l)]));

  for (const ledger of ledgers) {
    const { rows } = outstandingStatement(ledger, LAST_DAY, TODAY);
    for (const row of rows) open.set(row.line.id, row.open);
    expect(await listOpen(db, book.id, ledger.party.id, TODAY)).toMatchObject(rows);
    expect(await findParty(db, book.id, ledger.party.id)).toMatchObject({
      balance: balanceOf(ledger.lines),
      oldestDue: rows.flatMap((row) => row.due ?? []).sort()[0] ?? null,
    });
    for (const row of await listLedger(
      db,
      book,
      ledger.party.id,
      { openOnly: true, to: TODAY },
      { limit: 5 },
    )) {
      expect(row.balance).toBe(balanceOf(ledger.lines.filter((l) => inEntryOrder(l, row) <= 0)));
    }
  }
  for (const row of await listTransactions(db, book, {}, { limit: SLOTS }))
    expect(row.open).toBe(open.get(row.id) ?? 0);

  const now = balancesStatement(ledgers, unnamed, LAST_DAY, TODAY);
  expect(await owedNow(db, book.id, TODAY)).toMatchObject({
    toCollect: now.toCollect,
    toPay: { total: -now.toPay.total },
  });
  const earlier = balancesStatement(ledgers, unnamed, "2026-05-01", TODAY);
  expect((await owedByBook(db, [book.id], "2026-05-01")).get(book.id)).toEqual({
    toCollect: earlier.toCollect.total,
    toPay: -earlier.toPay.total,
  });

  const inMay = transactions.filter(({ date }) => date.startsWith("2026-05"));
  const derived = profitAndLoss(inMay.map((t) => ({ ...t, amount: BigInt(t.amountMinor) })));
  expect(await profitFor(db, book, { from: "2026-05-01", to: "2026-05-31" })).toEqual(derived);
}

test("every cache equals its derivation, whatever arrives in whatever order", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 8 }), async (steps) => {
      const { store, book } = await testShop();
      const partiesLast = PARTY_IDS.map((_, party) => ({ party, role: PARTY_ROLES[party] }));
      for (const step of [steps[0], ...partiesLast, ...steps.slice(1)])
        await store.write((w) => play(w.db, book.id, step));
      await store.read((db) => expectCachesToEqualDerivation(db, book));
      await store.close();
    }),
    { numRuns: 120 },
  );
});

test("the ledgers of a book whose own record comes last are derived then, whatever they held before", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(step, fc.array(step, { maxLength: 4 }), step),
      async ([first, between, last]) => {
        const { store, book } = await testShop();
        const parties = PARTY_IDS.map((_, party) => ({ party, role: PARTY_ROLES[party] }));
        await store.write(async ({ db }) => {
          const [record] = await listRecords(db, "book", book.id);
          for (const step of [parties[0], first]) await play(db, book.id, step);
          await dropRecords(db, "book", [book.id]);
          for (const step of [...between, ...parties]) await play(db, book.id, step);
          await putRecords(db, "book", [record]);
          await expectCachesToEqualDerivation(db, book);
          await play(db, book.id, last);
          await expectCachesToEqualDerivation(db, book);
        });
        await store.close();
      },
    ),
    { numRuns: 50 },
  );
});

test("a ledger too long to derive in one go is settled as one", async () => {
  const { store, book, party, entry } = await testShop();
  const amina = await party("Amina");
  await entry(amina, "got", 200_015);
  const sale = example("transaction", { bookId: book.id, partyId: amina.id, amountMinor: 10, paidMinor: 0 });
  const sales = Array.from({ length: 20_005 }, (_, i) => ({ ...sale, id: idOf(30_000 - i) }));
  const open = await store.write(async ({ db }) => {
    const [record] = await listRecords(db, "book", book.id);
    await dropRecords(db, "book", [book.id]);
    await putRecords(db, "transaction", sales);
    await putRecords(db, "book", [record]);
    return listTransactions(db, book, { status: "open" });
  });
  expect(open.map(({ id, open }) => [id, open])).toEqual([
    [idOf(30_000), 10],
    [idOf(29_999), 10],
    [idOf(29_998), 10],
    [idOf(29_997), 5],
  ]);
});

test("a ledger with hundreds of open lines is settled whole", async () => {
  const { store, book, party, entry } = await testShop();
  const amina = await party("Amina");
  const sales = Array.from({ length: 700 }, () =>
    example("transaction", { bookId: book.id, partyId: amina.id, amountMinor: 10, paidMinor: 0 }),
  );
  await store.write((w) => w.saveAll("transaction", sales));
  await entry(amina, "got", 15);
  expect(await store.read((db) => listOpen(db, book.id, amina.id, TODAY))).toHaveLength(699);
  await store.read((db) => expectCachesToEqualDerivation(db, book));
});

test("a long run of open lines stays right through payments, edits and named settlements", async () => {
  const steady = (direction) =>
    Array.from({ length: 60 }, (_, i) => ({
      slot: i,
      party: 0,
      amountMinor: 10,
      paidShare: 0,
      date: addDays(TODAY, i - 80),
      dueDate: null,
      names: null,
      flag: null,
      direction,
      type: direction === "gave" ? "sale" : "expense",
    }));
  const change = fc
    .record({ line, amountMinor: fc.constantFrom(10, 10, 20, 155, 160, 170, 430, 600, 900) })
    .map(({ line, amountMinor }) => ({ ...line, amountMinor, party: 0 }));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom("gave", "got"),
      fc.array(change, { minLength: 4, maxLength: 8 }),
      async (direction, changes) => {
        const { store, book } = await testShop();
        for (const step of [
          { party: 0, role: "customer" },
          { put: steady(direction) },
          ...changes.map((one) => ({ put: [one] })),
        ]) {
          await store.write((w) => play(w.db, book.id, step));
          await store.read((db) => expectCachesToEqualDerivation(db, book));
        }
        await store.close();
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 40) },
  );
});

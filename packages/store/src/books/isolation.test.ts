import {
  activityStatement,
  addDays,
  ENTITIES,
  monthOf,
  newId,
  OWNER_ACCESS,
  TRANSACTION_TYPES,
} from "@daybook/core";
import { example } from "@daybook/core/testing";
import fc from "fast-check";
import { expect, test } from "vitest";
import * as api from "..";
import { testShop, TODAY } from "../testing";

const JUNE = monthOf(TODAY);

/** Every query that takes a book, asked of `book` about the records in `ids`, which may be another book's. */
const QUERIES = {
  allLines: (db, book, ids) => api.allLines(db, book.id, ids.party),
  billHistory: (db, book, ids) => api.billHistory(db, book.id, ids.bill),
  bookBalances: (db, book) => api.bookBalances(db, book.id, null, TODAY),
  countLines: (db, book, ids) => api.countLines(db, book.id, ids.party),
  findBill: (db, book, ids) => api.findBill(db, book.id, ids.bill),
  findLine: (db, book, ids) => api.findLine(db, book.id, ids.entry),
  findLoan: (db, book, ids) => api.findLoan(db, book.id, ids.loan),
  findOpening: (db, book, ids) => api.findOpening(db, book.id, ids.party),
  findParty: (db, book, ids) => api.findParty(db, book.id, ids.party),
  findRecord: (db, book, ids) => api.findRecord(db, "transaction", book.id, ids.sale),
  findTransaction: (db, book, ids) => api.findTransaction(db, book.id, ids.sale),
  getRecord: (db, book, ids) => api.getRecord(db, "party", book.id, ids.party).catch(({ code }) => code),
  holdsAmounts: (db, book) => api.holdsAmounts(db, book.id),
  idsInUse: (db, book, ids) => api.idsInUse(db, "party", book.id, [ids.party]),
  lastNotice: (db, book, ids) => api.lastNotice(db, book.id, ids.party, "statement"),
  lastNotices: (db, book, ids) => api.lastNotices(db, book.id, [ids.party], "statement"),
  lastStatement: (db, book, ids) => api.lastStatement(db, book.id, ids.party),
  likelyDuplicates: (db, book) => api.likelyDuplicates(db, book.id, { id: "", name: "Amina", contact: null }),
  lineDetail: (db, book, ids) => api.lineDetail(db, book.id, ids.entry),
  listBillPayments: (db, book) => api.listBillPayments(db, book.id),
  listBills: (db, book) => api.listBills(db, book.id),
  listBudgets: (db, book) => api.listBudgets(db, book, TODAY),
  listCategories: (db, book) => api.listCategories(db, book.id),
  listGoals: (db, book) => api.listGoals(db, book),
  listLedger: (db, book, ids) => api.listLedger(db, book, ids.party, { search: "bread" }),
  listLoans: (db, book) => api.listLoans(db, book.id),
  listOpen: (db, book, ids) => api.listOpen(db, book.id, ids.party, TODAY),
  listOpenWithout: (db, book, ids) =>
    api.listOpenWithout(db, book.id, ids.party, { id: ids.sale, date: TODAY }, TODAY),
  listParties: (db, book) => api.listParties(db, book.id, { search: "amina", bucket: "days1to30" }, TODAY),
  listRecords: (db, book) => Promise.all(ENTITIES.map((entity) => api.listRecords(db, entity, book.id))),
  listSubtotals: (db, book, ids) => api.listSubtotals(db, book, { partyId: ids.party }),
  listTransactions: (db, book) => api.listTransactions(db, book, { search: "amina" }),
  monthlyTrend: (db, book) => api.monthlyTrend(db, book, TODAY),
  owedNow: (db, book) => api.owedNow(db, book.id, TODAY),
  owedByBook: (db, book) => api.owedByBook(db, [book.id], TODAY),
  partyLedgers: (db, book, ids) => api.partyLedgers(db, book.id, [ids.party]),
  partyStatement: (db, book, ids) =>
    api
      .partyStatement(db, book.id, ids.party, (ledger) => activityStatement(ledger, JUNE, TODAY))
      .catch(({ code }) => code),
  profitByBook: (db, book) => api.profitByBook(db, [{ ...book, access: OWNER_ACCESS }], JUNE),
  profitFor: (db, book) => api.profitFor(db, book, JUNE),
  recordsToExport: (db, book, ids) => api.recordsToExport(db, book, { partyId: ids.party }, true),
  salesOn: (db, book) => api.salesOn(db, book, TODAY),
  standingOf: (db, book, ids) => api.standingOf(db, book.id, ids.party, TODAY),
  topCustomers: (db, book) => api.topCustomers(db, book.id, JUNE),
};

/** Only the switcher, the overview and the notifications look across books. */
const ACROSS_BOOKS = ["listBooks", "overview"];

/** Changes made in `book` that point at the records in `theirs`. */
const TRESPASSES = [
  (w, book, theirs) => w.remove("transaction", book.id, [theirs.sale]),
  (w, book, theirs) => w.update("party", book.id, theirs.party, { name: "Taken" }),
  (w, book, theirs) => w.save("party", { id: theirs.party, bookId: book.id, name: "Taken", role: "both" }),
  (w, book, theirs) =>
    api.saveEntry(w, {
      id: newId(),
      bookId: book.id,
      partyId: theirs.party,
      direction: "got",
      amountMinor: 1,
      date: TODAY,
    }),
  (w, book, theirs, ours) => api.mergeParties(w, book.id, ours.party, theirs.party),
  (w, book, theirs) => api.moveTransaction(w, book.id, theirs.sale, newId()),
];

const anyTrade = fc.array(
  fc.record({
    type: fc.constantFrom(...TRANSACTION_TYPES),
    amount: fc.integer({ min: 1, max: 99 }),
    daysAgo: fc.nat(40),
    onCredit: fc.boolean(),
    named: fc.boolean(),
  }),
  { maxLength: 8 },
);

async function trade(shop, trades, settlesId = null) {
  const party = await shop.party("Amina");
  const sale = await shop.record("sale", 90, { partyId: party.id, paidMinor: 0, note: "bread" });
  const entry = await shop.entry(party, "got", 15, { kind: "opening", note: "bread", settlesId });
  await shop.store.write((w) =>
    api.noteNotices(w, shop.book.id, "statement", [{ partyId: party.id, date: TODAY, balance: 75n }]),
  );
  for (const { type, amount, daysAgo, onCredit, named } of trades) {
    await shop.record(type, amount, {
      date: addDays(TODAY, -daysAgo),
      paidMinor: onCredit ? 0 : null,
      partyId: named ? party.id : null,
    });
  }
  const plan = (entity, fields = {}) =>
    shop.store.write((w) => w.save(entity, example(entity, { bookId: shop.book.id, ...fields })));
  const [bill, loan] = [await plan("bill"), await plan("loan")];
  await plan("billPayment", { billId: bill.id });
  await plan("repayment", { loanId: loan.id });
  await plan("budget", { categoryId: sale.categoryId });
  await plan("goal", { mode: "netSavings", startDate: TODAY });
  return { party: party.id, sale: sale.id, entry: entry.id, bill: bill.id, loan: loan.id };
}

const answers = ({ store, book }, ids) =>
  store.read(async (db) => {
    const all = {};
    for (const [name, query] of Object.entries(QUERIES)) all[name] = await query(db, book, ids);
    return all;
  });

test("every query of the store is covered here", () => {
  const queries = Object.entries(api).filter(([, value]) =>
    /^(async )?(function \w*)?\(db\b/.test(String(value)),
  );
  expect(queries.map(([name]) => name).sort()).toEqual([...Object.keys(QUERIES), ...ACROSS_BOOKS].sort());
});

test("no query returns another book's rows, and no change reaches them", async () => {
  await fc.assert(
    fc.asyncProperty(anyTrade, anyTrade, async (tradeOfA, tradeOfB) => {
      const a = await testShop({ name: "A" });
      const b = await testShop({ name: "B" }, a.store);
      const inA = await trade(a, tradeOfA);
      const [aloneInA, unknownToA] = [
        await answers(a, inA),
        await answers(a, { party: newId(), sale: newId(), entry: newId(), bill: newId(), loan: newId() }),
      ];

      const inB = await trade(b, tradeOfB, inA.sale);
      for (const trespass of TRESPASSES) {
        await expect(b.store.write((w) => trespass(w, b.book, inA, inB))).rejects.toMatchObject({
          name: "Refusal",
        });
      }
      expect(await answers(a, inA)).toEqual(aloneInA);
      expect(await answers(a, inB)).toEqual(unknownToA);
      await a.store.close();
    }),
    { numRuns: 25 },
  );
});

import {
  activityStatement,
  addDays,
  balancesStatement,
  LAST_DAY,
  MAX_AMOUNT_MINOR,
  newId,
  outstandingStatement,
  settleOldestFirst,
  STATEMENT_SPANS,
  statementPeriod,
} from "@daybook/core";
import { example } from "@daybook/core/testing";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  allLines,
  bookBalances,
  lineDetail,
  listOpenWithout,
  owedByBook,
  partyLedgers,
  partyStatement,
  standingOf,
} from "..";
import { testShop, TODAY } from "../testing";
import { putRecords } from "../writing/put";

// Few days, so that most have several lines.
const day = fc.constantFrom(-140, -95, -62, -61, -31, -30, -2, -1, 0, 3).map((days) => addDays(TODAY, days));
const anyLine = fc.record({
  type: fc.constantFrom("sale", "sale", "costOfSales"),
  amountMinor: fc.constantFrom(10, 10, 20, 35, 90),
  paidShare: fc.constantFrom(0, 0, 0, 0.2, 1),
  who: fc.constantFrom(0, 0, 0, 1, 2, 3),
  date: day,
  dueDate: fc.option(day),
  // A line that names another has its day read whole, so few do.
  names: fc.integer({ min: 0, max: 250 }),
});

/** Checks `expectation` on books of four ledgers, one of them for lines with no party, given every line of each. */
const forAnyBook = (more, expectation) =>
  fc.assert(
    fc.asyncProperty(fc.array(anyLine, { maxLength: 30, size: "max" }), more, async (lines, given) => {
      const { store, book, party } = await testShop();
      const parties = [await party("Cy"), await party("Bo", { role: "both" }), await party("Ana")];
      const ids = lines.map(() => newId());
      const records = lines.map(({ paidShare, who, names, ...fields }, i) =>
        example("transaction", {
          ...fields,
          id: ids[i],
          bookId: book.id,
          partyId: parties[who]?.id ?? null,
          paidMinor: fields.amountMinor * paidShare,
          settlesId: ids[names] ?? null,
        }),
      );
      await store.write(async ({ db }) => {
        await putRecords(db, "transaction", records);
        const ledgers = await partyLedgers(
          db,
          book.id,
          parties.map(({ id }) => id),
        );
        await expectation({ db, bookId: book.id, ledgers, ledger: ledgers.at(-1) }, given);
      });
      await store.close();
    }),
    { numRuns: 60 },
  );

test("a statement equals the one made from every line, and a cut one is its start", () =>
  forAnyBook(
    fc.record({ span: fc.constantFrom(...STATEMENT_SPANS), on: day, limit: fc.integer({ min: 1, max: 12 }) }),
    async ({ db, bookId, ledger }, { span, on, limit }) => {
      const read = (statementOf, limit) => partyStatement(db, bookId, ledger.party.id, statementOf, limit);
      const outstanding = (ledger) => outstandingStatement(ledger, on, TODAY);
      expect(await read(outstanding, limit)).toEqual(outstanding(ledger));

      const activity = (ledger) =>
        activityStatement(ledger, statementPeriod(span, ledger.lines, TODAY, 1), TODAY);
      const whole = activity(ledger);
      expect(await read(activity)).toEqual(whole);
      const first = await read(activity, limit);
      const cut = { rows: whole.rows.slice(0, first.rows.length), ageing: expect.anything(), isCut: true };
      expect(first).toEqual(first.rows.length < whole.rows.length ? { ...whole, ...cut } : whole);
    },
  ));

test("a reminder's figures are those on which a statement of everything closes", () =>
  forAnyBook(fc.nat(2), async ({ db, bookId, ledgers }, who) => {
    const { party, lines } = ledgers[who];
    const { to } = statementPeriod("everything", lines, TODAY, 1);
    const { closing, ageing, rows } = outstandingStatement({ party, lines }, to, TODAY);
    const [oldestDue = null] = rows.flatMap(({ due }) => due ?? []).sort();
    expect(await standingOf(db, bookId, party.id, TODAY)).toMatchObject({
      party,
      to,
      closing,
      ageing,
      oldestDue,
    });
  }));

test("what settled a line, and what is open without it, are as every line says", () =>
  forAnyBook(fc.constant(null), async ({ db, bookId, ledger: { party, lines } }) => {
    const settlements = settleOldestFirst(lines);
    for (const line of lines) {
      const counterparts = settlements
        .filter(({ gaveId, gotId }) => [gaveId, gotId].includes(line.id))
        .map(({ gaveId, gotId, amount }) => ({
          line: lines.find(({ id }) => id !== line.id && [gaveId, gotId].includes(id)),
          amount,
        }));
      expect((await lineDetail(db, bookId, line.id)).counterparts).toEqual(counterparts);
      const others = { party, lines: lines.filter((other) => other !== line) };
      expect(await listOpenWithout(db, bookId, party.id, line, TODAY)).toEqual(
        outstandingStatement(others, LAST_DAY, TODAY).rows,
      );
    }
  }));

test("the book's balances on any day equal those made from every line, and cut ones are their start", () =>
  forAnyBook(
    fc.record({ on: fc.option(day), limit: fc.integer({ min: 1, max: 3 }) }),
    async ({ db, bookId, ledgers }, { on, limit }) => {
      const unnamed = await allLines(db, bookId, null);
      const dates = [...ledgers.flatMap(({ lines }) => lines), ...unnamed].map(({ date }) => date);
      const whole = balancesStatement(ledgers, unnamed, on ?? [TODAY, ...dates].sort().at(-1), TODAY);
      expect(whole).toMatchObject(await bookBalances(db, bookId, on, TODAY));

      const first = await bookBalances(db, bookId, on, TODAY, limit);
      const asPrinted = ({ rows }) => rows.toSorted((a, b) => (a.closing < 0n) - (b.closing < 0n));
      const named = whole.rows.filter(({ party }) => party).length;
      expect(first.isCut).toBe(named > limit || undefined);
      expect(first.rows.filter(({ party }) => party)).toHaveLength(Math.min(named, limit));
      expect(asPrinted(whole).slice(0, first.rows.length)).toMatchObject(asPrinted(first));
      expect((await owedByBook(db, [bookId], on)).get(bookId)).toEqual({
        toCollect: whole.toCollect.total,
        toPay: -whole.toPay.total,
      });
    },
  ));

test("a day whose sum passes what a number holds is still exact", async () => {
  const { store, book, party } = await testShop();
  const { id: partyId } = await party("Amina");
  const fields = {
    bookId: book.id,
    partyId,
    date: "2026-01-05",
    amountMinor: MAX_AMOUNT_MINOR - 1,
    paidMinor: 0,
  };
  const sale = example("transaction", fields);
  const paid = example("transaction", { ...fields, type: "costOfSales", date: "2026-01-06" });
  const { opening, closing } = await store.write(async ({ db }) => {
    await putRecords(db, "transaction", [
      ...Array.from({ length: 9_011 }, () => ({ ...sale, id: newId() })),
      paid,
    ]);
    const period = { from: "2026-01-06", to: TODAY };
    return partyStatement(db, book.id, partyId, (ledger) => activityStatement(ledger, period, TODAY));
  });
  expect([opening, closing]).toEqual([9_011n * 999_999_999_999n, 9_010n * 999_999_999_999n]);
});

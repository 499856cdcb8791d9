import { addDays, balancesStatement } from "@daybook/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { allLines, bookBalances, partyLedgers } from "..";
import { testShop, TODAY } from "../testing";

const day = fc.integer({ min: -150, max: 10 }).map((days) => addDays(TODAY, days));

test("the balances read from what is open equal those worked out from every line", async () => {
  const line = fc.record({
    type: fc.constantFrom("sale", "costOfSales"),
    amount: fc.integer({ min: 1, max: 500 }),
    who: fc.nat(2),
    date: day,
    namesLast: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(line, { maxLength: 15 }), fc.option(day, { freq: 2 }), async (lines, on) => {
      const { store, book, party, record } = await testShop();
      const parties = [await party("Ana"), await party("Bo", { role: "both" }), null];
      const lastOf = [];
      for (const { type, amount, who, date, namesLast } of lines) {
        const settlesId = (namesLast && parties[who] && lastOf[who]?.id) || null;
        lastOf[who] = await record(type, amount, {
          date,
          paidMinor: 0,
          partyId: parties[who]?.id,
          settlesId,
        });
      }
      const to = on ?? [TODAY, ...lines.map(({ date }) => date)].sort().at(-1);
      await store.read(async (db) =>
        expect(
          balancesStatement(await partyLedgers(db, book.id), await allLines(db, book.id, null), to, TODAY),
        ).toMatchObject(await bookBalances(db, book.id, on, TODAY)),
      );
      const [{ toCollect, toPay }, first] = await store.read(async (db) => [
        await bookBalances(db, book.id, on, TODAY),
        await bookBalances(db, book.id, on, TODAY, 1),
      ]);
      expect(first).toMatchObject({ toCollect, toPay });
      await store.close();
    }),
    { numRuns: 40 },
  );
});

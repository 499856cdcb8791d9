import {
  byId,
  groupBy,
  largestFirst,
  monthsUpTo,
  netTotal,
  profitAndLoss,
  SECTION_TYPES,
  type Day,
  type Period,
  type ProfitAndLoss,
  type Subtotal,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { storedRecords } from "../database/records";
import { exact, select, shapeOf } from "../database/rows";
import { transactions } from "../schema/records";
import type { SearchScope } from "../transactions/filter";
import { listSubtotals } from "../transactions/list";

export async function profitFor(db: Db, book: SearchScope, { from, to }: Period): Promise<ProfitAndLoss> {
  return profitAndLoss(await listSubtotals(db, book, { from, to }));
}

/** A day's sales, net of returns and discounts. */
export async function salesOn(db: Db, book: SearchScope, day: Day): Promise<bigint> {
  return netTotal(await listSubtotals(db, book, { from: day, to: day }), ["sale"]);
}

/** The twelve months that end with the month of `day`, oldest first. */
export async function monthlyTrend(
  db: Db,
  book: SearchScope,
  day: Day,
): Promise<{ period: Period; profit: ProfitAndLoss }[]> {
  const months = [];
  for (const period of monthsUpTo(day, 12))
    months.push({ period, profit: await profitFor(db, book, period) });
  return months;
}

export interface CustomerTotal {
  partyId: string;
  name: string;
  amount: bigint;
}

const BY_PARTY = shapeOf<Pick<Subtotal, "type" | "flag" | "amount"> & { partyId: string }>(
  transactions,
  ["partyId", "type", "flag"],
  { amount: exact("sum(amountMinor)") },
);

/** The parties that brought the most revenue in a period, net of returns and discounts. */
export async function topCustomers(
  db: Db,
  bookId: string,
  { from, to }: Period,
  count = 5,
): Promise<CustomerTotal[]> {
  const subtotals = await select(
    db,
    BY_PARTY,
    sql`from transactions where bookId = ${bookId} and deletedAt is null and date between ${from} and ${to}
      and partyId is not null and type in ${SECTION_TYPES.revenue} group by partyId, type, flag`,
  );
  const top = [...groupBy(subtotals, ({ partyId }) => partyId)]
    .map(([partyId, group]) => ({ partyId, amount: netTotal(group, SECTION_TYPES.revenue) }))
    .filter(({ amount }) => amount > 0n)
    .sort(largestFirst)
    .slice(0, count);
  const parties = byId(
    await storedRecords(
      db,
      "party",
      top.map(({ partyId }) => partyId),
    ),
  );
  return top.map((total) => ({ ...total, name: parties.get(total.partyId)?.name ?? "" }));
}

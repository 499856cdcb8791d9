import { ageingTotal, overdueOf, type Ageing, type Day } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { openOfParty } from "../caches/lines";
import type { Db } from "../database/driver";
import { exact, listOf, select, shapeOf } from "../database/rows";
import { dueTotals } from "../schema/caches";
import { ageingSums, readAgeing } from "./ageing";
import type { Side } from "./parties";

export interface OwedSide {
  total: bigint;
  overdue: bigint;
  ageing: Ageing;
}

/** Both sides as positive figures, never netted. */
export type Owed = Record<Side, OwedSide>;

const BOTH_SIDES = { toCollect: exact("sum(toCollect)"), toPay: exact("sum(toPay)") };
const TOTALS = shapeOf<Record<Side, bigint> & { bookId: string }>(dueTotals, ["bookId"], BOTH_SIDES);

/** Rows with an `open` amount, in the form of `dueTotals`. */
const asDueTotals = (amounts: SQL): SQL =>
  sql`(select *, max(open, 0) as toCollect, max(-open, 0) as toPay from (${amounts})) dueTotals`;

/**
 * What is open now in a book, or with one party, or with none (null). A party's open amounts all have the
 * sign of its balance, so summing them by sign sums the positive and the negative balances.
 */
export async function owedNow(db: Db, bookId: string, today: Day, partyId?: string | null): Promise<Owed> {
  const amounts =
    partyId === undefined
      ? sql`(select nullif(agesFrom, '') as agesFrom, toCollect, toPay from dueTotals where bookId = ${bookId})`
      : asDueTotals(sql`select agesFrom, open from ledgerLines where ${openOfParty(bookId, partyId)}`);
  const [sums] = await db.values<string[]>(
    sql`select ${ageingSums("toCollect", today)}, ${ageingSums("toPay", today)} from ${amounts}`,
  );
  const [toCollect, toPay] = sums!
    .map(readAgeing)
    .map((ageing): OwedSide => ({ total: ageingTotal(ageing), overdue: overdueOf(ageing), ageing }));
  return { toCollect: toCollect!, toPay: toPay! };
}

/** Each book's totals at the end of `day`, or with null as they stand now. */
export async function owedByBook(
  db: Db,
  bookIds: string[],
  day: Day | null,
): Promise<Map<string, Record<Side, bigint>>> {
  const inBooks = sql`where bookId in ${listOf(bookIds)}`;
  const lines = sql`from ledgerLines ${inBooks} and date <= ${day}`;
  const source = day
    ? asDueTotals(sql`select bookId, sum(gave - got) as open ${lines} and partyId <> '' group by bookId, partyId
        union all select bookId, gave - got ${lines} and partyId = ''`)
    : sql`dueTotals ${inBooks}`;
  const totals = await select(db, TOTALS, sql`from ${source} group by bookId`);
  const byBook = new Map(bookIds.map((id) => [id, { toCollect: 0n, toPay: 0n }]));
  for (const { bookId, ...sides } of totals) byBook.set(bookId, sides);
  return byBook;
}

import { AGE_BUCKETS, ageingTotal, overdueOf, type Ageing, type Day } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { openOfParty } from "../caches/lines";
import type { Db } from "../database/driver";
import { exact, listOf, select, selectValue, shapeOf } from "../database/rows";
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

/** Both sides as one, signed as a balance is. */
export const netAgeing = ({ toCollect, toPay }: Owed): Ageing =>
  Object.fromEntries(
    AGE_BUCKETS.map((bucket) => [bucket, toCollect.ageing[bucket] - toPay.ageing[bucket]]),
  ) as Ageing;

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

/**
 * An expression for the balance, at the end of `day`, of the row of `parties` that a query is at. It counts from
 * whichever end of these books is nearer.
 */
export async function balanceOn(db: Db, bookIds: string[], day: Day): Promise<SQL> {
  const isEarly = await selectValue<number | null>(
    db,
    sql`select sum(iif(date <= ${day}, count, -count)) < 0 from dayTotals where bookId in ${listOf(bookIds)}`,
  );
  const sumOver = (dates: SQL): SQL => sql`(select coalesce(sum(gave - got), 0) from ledgerLines
    where ledgerLines.bookId = parties.bookId and partyId = parties.id and ${dates})`;
  const counted = isEarly ? sumOver(sql`date <= ${day}`) : sql`balance - ${sumOver(sql`date > ${day}`)}`;
  return sql`iif(lastDate > ${day}, ${counted}, balance)`;
}

/** Each book's totals at the end of `day`, or with null as they stand now. */
export async function owedByBook(
  db: Db,
  bookIds: string[],
  day: Day | null,
): Promise<Map<string, Record<Side, bigint>>> {
  const inBooks = sql`where bookId in ${listOf(bookIds)}`;
  // The offset keeps SQLite from working each balance out once for each side.
  const source = day
    ? asDueTotals(sql`select bookId, ${await balanceOn(db, bookIds, day)} as open from parties ${inBooks}
        union all select bookId, gave - got from ledgerLines ${inBooks} and partyId = '' and date <= ${day}
        limit -1 offset 0`)
    : sql`dueTotals ${inBooks}`;
  const totals = await select(db, TOTALS, sql`from ${source} group by bookId`);
  const byBook = new Map(bookIds.map((id) => [id, { toCollect: 0n, toPay: 0n }]));
  for (const { bookId, ...sides } of totals) byBook.set(bookId, sides);
  return byBook;
}

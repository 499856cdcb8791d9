import { ageingOf, ageingTotal, daysLate, overdueOf, type Ageing, type Day } from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { allOf, exact, listOf, select, shapeOf } from "../database/rows";
import { ledgerLines } from "../schema/caches";
import type { Side } from "./parties";

export interface OwedSide {
  total: bigint;
  overdue: bigint;
  ageing: Ageing;
}

/** Both sides as positive figures, never netted. */
export type Owed = Record<Side, OwedSide>;

const BOTH_SIDES = { toCollect: exact("sum(max(open, 0))"), toPay: exact("sum(max(-open, 0))") };
const BY_DUE_DATE = shapeOf<Record<Side, bigint> & { agesFrom: Day | null }>(
  ledgerLines,
  ["agesFrom"],
  BOTH_SIDES,
);
const TOTALS = shapeOf<Record<Side, bigint> & { bookId: string }>(ledgerLines, ["bookId"], BOTH_SIDES);

/**
 * What is open now in a book, or with one party, or with none (null). A party's open amounts all have the
 * sign of its balance, so summing them by sign sums the positive and the negative balances.
 */
export async function owedNow(db: Db, bookId: string, today: Day, partyId?: string | null): Promise<Owed> {
  const condition = allOf(
    sql`bookId = ${bookId} and open <> 0`,
    partyId !== undefined && sql`partyId is ${partyId}`,
  );
  const index = sql.raw(partyId === undefined ? "ledgerLines_ageing" : "ledgerLines_open");
  const days = await select(
    db,
    BY_DUE_DATE,
    sql`from ledgerLines indexed by ${index} where ${condition} group by agesFrom`,
  );
  const sideOf = (side: Side): OwedSide => {
    const ageing = ageingOf(
      days.map((day) => ({ open: day[side], daysLate: daysLate(day.agesFrom, today) })),
    );
    return { total: ageingTotal(ageing), overdue: overdueOf(ageing), ageing };
  };
  return { toCollect: sideOf("toCollect"), toPay: sideOf("toPay") };
}

/** Each book's totals at the end of `day`, or with null as they stand now. */
export async function owedByBook(
  db: Db,
  bookIds: string[],
  day: Day | null,
): Promise<Map<string, Record<Side, bigint>>> {
  const lines = sql`from ledgerLines where bookId in ${listOf(bookIds)}`;
  const amounts = day
    ? sql`select bookId, sum(gave - got) as open ${lines} and date <= ${day} and partyId is not null group by bookId, partyId
        union all select bookId, gave - got ${lines} and date <= ${day} and partyId is null`
    : sql`select bookId, open ${lines} and open <> 0`;
  const totals = await select(db, TOTALS, sql`from (${amounts}) ledgerLines group by bookId`);
  const byBook = new Map(bookIds.map((id) => [id, { toCollect: 0n, toPay: 0n }]));
  for (const { bookId, ...sides } of totals) byBook.set(bookId, sides);
  return byBook;
}

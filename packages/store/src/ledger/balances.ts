import {
  ageingTotal,
  balancesStatement,
  earlierOf,
  laterOf,
  statementOfBalances,
  type BalancesStatement,
  type Day,
  type PartyBalance,
  type PartyLedger,
} from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { OPEN_OF_THIS_PARTY } from "../caches/lines";
import type { Db } from "../database/driver";
import { listOf, selectValue } from "../database/rows";
import { ageingSums, readAgeing } from "./ageing";
import { allLines, partyLedgers } from "./lines";
import { outlinesOf, withLinkedLines, withOpenLines } from "./outline";
import { balanceOn } from "./owed";

/** Most ledgers have a line a day at most, so the outlines of many are no shorter than their lines. */
const MOST_OUTLINES = 100;

/** The parties' balances by name, as they stand now, aged on the day `on`. */
async function balancesNow(db: Db, partyIds: string[], on: Day): Promise<PartyBalance[]> {
  const rows = await db.values<[id: string, name: string, sums: string]>(sql`
    select id, name, (select ${ageingSums("open", on)} from ledgerLines where ${OPEN_OF_THIS_PARTY})
    from parties where id in ${listOf(partyIds)} order by foldedName, id`);
  return rows.map(([id, name, sums]) => {
    const ageing = readAgeing(sums);
    return { party: { id, name }, closing: ageingTotal(ageing), ageing };
  });
}

/** The first `count` parties whose `closing` is not zero: by name those who owe, then those who are owed. */
async function partiesOwing(db: Db, bookId: string, closing: SQL, count: number): Promise<string[]> {
  let ids: string[] = [];
  for (const side of [sql`> 0`, sql`< 0`]) {
    const rows = await db.values<[string]>(sql`select id from parties
      where bookId = ${bookId} and deletedAt is null and ${closing} ${side}
      order by foldedName, id limit ${count === Infinity ? -1 : count - ids.length}`);
    ids = ids.concat(rows.flat());
  }
  return ids;
}

/** Enough of each ledger to age it at the end of `day`. */
async function ledgersUpTo(db: Db, bookId: string, partyIds: string[], day: Day): Promise<PartyLedger[]> {
  if (partyIds.length > MOST_OUTLINES) return partyLedgers(db, bookId, partyIds);
  const outlines = await withLinkedLines(db, bookId, await outlinesOf(db, bookId, partyIds));
  return withOpenLines(db, bookId, outlines, day);
}

/**
 * The book's balances on `day`. With null: today, or the last line's day if later, as the screens show them.
 * With a `limit`, it is cut after that many parties, counting first those who owe. `owedByBook` then has the totals.
 */
export async function bookBalances(
  db: Db,
  bookId: string,
  day: Day | null,
  today: Day,
  limit = Infinity,
): Promise<BalancesStatement> {
  const unnamed = await allLines(db, bookId, null);
  const lastNamed = await selectValue<Day | null>(
    db,
    sql`select max(lastDate) from parties where +bookId = ${bookId}`,
  );
  const to = day ?? [lastNamed ?? "", unnamed.at(-1)?.date ?? ""].reduce(laterOf, today);
  const isPast = to < (lastNamed ?? "");
  const closing = isPast ? await balanceOn(db, [bookId], to) : sql`balance`;
  const found = await partiesOwing(db, bookId, closing, limit + 1);
  const ids = found.slice(0, limit);

  // With no later line, what is open now is what was open then.
  const statement = isPast
    ? balancesStatement(await ledgersUpTo(db, bookId, ids, to), unnamed, to, today)
    : statementOfBalances(await balancesNow(db, ids, earlierOf(to, today)), unnamed, to, today);
  if (found.length <= limit) return statement;

  const hasAllWhoOwe = statement.rows.some(({ party, closing }) => party && closing < 0n);
  const rows = statement.rows.filter((row) => row.party || (hasAllWhoOwe && row.role === "customer"));
  return { ...statement, rows, isCut: true };
}

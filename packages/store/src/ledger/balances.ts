import {
  AGE_BUCKETS,
  ageingTotal,
  balancesStatement,
  earlierOf,
  laterOf,
  statementOfBalances,
  type Ageing,
  type BalancesStatement,
  type Day,
  type PartyBalance,
} from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { OPEN_OF_THIS_PARTY } from "../caches/lines";
import type { Db } from "../database/driver";
import { selectValue } from "../database/rows";
import { ageingSums, readAgeing } from "./ageing";
import { allLines, partyLedgers } from "./lines";
import { owedNow } from "./owed";

/** The first `limit` parties by name on each side, as they stand now, aged on the day `on`. */
async function balancesNow(db: Db, bookId: string, on: Day, limit: number): Promise<PartyBalance[]> {
  const firstWith = (balance: string): SQL => sql`select * from (select rowid from parties
    where +bookId = ${bookId} and deletedAt is null and balance ${sql.raw(balance)} order by foldedName, id limit ${limit})`;
  const rows = await db.values<[id: string, name: string, sums: string]>(sql`
    select id, name, (select ${ageingSums("open", on)} from ledgerLines where ${OPEN_OF_THIS_PARTY})
    from parties where rowid in (${firstWith("> 0")} union all ${firstWith("< 0")}) order by foldedName, id`);
  return rows.map(([id, name, sums]) => {
    const ageing = readAgeing(sums);
    return { party: { id, name }, closing: ageingTotal(ageing), ageing };
  });
}

/**
 * The book's balances on `day`. With null: today, or the last line's day if later, as the screens show them.
 * With a `limit`, each side may list no more parties than that. The totals are always those of all.
 */
export async function bookBalances(
  db: Db,
  bookId: string,
  day: Day | null,
  today: Day,
  limit = -1,
): Promise<BalancesStatement> {
  const unnamed = await allLines(db, bookId, null);
  const lastNamed = await selectValue<Day | null>(
    db,
    sql`select max(lastDate) from parties where +bookId = ${bookId}`,
  );
  const last = laterOf(lastNamed ?? "", unnamed.at(-1)?.date ?? "");
  const to = day ?? laterOf(today, last);
  if (to < last) return balancesStatement(await partyLedgers(db, bookId), unnamed, to, today);

  // No line is later, so what is open now is what was open then, and the settled lines need not be read.
  const on = earlierOf(to, today);
  const statement = statementOfBalances(await balancesNow(db, bookId, on, limit), unnamed, to, today);
  if (limit < 0) return statement;
  const { toCollect, toPay } = await owedNow(db, bookId, on);
  const ageing = Object.fromEntries(AGE_BUCKETS.map((bucket) => [bucket, -toPay.ageing[bucket]])) as Ageing;
  return {
    ...statement,
    toCollect: { total: toCollect.total, ageing: toCollect.ageing },
    toPay: { total: -toPay.total, ageing },
  };
}

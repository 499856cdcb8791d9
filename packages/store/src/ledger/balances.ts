import {
  ageingTotal,
  balancesStatement,
  earlierOf,
  laterOf,
  statementOfBalances,
  type BalancesStatement,
  type Day,
  type PartyBalance,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { OPEN_OF_THIS_PARTY } from "../caches/lines";
import type { Db } from "../database/driver";
import { selectValue } from "../database/rows";
import { ageingSums, readAgeing } from "./ageing";
import { allLines, partyLedgers } from "./lines";

/** Each party's balance as it stands now, by name, aged on the day `on`. */
async function balancesNow(db: Db, bookId: string, on: Day): Promise<PartyBalance[]> {
  const rows = await db.values<[id: string, name: string, sums: string]>(sql`
    select id, name, (select ${ageingSums("open", on)} from ledgerLines where ${OPEN_OF_THIS_PARTY})
    from parties where bookId = ${bookId} and deletedAt is null and balance <> 0 order by foldedName, id`);
  return rows.map(([id, name, sums]) => {
    const ageing = readAgeing(sums);
    return { party: { id, name }, closing: ageingTotal(ageing), ageing };
  });
}

/** The book's balances on `day`. With null: today, or the last line's day if later, as the screens show them. */
export async function bookBalances(
  db: Db,
  bookId: string,
  day: Day | null,
  today: Day,
): Promise<BalancesStatement> {
  const unnamed = await allLines(db, bookId, null);
  const lastNamed = await selectValue<Day | null>(
    db,
    sql`select max(lastDate) from parties where bookId = ${bookId}`,
  );
  const last = laterOf(lastNamed ?? "", unnamed.at(-1)?.date ?? "");
  const to = day ?? laterOf(today, last);
  if (to < last) return balancesStatement(await partyLedgers(db, bookId), unnamed, to, today);

  // No line is later, so what is open now is what was open then, and the settled lines need not be read.
  return statementOfBalances(await balancesNow(db, bookId, earlierOf(to, today)), unnamed, to, today);
}

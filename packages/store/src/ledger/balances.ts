import {
  balancesStatement,
  groupBy,
  laterOf,
  type BalancesStatement,
  type Day,
  type LedgerLine,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { OPEN_OF_THIS_PARTY } from "../caches/lines";
import type { Db } from "../database/driver";
import { selectRecords } from "../database/records";
import { select, selectValue, shapeOf } from "../database/rows";
import { ledgerLines } from "../schema/caches";
import { allLines, partyLedgers } from "./lines";

/** An open line at what is left of it, with no more than the balances statement reads. */
const REMAINDER = shapeOf<LedgerLine>(ledgerLines, ["id", "partyId", "date", "due"], {
  gave: ["max(open, 0)"],
  got: ["max(-open, 0)"],
});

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
  const open = await select(
    db,
    REMAINDER,
    sql`from parties cross join ledgerLines on ${OPEN_OF_THIS_PARTY} where parties.bookId = ${bookId}`,
  );
  const byParty = groupBy(open, (line) => line.partyId);
  const owing = sql`where bookId = ${bookId} and deletedAt is null and balance <> 0 order by foldedName, id`;
  const parties = await selectRecords(db, "party", owing);
  return balancesStatement(
    parties.map((party) => ({ party, lines: byParty.get(party.id) ?? [] })),
    unnamed,
    to,
    today,
  );
}

import { agesFrom, openAmounts, type Day, type PartyRole } from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { exact, listOf, select, shapeOf, updateRows } from "../database/rows";
import { ledgerLines } from "../schema/caches";
import { parties, transactions } from "../schema/records";
import { decidingLines } from "./deciding";

const OWN_LINES = "from ledgerLines own where own.bookId = parties.bookId and own.partyId = parties.id";
type Account = { id: string; role: PartyRole; balance: bigint };
const CACHED = shapeOf<Account>(parties, ["id", "role"], { balance: exact("balance") });
const SUMMED = shapeOf<Account>(parties, ["id", "role"], {
  balance: exact(`(select sum(gave - got) ${OWN_LINES})`),
});

/**
 * Brings the cached balances and open amounts of parties up to date, given how far each balance has moved.
 * `afresh` is for parties that are new or have a new role, whose cached figures say nothing.
 */
export async function resettle(
  db: Db,
  bookId: string,
  moves: Map<string, bigint>,
  afresh: boolean,
): Promise<void> {
  const accounts = await select(
    db,
    afresh ? SUMMED : CACHED,
    sql`from parties where id in ${listOf(moves.keys())} and +bookId = ${bookId}`,
  );
  for (const account of accounts) account.balance += moves.get(account.id)!;
  if (accounts.length === 0) return;
  const deciding = await decidingLines(db, bookId, accounts, afresh);

  const changed: { id: string; open: number; agesFrom: Day | null }[] = [];
  for (const { id, role } of accounts) {
    const { lines, balance } = deciding.get(id)!;
    const openOf = new Map(openAmounts(lines, balance).map(({ line, open }) => [line, open]));
    for (const line of lines) {
      const open = openOf.get(line) ?? 0;
      const due = open === 0 ? null : agesFrom(line.due, open, role);
      if (line.open !== open || line.agesFrom !== due) changed.push({ id: line.id, open, agesFrom: due });
    }
  }
  await updateRows(db, ledgerLines, changed);
  await updateRows(
    db,
    transactions,
    changed.map(({ id, open }) => ({ id, open })),
  );
  // The plus keeps SQLite from looking for the minimum in the index of the whole book.
  await db.run(sql`
    update parties set
      balance = given.value->>1,
      oldestDue = (select min(+agesFrom) ${sql.raw(OWN_LINES)} and open <> 0),
      lastDate = (select max(date) ${sql.raw(OWN_LINES)})
    from json_each(${JSON.stringify(accounts.map(({ id, balance }) => [id, String(balance)]))}) given
    where parties.id = given.value->>0`);
}

import {
  agesFrom,
  byId,
  earlierOf,
  groupBy,
  magnitude,
  openAmounts,
  sumOf,
  worthOf,
  type Day,
  type PartyRole,
  type SettlingLine,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { exact, listOf, select, shapeOf, updateRows } from "../database/rows";
import { ledgerLines } from "../schema/caches";
import { parties, transactions } from "../schema/records";

interface Account {
  id: string;
  role: PartyRole;
  balance: bigint;
  lastDate: Day | null;
}

interface CachedOpen {
  id: string;
  open: number;
  agesFrom: Day | null;
}

type Line = SettlingLine & { partyId: string; due: Day };

const OWN_LINES = "from ledgerLines own where own.bookId = parties.bookId and own.partyId = parties.id";
const ACCOUNT = shapeOf<Account>(parties, ["id", "role"], {
  balance: exact(`(select sum(gave - got) ${OWN_LINES})`),
  lastDate: [`(select max(date) ${OWN_LINES})`],
});
const LINE = shapeOf<Line>(ledgerLines, ["id", "partyId", "date", "due", "gave", "got", "settlesId"]);
const CACHED_OPEN = shapeOf<CachedOpen>(ledgerLines, ["id", "open", "agesFrom"]);

const FIRST_LOOK = 16;

/** The lines that name another or are named, in the ledgers of these parties. */
function linkedLines(db: Db, partyIds: string[]): Promise<Line[]> {
  const naming = sql`from ledgerLines where partyId in ${listOf(partyIds)} and settlesId is not null`;
  return select(
    db,
    LINE,
    sql`from ledgerLines where id in (select id ${naming} union select settlesId ${naming})`,
  );
}

/** The newest `count` lines on the side of each party's balance. */
function newestLines(db: Db, bookId: string, accounts: Account[], count: number): Promise<Line[]> {
  const sides = JSON.stringify(accounts.map(({ id, balance }) => [id, balance > 0n ? 1 : -1]));
  return select(
    db,
    LINE,
    sql`from json_each(${sides}) account cross join ledgerLines on ledgerLines.rowid in (
      select rowid from ledgerLines newest
      where bookId = ${bookId} and partyId = account.value->>0 and (gave - got) * (account.value->>1) > 0
      order by date desc, newest.id desc limit ${count})`,
  );
}

/** The few lines of each party that decide what is open (see `openAmounts`), however long its ledger is. */
async function decidingLines(db: Db, bookId: string, accounts: Account[]): Promise<Map<string, Line[]>> {
  const deciding = new Map<string, Line[]>();
  let uncovered = accounts.filter(({ balance }) => balance !== 0n);
  if (uncovered.length === 0) return deciding;

  const linked = await linkedLines(
    db,
    uncovered.map(({ id }) => id),
  );
  const [linkedById, linkedByParty] = [byId(linked), groupBy(linked, (line) => line.partyId)];
  for (let count = FIRST_LOOK; uncovered.length > 0; count *= 16) {
    const newestByParty = groupBy(await newestLines(db, bookId, uncovered, count), (line) => line.partyId);
    uncovered = uncovered.filter(({ id, balance }) => {
      const newest = newestByParty.get(id) ?? [];
      const unlinked = newest.filter((line) => !linkedById.has(line.id));
      deciding.set(id, [...(linkedByParty.get(id) ?? []), ...unlinked]);
      return newest.length === count && magnitude(sumOf(unlinked, worthOf)) < magnitude(balance);
    });
  }
  return deciding;
}

/** Brings the cached balances and open amounts of these parties up to date with their lines. */
export async function resettle(db: Db, bookId: string, partyIds: Iterable<string>): Promise<void> {
  const ids = listOf(partyIds);
  const accounts = await select(db, ACCOUNT, sql`from parties where id in ${ids} and +bookId = ${bookId}`);
  const deciding = await decidingLines(db, bookId, accounts);
  const wasOpen = byId(
    await select(
      db,
      CACHED_OPEN,
      sql`from ledgerLines where bookId = ${bookId} and partyId in ${ids} and open <> 0`,
    ),
  );

  const changed: CachedOpen[] = [];
  const totals = accounts.map(({ id, role, balance, lastDate }) => {
    let oldestDue: Day | null = null;
    for (const { line, open } of openAmounts(deciding.get(id) ?? [], balance)) {
      const due = agesFrom(line.due, open, role);
      if (due) oldestDue = earlierOf(due, oldestDue ?? due);
      const cached = wasOpen.get(line.id);
      if (cached?.open !== open || cached.agesFrom !== due)
        changed.push({ id: line.id, open, agesFrom: due });
      wasOpen.delete(line.id);
    }
    return { id, balance: String(balance), oldestDue, lastDate };
  });
  for (const id of wasOpen.keys()) changed.push({ id, open: 0, agesFrom: null });

  await updateRows(db, parties, totals);
  await updateRows(db, ledgerLines, changed);
  await updateRows(
    db,
    transactions,
    changed.map(({ id, open }) => ({ id, open })),
  );
}

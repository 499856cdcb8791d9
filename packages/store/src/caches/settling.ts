import {
  agesFrom,
  balanceOf,
  groupBy,
  inEntryOrder,
  openAmounts,
  worthOf,
  type Day,
  type LedgerLine,
  type PartyRole,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { insertRows, updateRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { exact, listOf, select, shapeOf } from "../database/rows";
import { foldedTextOf } from "../database/search";
import { ledgerLines } from "../schema/caches";
import { NO_EDGE, parties, transactions } from "../schema/records";
import { settleAtEdges, type Outcome } from "./edge";
import { atPlacesOf, selectCached, type CachedLine } from "./lines";
import { moveDueTotals } from "./totals";

interface Account {
  id: string;
  role: PartyRole;
  balance: bigint;
  edgeDate: Day;
  edgeId: string;
}

const ACCOUNT = shapeOf<Account>(parties, ["id", "role", "edgeDate", "edgeId"], {
  balance: exact("balance"),
});

const accountsOf = async (db: Db, bookId: string, ids: string[]): Promise<Account[]> =>
  ids.length === 0
    ? []
    : select(db, ACCOUNT, sql`from parties where id in ${listOf(ids)} and +bookId = ${bookId}`);

/** Gives each line of the outcomes its open amount. Returns those that it changed, with a copy of what they were. */
function reopen(accounts: Account[], outcomes: Map<string, Outcome>): Map<CachedLine, CachedLine> {
  const changed = new Map<CachedLine, CachedLine>();
  for (const { id, role } of accounts) {
    const outcome = outcomes.get(id)!;
    const openOf = new Map(outcome.open.map(({ line, open }) => [line, open]));
    for (const line of outcome.lines) {
      const open = openOf.get(line) ?? 0;
      const due = open === 0 ? null : agesFrom(line.due, open, role);
      if (line.open === open && line.agesFrom === due) continue;
      changed.set(line, { ...line });
      Object.assign(line, { open, agesFrom: due });
    }
  }
  return changed;
}

async function storeOpenAmounts(db: Db, bookId: string, lines: CachedLine[]): Promise<void> {
  await updateRows(
    db,
    ledgerLines,
    lines.map(({ partyId, date, id, open, agesFrom }) => ({ bookId, partyId, date, id, open, agesFrom })),
  );
  await updateRows(
    db,
    transactions,
    lines.filter(({ source }) => source === "transaction").map(({ id, open }) => ({ id, open })),
  );
}

async function storeAccounts(db: Db, accounts: Account[], outcomes: Map<string, Outcome>): Promise<void> {
  if (accounts.length === 0) return;
  const given = accounts.map(({ id }) => {
    const { balance, edge = NO_EDGE } = outcomes.get(id)!;
    return [id, String(balance), edge.date, edge.id];
  });
  const own = "from ledgerLines where ledgerLines.bookId = parties.bookId and partyId = parties.id";
  const edgeDue = `select due ${own} and date = given.value->>2 and id = given.value->>3`;
  // A line dated after the edge's due date can be due sooner only if it is due before its own date, which is rare.
  const oldestDue = `select min(agesFrom) from (
    select agesFrom ${own} and date between given.value->>2 and (${edgeDue})
    union all select min(agesFrom) from ledgerLines where partyId = parties.id and agesFrom < date)`;
  await db.run(sql`
    update parties set
      balance = given.value->>1, edgeDate = given.value->>2, edgeId = given.value->>3,
      ${sql.raw(`oldestDue = (${oldestDue}), lastDate = (select max(date) ${own})`)}
    from json_each(${JSON.stringify(given)}) given where parties.id = given.value->>0`);
}

/** A line with no party never settles, so all that it is worth stays open. Others wait for their party. */
function rowOf(bookId: string, line: LedgerLine): CachedLine {
  const open = line.partyId ? 0 : worthOf(line);
  return Object.assign(line, {
    bookId,
    open,
    agesFrom: open ? line.due : null,
    foldedText: foldedTextOf(line),
  });
}

async function takeOut(db: Db, bookId: string, lines: LedgerLine[]): Promise<CachedLine[]> {
  if (lines.length === 0) return [];
  const those = sql`from ledgerLines where ${atPlacesOf(bookId, lines)}`;
  const gone = await selectCached(db, those);
  await db.run(sql`delete ${those}`);
  return gone;
}

/** Puts the lines `after` in place of those `before`, and settles their ledgers. Returns what is open of each new one. */
export async function replaceLines(
  db: Db,
  bookId: string,
  before: LedgerLine[],
  after: LedgerLine[],
): Promise<Map<string, number>> {
  const isListed = (line: LedgerLine): boolean => line.partyId !== null || worthOf(line) !== 0;
  const gone = await takeOut(db, bookId, before.filter(isListed));
  const added = after.filter(isListed).map((line) => rowOf(bookId, line));
  const [goneFrom, addedTo] = [groupBy(gone, (line) => line.partyId), groupBy(added, (line) => line.partyId)];
  const accounts = await accountsOf(
    db,
    bookId,
    [...goneFrom.keys(), ...addedTo.keys()].filter((id) => id !== null),
  );
  const outcomes = await settleAtEdges(
    db,
    bookId,
    accounts.map(({ id, balance, edgeDate, edgeId }) => ({
      partyId: id,
      balance,
      edge: { date: edgeDate, id: edgeId },
      gone: goneFrom.get(id) ?? [],
      added: addedTo.get(id) ?? [],
    })),
  );
  const changed = reopen(accounts, outcomes);
  for (const line of added) changed.delete(line);

  const inKeyOrder = [...addedTo.keys()]
    .sort()
    .flatMap((partyId) => addedTo.get(partyId)!.sort(inEntryOrder));
  await insertRows(db, ledgerLines, inKeyOrder);
  await storeOpenAmounts(db, bookId, [...changed.keys()]);
  await moveDueTotals(db, bookId, [...gone, ...changed.values()], [...added, ...changed.keys()]);
  await storeAccounts(db, accounts, outcomes);
  return new Map(added.map(({ id, open }) => [id, open]));
}

/** Settles whole ledgers, for parties that are new or have a new role, whose cached figures say nothing. */
export async function settleAfresh(db: Db, bookId: string, partyIds: string[]): Promise<void> {
  const all = await selectCached(
    db,
    sql`from ledgerLines where bookId = ${bookId} and partyId in ${listOf(partyIds)}`,
  );
  const outcomes = new Map<string, Outcome>();
  for (const [partyId, lines] of groupBy(all, (line) => line.partyId!)) {
    const open = openAmounts(lines);
    outcomes.set(partyId, { lines, open, balance: balanceOf(lines), edge: open[0]?.line });
  }
  const accounts = await accountsOf(db, bookId, [...outcomes.keys()]);
  const changed = reopen(accounts, outcomes);
  await storeOpenAmounts(db, bookId, [...changed.keys()]);
  await moveDueTotals(db, bookId, [...changed.values()], [...changed.keys()]);
  await storeAccounts(db, accounts, outcomes);
}

import {
  byId,
  fold,
  groupBy,
  lineOf,
  phoneDigits,
  worthOf,
  type AnyRecord,
  type Day,
  type Entity,
  type LedgerEntry,
  type Party,
  type Transaction,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { insertRows, listOf } from "../database/rows";
import { foldedTextOf } from "../database/search";
import { ledgerLines } from "../schema/caches";
import { resettle } from "./settling";

type LineRecord = Transaction | LedgerEntry;

/** A line with no party never settles, so all that it is worth stays open. Others wait for `resettle`. */
const openAtFirst = (record: LineRecord): number =>
  record.partyId || record.deletedAt ? 0 : worthOf(lineOf(record));

/** The cache columns that a record's own row carries. */
export function cacheColumnsOf(entity: Entity, record: AnyRecord): object | undefined {
  if (entity === "party") {
    const { name, contact } = record as Party;
    return { foldedName: fold(name), phoneDigits: phoneDigits(contact ?? "") };
  }
  if (entity === "transaction") {
    return { foldedText: foldedTextOf(record as Transaction), open: openAtFirst(record as Transaction) };
  }
}

async function refreshDayTotals(db: Db, bookId: string, days: Set<Day>): Promise<void> {
  const inDays = sql`bookId = ${bookId} and date in ${listOf(days)}`;
  await db.run(sql`delete from dayTotals where ${inDays}`);
  await db.run(sql`
    insert into dayTotals (bookId, date, type, flag, categoryId, amountMinor, count)
    select bookId, date, type, flag, categoryId, sum(amountMinor), count(*) from transactions
    where ${inDays} and deletedAt is null group by date, type, flag, categoryId`);
}

async function replaceLines(db: Db, before: LineRecord[], after: LineRecord[]): Promise<void> {
  if (before.length > 0)
    await db.run(sql`delete from ledgerLines where id in ${listOf(before.map(({ id }) => id))}`);
  const rows = after
    .filter((record) => !record.deletedAt && (record.partyId || openAtFirst(record) !== 0))
    .map((record) => {
      const [line, open] = [lineOf(record), openAtFirst(record)];
      return Object.assign(line, {
        bookId: record.bookId,
        foldedText: foldedTextOf(line),
        open,
        agesFrom: open ? line.due : null,
      });
    });
  await insertRows(db, ledgerLines, rows);
}

/** A party's lines may have arrived before it, and its role decides which of them age. */
async function refreshParties(db: Db, before: Party[], after: Party[]): Promise<void> {
  const earlier = byId(before);
  const recast = after.filter(({ id, role }) => earlier.get(id)?.role !== role);
  for (const [bookId, group] of groupBy(recast, (party) => party.bookId))
    await resettle(db, bookId, new Map(group.map(({ id }) => [id, 0n])), true);
}

/** Brings every cache up to date after the rows `before` gave way to the rows `after`. */
export async function refreshCaches(
  db: Db,
  entity: Entity,
  before: AnyRecord[],
  after: AnyRecord[],
): Promise<void> {
  if (entity === "party") return refreshParties(db, before as Party[], after as Party[]);
  if (entity !== "transaction" && entity !== "ledgerEntry") return;
  await replaceLines(db, before as LineRecord[], after as LineRecord[]);

  const replaced = new Set(before);
  for (const [bookId, records] of groupBy([...before, ...after] as LineRecord[], (record) => record.bookId)) {
    if (entity === "transaction")
      await refreshDayTotals(db, bookId, new Set(records.map(({ date }) => date)));
    const moves = new Map<string, bigint>();
    for (const record of records) {
      const worth = record.deletedAt ? 0 : worthOf(lineOf(record)) * (replaced.has(record) ? -1 : 1);
      if (record.partyId) moves.set(record.partyId, (moves.get(record.partyId) ?? 0n) + BigInt(worth));
    }
    if (moves.size > 0) await resettle(db, bookId, moves, false);
  }
}

import {
  byId,
  fold,
  groupBy,
  lineOf,
  phoneDigits,
  type AnyRecord,
  type Entity,
  type LedgerEntry,
  type Party,
  type Transaction,
} from "@daybook/core";
import type { Db } from "../database/driver";
import { foldedTextOf } from "../database/search";
import { replaceLines, settleAfresh } from "./settling";
import { moveDayTotals } from "./totals";
import { deriveLedgers, emptyLedgers, keepsLedgers } from "./whole-book";

type LineRecord = Transaction | LedgerEntry;

/** Stores the records themselves, each with the cache columns that its own row carries. */
type StoreRecords = (cacheColumnsOf?: (record: never) => object) => Promise<unknown>;

const liveByBook = <T extends AnyRecord>(records: T[]): Map<string, T[]> =>
  groupBy(
    records.filter(({ deletedAt }) => !deletedAt),
    ({ bookId }) => bookId,
  );

/** Returns what is open of each record of `after`. */
async function refreshLines(
  db: Db,
  entity: Entity,
  before: LineRecord[],
  after: LineRecord[],
): Promise<Map<string, number>> {
  const [leaving, joining] = [liveByBook(before), liveByBook(after)];
  const openOf = new Map<string, number>();
  for (const bookId of new Set([...leaving.keys(), ...joining.keys()])) {
    const [gone, added] = [leaving.get(bookId) ?? [], joining.get(bookId) ?? []];
    if (entity === "transaction")
      await moveDayTotals(db, bookId, gone as Transaction[], added as Transaction[]);
    if (!(await keepsLedgers(db, bookId))) continue;
    for (const [id, open] of await replaceLines(db, bookId, gone.map(lineOf), added.map(lineOf)))
      openOf.set(id, open);
  }
  return openOf;
}

/** A party's lines may have arrived before it, and its role decides which of them age. */
async function refreshParties(db: Db, before: Party[], after: Party[]): Promise<void> {
  const earlier = byId(before);
  const recast = after.filter(({ id, role }) => earlier.get(id)?.role !== role);
  for (const [bookId, group] of groupBy(recast, (party) => party.bookId))
    await settleAfresh(
      db,
      bookId,
      group.map(({ id }) => id),
    );
}

async function refreshBooks(db: Db, before: AnyRecord[], after: AnyRecord[]): Promise<void> {
  const [earlier, later] = [byId(before), byId(after)];
  for (const { id } of before) if (!later.has(id)) await emptyLedgers(db, id);
  for (const { id } of after) if (!earlier.has(id)) await deriveLedgers(db, id);
}

/** Keeps every cache right while `store` puts the rows `after` in place of the rows `before`. */
export async function withCaches(
  db: Db,
  entity: Entity,
  before: AnyRecord[],
  after: AnyRecord[],
  store: StoreRecords,
): Promise<void> {
  if (entity === "party") {
    await store(({ name, contact }: Party) => ({
      foldedName: fold(name),
      phoneDigits: phoneDigits(contact ?? ""),
    }));
    await refreshParties(db, before as Party[], after as Party[]);
  } else if (entity === "transaction" || entity === "ledgerEntry") {
    const openOf = await refreshLines(db, entity, before as LineRecord[], after as LineRecord[]);
    const columnsOf = (record: Transaction): object => ({
      foldedText: foldedTextOf(record),
      open: openOf.get(record.id) ?? 0,
    });
    await store(entity === "transaction" ? columnsOf : undefined);
  } else {
    await store();
    if (entity === "book") await refreshBooks(db, before, after);
  }
}

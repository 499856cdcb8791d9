import { type AnyRecord, type Entity } from "@daybook/core";
import { sql } from "drizzle-orm";
import { withCaches } from "../caches/refresh";
import { insertRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { storedRecords } from "../database/records";
import { listOf } from "../database/rows";
import { dayTotals, dueTotals, ledgerLines } from "../schema/caches";
import { TABLES } from "../schema/records";
import { activity, bookAccess, outbox } from "../schema/sync";

// The only code that changes record tables. It keeps the caches right, and neither checks nor queues:
// a user's changes go through `Writer`.

/**
 * Stores valid records of distinct ids over any with the same id. If the first has a `version`, all must.
 * A caller that has just read the rows to be replaced passes them as `replaced`.
 */
export async function putRecords(
  db: Db,
  entity: Entity,
  records: (AnyRecord & { version?: number | null })[],
  replaced?: AnyRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const before =
    replaced ??
    (await storedRecords(
      db,
      entity,
      records.map(({ id }) => id),
    ));
  await withCaches(db, entity, before, records, (cacheColumnsOf) => {
    const rows = cacheColumnsOf
      ? records.map((record) => ({ ...record, ...cacheColumnsOf(record as never) }))
      : records;
    return insertRows(db, TABLES[entity], rows, "replace");
  });
}

/** Takes records off this device without a trace. */
export async function dropRecords(db: Db, entity: Entity, ids: string[]): Promise<void> {
  const before = await storedRecords(db, entity, ids);
  if (before.length === 0) return;
  await withCaches(db, entity, before, [], () =>
    db.run(sql`delete from ${TABLES[entity]} where id in ${listOf(ids)}`),
  );
}

/** Takes a book and all that it holds off this device, unsent changes included. */
export async function dropBook(db: Db, bookId: string): Promise<void> {
  for (const table of [
    ...Object.values(TABLES),
    ledgerLines,
    dayTotals,
    dueTotals,
    activity,
    outbox,
    bookAccess,
  ]) {
    await db.run(sql`delete from ${table} where bookId = ${bookId}`);
  }
}

import { chunks, fieldsOf, lineOf, NOT_IN_A_LINE, type LineSource } from "@daybook/core";
import { sql } from "drizzle-orm";
import { updateRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { listOf, select, shapeOf } from "../database/rows";
import { NO_EDGE, TABLES, transactions } from "../schema/records";
import { replaceLines } from "./settling";

// A book that is being fetched gets its own record last, and nothing shows it before. So its ledgers are left
// empty until then, and each line is settled and stored once, not again with every payment that follows it.

const LINES_AT_ONCE = 20_000;

const SOURCES = (["transaction", "ledgerEntry"] as const).map((entity) => {
  const fields = fieldsOf(entity).filter((field) => !NOT_IN_A_LINE.some((unused) => unused === field));
  return { table: TABLES[entity], shape: shapeOf<LineSource>(TABLES[entity], fields) };
});

export const keepsLedgers = async (db: Db, bookId: string): Promise<boolean> =>
  (await db.driver.select("select 1 from books where id = ?", [bookId], 1)).length > 0;

export async function emptyLedgers(db: Db, bookId: string): Promise<void> {
  const inBook = sql`where bookId = ${bookId}`;
  await db.run(sql`delete from ledgerLines ${inBook}`);
  await db.run(sql`delete from dueTotals ${inBook}`);
  await db.run(sql`update transactions set open = 0 ${inBook} and deletedAt is null and open <> 0`);
  await db.run(sql`update parties set balance = 0, oldestDue = null, lastDate = null,
    edgeDate = ${NO_EDGE.date}, edgeId = ${NO_EDGE.id} ${inBook}`);
}

export async function deriveLedgers(db: Db, bookId: string): Promise<void> {
  await emptyLedgers(db, bookId);
  const live = sql`where bookId = ${bookId} and deletedAt is null`;
  const places = await db.values<[source: number, rowid: number]>(sql`select source, place from (
    select 0 as source, rowid as place, partyId from transactions ${live} and (partyId is not null or paidMinor < amountMinor)
    union all select 1, rowid, partyId from ledgerEntries ${live}) order by partyId`);
  for (const batch of chunks(places, LINES_AT_ONCE)) {
    const records = await Promise.all(
      SOURCES.map(({ table, shape }, i) => {
        const rowids = batch.filter(([source]) => source === i).map(([, rowid]) => rowid);
        return select(db, shape, sql`from ${table} where rowid in ${listOf(rowids)}`);
      }),
    );
    const openOf = await replaceLines(db, bookId, [], records.flat().map(lineOf));
    const opened = records[0]!.map(({ id }) => ({ id, open: openOf.get(id) })).filter(({ open }) => open);
    await updateRows(db, transactions, opened);
  }
}

import { groupBy, may, type AnyRecord, type Entity, type WireChange } from "@daybook/core";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Db } from "../database/driver";
import { readAccess } from "../database/records";
import { listOf, select, selectValue, shapeOf } from "../database/rows";
import { TABLES } from "../schema/records";
import { outbox } from "../schema/sync";

export type Queued = typeof outbox.$inferSelect;

const QUEUED = shapeOf<Queued>(outbox, Object.keys(getTableColumns(outbox)));

/** Inside the server's limit even at three bytes a character. */
const BATCH_CHARACTERS = 2_500_000;

export const selectQueued = (db: Db, rest: SQL): Promise<Queued[]> =>
  select(db, QUEUED, sql`from outbox ${rest}`);

/** How many changes are waiting to be sent. */
export const countPending = async (db: Db): Promise<number> =>
  (await selectValue<number>(db, sql`select count(*) from outbox`))!;

/** Those of `ids` that have a change waiting, which nothing from the server may overwrite. */
export async function pendingAmong(db: Db, ids: string[]): Promise<Set<string>> {
  if (!(await selectValue(db, sql`select exists (select 1 from outbox)`))) return new Set();
  const rows = await db.values<[string]>(sql`select recordId from outbox where recordId in ${listOf(ids)}`);
  return new Set(rows.flat());
}

export async function unqueue(db: Db, changes: Queued[]): Promise<void> {
  await db.run(sql`delete from outbox where seq in ${listOf(changes.map(({ seq }) => seq))}`);
}

/** The first changes of the queue, or the first that follow `after`: as many as fit in one push. */
export async function nextBatch(db: Db, size: number, after?: Queued): Promise<Queued[]> {
  const inOrder = sql`${after && sql`where seq > ${after.seq}`} order by seq`;
  const lengths = await db.values<[number]>(sql`select length(payload) from outbox ${inOrder} limit ${size}`);
  let characters = 0;
  const count = lengths.filter(([length]) => (characters += length) <= BATCH_CHARACTERS).length;
  return selectQueued(db, sql`${inOrder} limit ${Math.max(1, count)}`);
}

/** What a member holds of a party without the ledger right. The blanks are not theirs to send. */
const withoutBlanks = (record: AnyRecord): Record<string, unknown> =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null && value !== ""));

/** A record keeps the version that its changes were made on for as long as any of them waits. */
export async function wireChangesOf(db: Db, batch: Queued[]): Promise<WireChange[]> {
  const accessTo = await readAccess(db);
  const versions = new Map<string, number | null>();
  for (const [entity, changes] of groupBy(batch, (change): Entity => change.entity)) {
    const ids = listOf(changes.map(({ recordId }) => recordId));
    const rows = await db.values<[string, number | null]>(
      sql`select id, version from ${TABLES[entity]} where id in ${ids}`,
    );
    for (const [id, version] of rows) versions.set(id, version);
  }
  return batch.map(({ recordId, entity, op, payload, changeId, bookId, currency, carried }) => ({
    id: recordId,
    entity,
    op,
    payload:
      carried && entity === "party" && !may(accessTo(bookId), "read", entity)
        ? withoutBlanks(payload)
        : payload,
    updatedAt: payload.updatedAt,
    changeId,
    baseVersion: versions.get(recordId) ?? null,
    currency,
    carried: carried || undefined,
  }));
}

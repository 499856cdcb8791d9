import { ENTITIES, newId, referrersOf, type Entity } from "@daybook/core";
import { sql } from "drizzle-orm";
import { insertRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { readAccess, selectRecords, storedRecords } from "../database/records";
import { listOf, selectValue } from "../database/rows";
import { TABLES } from "../schema/records";
import { outbox } from "../schema/sync";
import type { Queued } from "./outbox";

// A server that was restored from a backup is asked which of this device's versions it lacks, and gets those
// records again.

export async function heldVersions(db: Db, bookId: string): Promise<number[]> {
  const selects = ENTITIES.map(
    (entity) => sql`select version from ${TABLES[entity]} where bookId = ${bookId} and version is not null`,
  );
  return (await db.values<[number]>(sql.join(selects, sql.raw(" union all ")))).flat();
}

const isParent = (entity: Entity): boolean => entity === "book" || referrersOf(entity).length > 0;

/** Queues the records of these versions ahead of all else, each after those that it refers to. */
export async function queueAgain(db: Db, bookId: string, versions: number[]): Promise<void> {
  const isOwner = (await readAccess(db))(bookId).role === "owner";
  const currency = (await storedRecords(db, "book", [bookId]))[0]?.currency ?? null;
  const changes: Omit<Queued, "seq">[] = [];
  // Whoever sends a book that the server lacks becomes its owner.
  for (const entity of ENTITIES.filter((entity) => isOwner || entity !== "book")) {
    // A waiting edit carries its whole record anyway, but a parent has to arrive before its children.
    const unlessWaiting = isParent(entity)
      ? undefined
      : sql`and id not in (select recordId from outbox where op <> 'delete')`;
    const lost = sql`where bookId = ${bookId} and version in ${listOf(versions)} ${unlessWaiting} order by version`;
    for (const payload of await selectRecords(db, entity, lost)) {
      const op = payload.deletedAt ? "delete" : "update";
      changes.push({
        changeId: newId(),
        bookId,
        entity,
        recordId: payload.id,
        op,
        payload,
        currency,
        carried: true,
      });
    }
  }
  const first =
    (await selectValue<number>(db, sql`select min(0, coalesce(min(seq), 0)) from outbox`))! - changes.length;
  await insertRows(
    db,
    outbox,
    changes.map((change, i) => ({ ...change, seq: first + i })),
  );
}

import {
  byId,
  ENTITIES,
  groupBy,
  parseRecord,
  Refusal,
  type AnyRecord,
  type Change,
  type News,
  type PullAnswer,
  type PushAnswer,
  type SyncedRecord,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { insertRows, updateRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { listOf } from "../database/rows";
import { TABLES } from "../schema/records";
import { activity, bookAccess } from "../schema/sync";
import { dropBook, dropRecords, putRecords } from "../writing/put";
import type { Writer } from "../writing/writer";
import { setAside } from "./not-saved";
import { pendingAmong, selectQueued, unqueue, type Queued } from "./outbox";
import { logChanges } from "./queue";
import { saveCursor } from "./state";

// Each answer of the server is stored in one transaction with its cursor, so a kill leaves all of it or none.

/** Skipping a record that this release cannot read would show wrong totals, so the sync stops instead. */
function rowOf({ entity, payload, version }: SyncedRecord): AnyRecord & { version: number } {
  try {
    return Object.assign(parseRecord(entity, payload), { version });
  } catch {
    throw new Refusal("serverNewer");
  }
}

async function applyNews(db: Db, { records, removed, activity: lines, cursor }: News): Promise<void> {
  const pending = await pendingAmong(
    db,
    [...records, ...removed].map(({ id }) => id),
  );
  const byEntity = <T extends News["removed"][number]>(items: T[]) =>
    groupBy(
      items.filter(({ id }) => !pending.has(id)),
      ({ entity }) => entity,
    );
  await saveCursor(db, cursor);
  const rows = lines.map(({ id, bookId, userId, action, entity, entityId, at, details }) => {
    return { id, bookId, userId, action, entity, entityId, at, details };
  });
  await insertRows(db, activity, rows, "replace");
  // Books go last, as the ledgers of a new one are then derived in one go.
  const groups = [...byEntity(records)].sort(([a], [b]) => Number(a === "book") - Number(b === "book"));
  for (const [entity, group] of groups) await putRecords(db, entity, group.map(rowOf));
  for (const [entity, group] of byEntity(removed))
    await dropRecords(
      db,
      entity,
      group.map(({ id }) => id),
    );
}

/** Clears the changes that the answer names, and no others: the user may have made more meanwhile. */
export async function applyPushAnswer(
  { db, author }: Writer,
  batch: Queued[],
  answer: PushAnswer,
): Promise<void> {
  const sent = new Map(batch.map((change) => [change.changeId, change]));
  const accepted = answer.accepted.map((ack) => ({ ...ack, change: sent.get(ack.changeId)! }));
  await unqueue(
    db,
    accepted.map(({ change }) => change),
  );
  await setAside(
    db,
    answer.rejected.map(({ changeId, reason, values }) => ({ change: sent.get(changeId!)!, reason, values })),
  );
  // Records that an upload or a restore added have no line in Activity yet.
  const added = accepted.flatMap(({ unchanged, change: { changeId, op, entity, payload: after } }) =>
    op === "create" && !unchanged ? { changeId, change: { entity, before: null, after } as Change } : [],
  );
  await logChanges(db, added, author.userId, "keep");
  const idle = accepted.filter(({ unchanged }) => unchanged).map(({ changeId }) => changeId);
  if (idle.length > 0) await db.run(sql`delete from activity where id in ${listOf(idle)}`);

  // A record that the server holds differently gets its version only with that content. Until then a later
  // change of it must still meet the conflict.
  const corrected = new Set(answer.records.map(({ id }) => id));
  const asSent = accepted.filter(({ change }) => !corrected.has(change.recordId));
  for (const [entity, acks] of groupBy(asSent, ({ change }) => change.entity)) {
    const latest = byId(acks.map(({ change, version }) => ({ id: change.recordId, version })));
    await updateRows(db, TABLES[entity], [...latest.values()]);
  }
  await applyNews(db, answer);
}

/** Makes way for a book that is sent again from its start. Unsent changes and Activity stay. */
async function clearBook(db: Db, bookId: string): Promise<void> {
  for (const entity of ENTITIES) {
    const rows = await db.values<[string]>(
      sql`select id from ${TABLES[entity]} where bookId = ${bookId} and id not in (select recordId from outbox)`,
    );
    await dropRecords(db, entity, rows.flat());
  }
}

async function leaveBook(db: Db, bookId: string): Promise<void> {
  const unsent = await selectQueued(db, sql`where bookId = ${bookId} order by seq`);
  await setAside(
    db,
    unsent.map((change) => ({ change, reason: "bookMissing", values: {} })),
  );
  await dropBook(db, bookId);
}

export async function applyPullAnswer(db: Db, answer: PullAnswer): Promise<void> {
  const held = new Map((await db.select().from(bookAccess)).map((row) => [row.bookId, row]));
  for (const {
    id: bookId,
    access: { role, perms, readOnly },
    members,
    restart,
  } of answer.books) {
    const row = { bookId, role, perms, readOnly, members };
    if (JSON.stringify(row) !== JSON.stringify(held.get(bookId))) {
      await db.insert(bookAccess).values(row).onConflictDoUpdate({ target: bookAccess.bookId, set: row });
    }
    if (restart) await clearBook(db, bookId);
    held.delete(bookId);
  }
  for (const bookId of held.keys()) await leaveBook(db, bookId);
  await applyNews(db, answer);
}

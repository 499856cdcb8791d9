import { viewOf, type News, type PushAnswer } from "@daybook/core";
import { sql } from "drizzle-orm";
import { uuids, type Db } from "../db/database";
import { Batch } from "./batch";
import { unfetched, viewNumber, writeCursor, type Cursor } from "./cursor";
import { bringBackParents } from "./parents";
import { prepare, type Prepared, type UserPush } from "./prepare";
import { takeChanges, type Taken } from "./take";

/** The stored state of each record that the device would otherwise have wrong. */
function correctionsFor({
  doubted,
  evidence: { stored, accessTo, userId },
}: Taken): Pick<News, "records" | "removed"> {
  const news: Pick<News, "records" | "removed"> = { records: [], removed: [] };
  for (const [id, { entity }] of doubted) {
    const record = stored(id);
    const access = record?.entity === entity && accessTo(record.payload.bookId);
    const payload = access && viewOf(access, userId, entity, record.payload);
    if (payload) news.records.push({ entity, id, version: record.version, payload });
    else news.removed.push({ entity, id });
  }
  return news;
}

/** A device that had everything before its push still has, and need not pull its own changes back. */
function cursorAfter({ since, books, batch }: Prepared): Cursor {
  const cursor = new Map(since);
  for (const { id, version, access } of books.values()) {
    const seen = batch.counters.get(id)?.version ?? version;
    const isNew = version === 0;
    const place = since.get(id) ?? { ...unfetched(seen), ...(isNew && { view: viewNumber(access) }) };
    if (seen > 0) cursor.set(id, { ...place, seen, pulled: place.pulled === version ? seen : place.pulled });
  }
  return cursor;
}

/** What is left to do for a push once its changes are written. */
async function conclude(tx: Db, push: Prepared, taken: Taken): Promise<PushAnswer> {
  const { batch } = push;
  const { accepted, rejected, changed, doubted, lines, evidence } = taken;
  for (const line of await bringBackParents(tx, batch, changed, evidence.arrivedAt)) {
    doubted.set(line.entityId, line);
    lines.push(line);
  }
  return {
    accepted,
    rejected,
    ...correctionsFor(taken),
    activity: lines.map(({ version, position, byStaff, applied, ...line }) => line),
    cursor: writeCursor(cursorAfter(push)),
  };
}

/** Applies pushes in the transaction `tx`. Of several, one whose book is busy is left as it is, and gets null. */
export async function applyPushes(
  tx: Db,
  pushes: readonly UserPush[],
  now: Date,
  faulty?: Set<unknown>,
): Promise<(PushAnswer | null)[]> {
  const prepared = await prepare(tx, pushes, now);
  const taken = prepared.map((push) => push && takeChanges(push, now, faulty));
  const ready = prepared.filter((push) => push !== null);
  const unused = ready.flatMap(({ reserved, batch }) => reserved.filter((id) => !batch.counters.has(id)));
  if (unused.length > 0) await tx.execute(sql`delete from books where id = any(${uuids(unused)})`);
  await Batch.write(
    tx,
    ready.map(({ batch }) => batch),
    "user",
  );
  // One at a time, so that none goes on sending statements after another has ended the transaction.
  const answers: (PushAnswer | null)[] = [];
  for (const [i, push] of prepared.entries()) answers.push(push && (await conclude(tx, push, taken[i]!)));
  return answers;
}

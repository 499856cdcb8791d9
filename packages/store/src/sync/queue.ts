import { describeChange, newId, operationOf, type Activity, type Book, type Change } from "@daybook/core";
import { insertRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { activity, outbox } from "../schema/sync";

/**
 * Logs each change in Activity and queues it for the server, in the transaction that stores it. A guest has
 * no queue, since an upload sends everything, and sample books stay on the device.
 */
export async function recordChanges(
  db: Db,
  changes: Change[],
  userId: string | null,
  books: ReadonlyMap<string, Book>,
): Promise<void> {
  const lines = changes.map((change): Activity => ({
    id: newId(),
    bookId: change.after.bookId,
    userId,
    action: operationOf(change),
    entity: change.entity,
    entityId: change.after.id,
    at: change.after.updatedAt,
    details: describeChange(change),
  }));
  await insertRows(db, activity, lines);
  if (userId === null) return;

  const queued = changes.map(({ entity, after }, i) => {
    const { id: changeId, bookId, action: op } = lines[i]!;
    return {
      changeId,
      bookId,
      entity,
      recordId: after.id,
      op,
      payload: after,
      currency: books.get(bookId)?.currency,
    };
  });
  await insertRows(
    db,
    outbox,
    queued.filter(({ bookId }) => !books.get(bookId)?.sample),
  );
}

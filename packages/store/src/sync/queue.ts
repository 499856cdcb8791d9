import { describeChange, newId, operationOf, type Activity, type Book, type Change } from "@daybook/core";
import { insertRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { activity, outbox } from "../schema/sync";

/** A change with its id, which its place in the queue and its line in Activity share. */
export interface Numbered {
  changeId: string;
  change: Change;
}

export const numbered = (changes: Change[]): Numbered[] =>
  changes.map((change) => ({ changeId: newId(), change }));

/** Gives each change its line in Activity. */
export function logChanges(
  db: Db,
  changes: Numbered[],
  userId: string | null,
  ifLogged?: "keep",
): Promise<void> {
  const lines = changes.map(({ changeId, change }): Activity => ({
    id: changeId,
    bookId: change.after.bookId,
    userId,
    action: operationOf(change),
    entity: change.entity,
    entityId: change.after.id,
    at: change.after.updatedAt,
    details: describeChange(change),
  }));
  return insertRows(db, activity, lines, ifLogged);
}

/** Queues changes for the server, in the transaction that stores them. Sample books stay on the device. */
export function queueChanges(db: Db, changes: Numbered[], books: ReadonlyMap<string, Book>): Promise<void> {
  const queued = changes.map(({ changeId, change }) => ({
    changeId,
    bookId: change.after.bookId,
    entity: change.entity,
    recordId: change.after.id,
    op: operationOf(change),
    payload: change.after,
    currency: books.get(change.after.bookId)?.currency,
  }));
  return insertRows(
    db,
    outbox,
    queued.filter(({ bookId }) => !books.get(bookId)?.sample),
  );
}

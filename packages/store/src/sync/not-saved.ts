import {
  byId,
  describeChange,
  fieldOf,
  groupBy,
  referencesOf,
  Refusal,
  type ActivityDetails,
  type AnyRecord,
  type Change,
  type RefusalValues,
} from "@daybook/core";
import { eq, sql } from "drizzle-orm";
import { insertRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { storedRecords } from "../database/records";
import { listOf, selectValue } from "../database/rows";
import { notSaved } from "../schema/sync";
import type { Writer } from "../writing/writer";
import { unqueue, type Queued } from "./outbox";

/** A refused change. `record` is what was typed, and `action` and `details` read as a line of Activity does. */
export type NotSaved = typeof notSaved.$inferSelect;

export interface Refused {
  change: Queued;
  reason: string;
  values: RefusalValues;
}

async function namesOf(db: Db, changes: Queued[]): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  const references = changes.flatMap(({ entity, payload }) => referencesOf(entity, payload));
  for (const [entity, group] of groupBy(references, (reference) => reference.entity)) {
    for (const record of await storedRecords(db, entity, new Set(group.map(({ id }) => id)))) {
      names.set(record.id, String(fieldOf(record, "name") ?? fieldOf(record, "counterparty")));
    }
  }
  return names;
}

/** Moves changes from the queue, and from Activity, to "Not saved". Their records are for the caller to revert. */
export async function setAside(db: Db, refused: Refused[]): Promise<void> {
  if (refused.length === 0) return;
  const changes = refused.map(({ change }) => change);
  const lineIds = listOf(changes.map(({ changeId }) => changeId));
  const logged = new Map(
    await db.values<[string, string]>(sql`select id, details from activity where id in ${lineIds}`),
  );
  const books = byId(await storedRecords(db, "book", new Set(changes.map(({ bookId }) => bookId))));
  const names = await namesOf(db, changes);
  // A new book's later changes may be refused after the book has left the device.
  const formerNames = new Map(
    await db.values<[string, string]>(sql`select bookId, max(bookName) from notSaved group by bookId`),
  );

  const rows = refused.map(({ change, reason, values }): Omit<NotSaved, "seq"> => {
    const { changeId: id, bookId, entity, op: action, payload: record } = change;
    const details = logged.has(id)
      ? (JSON.parse(logged.get(id)!) as ActivityDetails)
      : describeChange({ entity, before: null, after: record } as Change);
    const named = referencesOf(entity, record).map((parent) => [parent.id, names.get(parent.id)]);
    return {
      ...{ id, bookId, entity, action, record, details, reason, values },
      bookName: books.get(bookId)?.name ?? formerNames.get(bookId) ?? "",
      currency: change.currency ?? books.get(bookId)?.currency ?? null,
      names: Object.fromEntries(named),
    };
  });
  await insertRows(db, notSaved, rows);
  await db.run(sql`delete from activity where id in ${lineIds}`);
  await unqueue(db, changes);
}

/** Oldest first, which is the order in which to try them again. */
export const listNotSaved = (db: Db): Promise<NotSaved[]> => db.select().from(notSaved).orderBy(notSaved.seq);

export const countNotSaved = async (db: Db): Promise<number> =>
  (await selectValue<number>(db, sql`select count(*) from notSaved`))!;

export async function discardNotSaved(writer: Writer, ids: readonly string[]): Promise<void> {
  await writer.db.run(sql`delete from notSaved where id in ${listOf(ids)}`);
}

/** What to save over the record as it is now: only what the change did, so that later edits of others stay. */
function redone(
  { action, record, details }: NotSaved,
  stored: AnyRecord | undefined,
  now: string,
): AnyRecord {
  if (!stored) return record;
  if (action === "delete") return { ...stored, deletedAt: stored.deletedAt ?? now };
  if (!details.after) return record;
  const fields = Object.keys(details.after).map((field) => [field, fieldOf(record, field)]);
  return { ...stored, ...Object.fromEntries(fields), deletedAt: record.deletedAt };
}

/** Makes the change again as a new one. If the rules or the user's rights still refuse it, it stays in the list. */
export async function retryNotSaved(writer: Writer, id: string): Promise<void> {
  const { db } = writer;
  const [item] = await db.select().from(notSaved).where(eq(notSaved.id, id));
  if (!item) return;
  const [book] = await storedRecords(db, "book", [item.bookId]);
  const [stored] = await storedRecords(db, item.entity, [item.record.id]);
  if (book && item.entity !== "book" && item.currency && item.currency !== book.currency) {
    throw new Refusal("currencyChanged");
  }
  await writer.save(item.entity, redone(item, stored, writer.now));
  await discardNotSaved(writer, [id]);
}

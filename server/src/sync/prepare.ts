import {
  derivedId,
  ENTITIES,
  fieldOf,
  fields,
  SYNC_LIMITS,
  traitsOf,
  type AnyRecord,
  type Entity,
  type WireChange,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { rowsOf, uuids, type Db } from "../db/database";
import type { Batch, Line } from "./batch";
import { claimedBookId } from "./judge";
import { bookIdsOf } from "./standings";

// What a push locks and reads before its changes are judged, in a few queries however many they are.

const idsAmong = (values: unknown[]): string[] =>
  [...new Set(values)].flatMap((value) => fields.id.safeParse(value).data ?? []);

/** The id of a change's line in Activity. */
export const lineIdOf = (userId: string, { changeId }: WireChange): string =>
  fields.id.safeParse(changeId).data ?? derivedId(userId, changeId);

/** Gives the user each new book that the changes name, while there is room. Returns their ids. */
export async function reserveBooks(tx: Db, userId: string, changes: WireChange[]): Promise<string[]> {
  const ids = idsAmong(changes.filter(({ entity }) => entity === "book").map(({ id }) => id));
  if (ids.length === 0) return [];
  const rows = await rowsOf<{ id: string }>(
    tx,
    sql`insert into books (id, owner_id)
      select id, ${userId} from unnest(${uuids(ids)}) as wanted (id)
      where not exists (select from books where books.id = wanted.id) order by id
      limit greatest(0, ${SYNC_LIMITS.books} - (select count(*) from books where owner_id = ${userId}))
      on conflict do nothing returning id`,
  );
  return rows.map(({ id }) => id);
}

/** Locks, in one order for every writer, those of the user's books that the changes can touch. */
export async function lockBooks(tx: Db, userId: string, changes: WireChange[]): Promise<Set<string>> {
  const rows = await rowsOf<{ id: string }>(
    tx,
    sql`select id from books where id = any(${bookIdsOf(userId)}) and (
        id = any(${uuids(idsAmong(changes.map(claimedBookId)))})
        or id in (select book_id from records where id = any(${uuids(changes.map(({ id }) => id))})))
      order by id for update`,
  );
  return new Set(rows.map(({ id }) => id));
}

/** Loads the changed records, their books, and whatever either version of them refers to. */
export async function loadRecords(batch: Batch, changes: WireChange[], bookIds: Set<string>): Promise<void> {
  const parentIds = (entity: Entity, record: object | null | undefined): unknown[] =>
    Object.keys(traitsOf(entity).references ?? {}).map(
      (field) => record && fieldOf(record as AnyRecord, field),
    );
  const sent = idsAmong(changes.flatMap(({ entity, payload }) => parentIds(entity, payload)));
  await batch.load([...changes.map(({ id }) => id), ...bookIds, ...sent]);
  await batch.load(
    idsAmong(changes.flatMap(({ id, entity }) => parentIds(entity, batch.records.get(id)?.payload))),
  );
}

export type KnownLine = Pick<Line, "id" | "entityId" | "version" | "applied"> & { userId: string | null };

/** The lines of those changes that have arrived before. */
export async function knownLines(tx: Db, lineIds: string[]): Promise<Map<string, KnownLine>> {
  const rows = await rowsOf<KnownLine>(
    tx,
    sql`select id, entity_id as "entityId", user_id as "userId", version, applied
      from activity where id = any(${uuids(lineIds)})`,
  );
  return new Map(rows.map((line) => [line.id, line]));
}

const AMOUNT_FIELDS = [
  ...new Set(ENTITIES.flatMap((entity) => traitsOf(entity).amount ?? [])),
  "creditLimitMinor",
];

/** Tells whether a book holds an amount at any point of the batch. Only books whose currency may change are read. */
export async function amountsHeld(
  tx: Db,
  batch: Batch,
  changes: WireChange[],
): Promise<(bookId: string) => boolean> {
  const bookIds = changes.flatMap(({ id, entity, payload }) => {
    const stored = entity === "book" ? batch.records.get(id) : undefined;
    return stored && payload?.currency !== fieldOf(stored.payload, "currency") ? id : [];
  });
  const hasAmount = sql.raw(AMOUNT_FIELDS.map((field) => `payload->>'${field}' is not null`).join(" or "));
  const outsideBatch =
    bookIds.length === 0
      ? []
      : await rowsOf<{ id: string }>(
          tx,
          sql`select id from unnest(${uuids(new Set(bookIds))}) as book (id) where exists (
            select from records where book_id = book.id and id <> all(${uuids(batch.records.keys())})
              and payload->>'deletedAt' is null and (${hasAmount}))`,
        );
  return (bookId) =>
    outsideBatch.some(({ id }) => id === bookId) ||
    [...batch.records.values()].some(
      ({ payload }) =>
        payload.bookId === bookId &&
        !payload.deletedAt &&
        AMOUNT_FIELDS.some((field) => fieldOf(payload, field)),
    );
}

import {
  byId,
  derivedId,
  fields,
  SYNC_LIMITS,
  traitsOf,
  type Entity,
  type User,
  type WireChange,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { given, listOf, rowsOf, uuids, type Db } from "../db/database";
import { Batch, type StoredLine } from "./batch";
import { claimedBookId, type StoredRecord } from "./judge";
import { RECORDS_BY_ID } from "./rows";
import { bookIdsOf, standingRows, standingsFrom, type StandingRow, type Standings } from "./standings";

// What a push locks and reads before its changes are judged, as a rule in one round trip however many they are.

type KnownLine = Pick<StoredLine, "id" | "entityId" | "userId" | "version" | "applied" | "action"> & {
  details: Pick<StoredLine["details"], "refusal">;
};

export interface Prepared {
  /** The ids of the new books that the user has been given. */
  reserved: string[];
  locked: Set<string>;
  standings: Standings;
  /** Holds the changed records, their books, and whatever either version of them refers to. */
  batch: Batch;
  /** The id of each change's line in Activity. */
  lineIds: Map<WireChange, string>;
  /** The lines of those changes that have arrived before. */
  known: Map<string, KnownLine>;
}

const idsAmong = (values: unknown[]): string[] =>
  [...new Set(values)].filter(Boolean).flatMap((value) => fields.id.safeParse(value).data ?? []);

/** The books of these records, and the other records that they refer to. */
const parentIdsOf = (records: { entity: Entity; payload?: Record<string, unknown> | null }[]): string[] =>
  idsAmong(
    records.flatMap(({ entity, payload }) =>
      ["bookId", ...Object.keys(traitsOf(entity).references ?? {})].map((field) => payload?.[field]),
    ),
  );

const lineIdOf = (userId: string, { changeId }: WireChange): string =>
  fields.id.safeParse(changeId).data ?? derivedId(userId, changeId);

/** Gives the user each new book that the changes name, while there is room. Returns their ids. */
async function reserveBooks(tx: Db, userId: string, changes: WireChange[]): Promise<string[]> {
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
const LOCK_BOOKS = sql`
  select id from books where id = any(${bookIdsOf(given("userId"))}) and (
    id = any(${given("bookIds")}::uuid[])
    or id in (select book_id from records where id = any(${given("recordIds")}::uuid[])))
  order by id for update`;

/** A statement of its own, since the one that waits for the locks sees the data as it was before the wait. */
const READ_UNDER_LOCK = sql`
  select ${listOf(standingRows(given("userId")))} as books, ${listOf(RECORDS_BY_ID)} as records,
    ${listOf(sql`
      select id, entity_id as "entityId", user_id as "userId", version, applied, action,
        case when action = 'none' then details else '{}' end as details
      from activity where id = any(${given("lineIds")}::uuid[])`)} as lines`;

export async function prepare(tx: Db, user: User, changes: WireChange[], now: Date): Promise<Prepared> {
  const userId = user.id;
  const recordIds = changes.map(({ id }) => id);
  const lineIds = new Map(changes.map((change) => [change, lineIdOf(userId, change)]));
  const [reserved, locked, [read]] = await Promise.all([
    reserveBooks(tx, userId, changes),
    rowsOf<{ id: string }>(tx, LOCK_BOOKS, {
      userId,
      recordIds,
      bookIds: idsAmong(changes.map(claimedBookId)),
    }),
    rowsOf<{ books: StandingRow[]; records: StoredRecord[]; lines: KnownLine[] }>(tx, READ_UNDER_LOCK, {
      userId,
      recordIds: [...recordIds, ...parentIdsOf(changes)],
      lineIds: [...lineIds.values()],
    }),
  ]);
  const standings = standingsFrom(user, read!.books);
  const batch = new Batch(tx, userId, standings, now);
  batch.hold(read!.records);
  await batch.load(parentIdsOf(recordIds.flatMap((id) => batch.records.get(id) ?? [])));
  return {
    reserved,
    locked: new Set(locked.map(({ id }) => id)),
    standings,
    batch,
    lineIds,
    known: byId(read!.lines),
  };
}

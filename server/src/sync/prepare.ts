import {
  byId,
  derivedId,
  fields,
  SYNC_LIMITS,
  traitsOf,
  type Entity,
  type Push,
  type User,
  type WireChange,
} from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { given, listOf, rowsOf, uuids, type Db } from "../db/database";
import { Batch, type StoredLine } from "./batch";
import { readCursor, type Cursor } from "./cursor";
import { checkNotBehind } from "./history";
import { claimedBookId, type StoredRecord } from "./judge";
import { RECORDS_BY_ID } from "./rows";
import {
  bookIdsOf,
  STANDINGS_OF_EACH,
  standingsFrom,
  type Standing,
  type StandingRow,
  type Standings,
} from "./standings";

// What pushes lock and read before their changes are judged, as a rule in one round trip however many they are.

export interface UserPush {
  user: User;
  request: Push;
}

type KnownLine = Pick<StoredLine, "id" | "entityId" | "userId" | "version" | "applied" | "action"> & {
  details: Pick<StoredLine["details"], "refusal">;
};

export interface Prepared extends UserPush {
  since: Cursor;
  /** The ids of the new books that the user has been given. */
  reserved: string[];
  /** The books that the changes can touch, all of them locked. */
  books: Map<string, Standing>;
  standings: Standings;
  /** Holds the changed records, their books, and whatever either version of them refers to. */
  batch: Batch;
  /** The id of each change's line in Activity. */
  lineIds: Map<WireChange, string>;
  /** The lines of those changes that have arrived before. */
  known: Map<string, KnownLine>;
}

export const isReadable = (change: Push["changes"][number]): change is WireChange =>
  !("unreadable" in change);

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

/** Locks, in one order for every writer, those of the users' books that the changes can touch. */
const lockBooks = (how: SQL): SQL => sql`
  select id from books
  where id = any(array(select unnest(${bookIdsOf(sql`asker.id`)}) from unnest(${given("userIds")}::uuid[]) as asker (id)))
    and (id = any(${given("bookIds")}::uuid[])
      or id in (select book_id from records where id = any(${given("recordIds")}::uuid[])))
  order by id for update ${how}`;

const [LOCK_BOOKS, LOCK_FREE_BOOKS] = [lockBooks(sql``), lockBooks(sql`skip locked`)];

/** A statement of its own, since the one that waits for the locks sees the data as it was before the wait. */
const READ_UNDER_LOCK = sql`
  select ${listOf(STANDINGS_OF_EACH)} as askers, ${listOf(RECORDS_BY_ID)} as records,
    ${listOf(sql`
      select id, entity_id as "entityId", user_id as "userId", version, applied, action,
        case when action = 'none' then details else '{}' end as details
      from activity where id = any(${given("lineIds")}::uuid[])`)} as lines`;

interface Read {
  askers: { books: StandingRow[] }[];
  records: StoredRecord[];
  lines: KnownLine[];
}

/** The ids that a push names. */
function namedBy(push: UserPush): Pick<Prepared, "lineIds"> & {
  changes: WireChange[];
  recordIds: string[];
  parentIds: string[];
  bookIds: string[];
} {
  const changes = push.request.changes.filter(isReadable);
  return {
    changes,
    recordIds: changes.map(({ id }) => id),
    parentIds: parentIdsOf(changes),
    bookIds: idsAmong(changes.map(claimedBookId)),
    lineIds: new Map(changes.map((change) => [change, lineIdOf(push.user.id, change)])),
  };
}

/**
 * A push that is alone waits for its books. Of several, none waits: one gets null if it needs a book that another
 * transaction holds, or that an earlier one of them needs.
 */
export async function prepare(tx: Db, pushes: readonly UserPush[], now: Date): Promise<(Prepared | null)[]> {
  const isAlone = pushes.length === 1;
  const cursors = pushes.map(({ request }) => readCursor(request.since));
  const named = pushes.map(namedBy);
  const userIds = pushes.map(({ user }) => user.id);
  const recordIds = named.flatMap((ids) => ids.recordIds);
  const [reserved, locked, [read]] = await Promise.all([
    isAlone ? reserveBooks(tx, userIds[0]!, named[0]!.changes) : [],
    rowsOf<{ id: string }>(tx, isAlone ? LOCK_BOOKS : LOCK_FREE_BOOKS, {
      userIds,
      recordIds,
      bookIds: named.flatMap((ids) => ids.bookIds),
    }),
    rowsOf<Read>(tx, READ_UNDER_LOCK, {
      userIds,
      recordIds: [...recordIds, ...named.flatMap((ids) => ids.parentIds)],
      lineIds: named.flatMap((ids) => [...ids.lineIds.values()]),
    }),
  ]);
  const [free, records, known] = [byId(locked), byId(read!.records), byId(read!.lines)];
  const storedAmong = (ids: string[]): StoredRecord[] => ids.flatMap((id) => records.get(id) ?? []);

  return Promise.all(
    pushes.map(async (push, i) => {
      const { recordIds, parentIds, bookIds, lineIds } = named[i]!;
      const standings = standingsFrom(push.user, read!.askers[i]!.books);
      const stored = storedAmong(recordIds);
      const needed = [...new Set([...bookIds, ...stored.map(({ payload }) => payload.bookId)])].flatMap(
        (id) => standings.get(id) ?? [],
      );
      if (!isAlone && !needed.every(({ id }) => free.has(id))) return null;
      const books = byId(needed.filter(({ id }) => free.delete(id)));
      const batch = new Batch(tx, push.user.id, standings, now);
      batch.hold([...stored, ...storedAmong(parentIds)]);
      const since = cursors[i]!;
      await Promise.all([batch.load(parentIdsOf(stored)), checkNotBehind(tx, since, standings)]);
      return { ...push, since, reserved, books, standings, batch, lineIds, known };
    }),
  );
}

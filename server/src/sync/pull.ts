import {
  may,
  viewOf,
  type Activity,
  type News,
  type PullAnswer,
  type SyncedRecord,
  type User,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { actAs, rowsOf, type Db } from "../db/database";
import { readCursor, viewNumber, writeCursor, type Cursor, type Place } from "./cursor";
import { checkNotBehind } from "./history";
import { readStandings, type Standing } from "./standings";

export const ACTIVITY_COLUMNS = sql.raw(
  `id, book_id as "bookId", user_id as "userId", action, entity, entity_id as "entityId", at, details`,
);

/** The versions of one book that a page covers: those after the place's `pulled`, up to `to`. */
interface Span {
  book: Standing;
  place: Place;
  to: number;
}

/** Where a page with room for `room` changes ends, how many changes it takes, and how many it leaves. */
async function measure(
  tx: Db,
  book: Standing,
  from: number,
  room: number,
): Promise<[number, number, number]> {
  const later = sql`from activity where book_id = ${book.id} and version > ${from} order by version`;
  const [next] = await rowsOf<{ position: number }>(tx, sql`select position ${later} limit 1`);
  const waiting = next ? book.changeCount - next.position + 1 : 0;
  if (waiting <= room) return [book.version, waiting, 0];
  if (room === 0) return [from, 0, waiting];
  const [last] = await rowsOf<{ version: number }>(
    tx,
    sql`select version ${later} offset ${room - 1} limit 1`,
  );
  return [last!.version, room, waiting - room];
}

/** Transactions that a member saw for their party, and that no longer have one. */
async function leftTheView(tx: Db, userId: string, { book, place, to }: Span): Promise<News["removed"]> {
  if (!book.access.perms.ledger || may(book.access, "read", "transaction")) return [];
  return rowsOf(
    tx,
    sql`select entity, id from records
      where book_id = ${book.id} and version > ${place.pulled} and version <= ${to} and was_unlinked
        and payload->>'partyId' is null and payload->>'createdBy' <> ${userId}`,
  );
}

/** Runs under row-level security. A book's own record comes last, so that a device never shows half a book. */
async function readSpan(
  tx: Db,
  userId: string,
  { book, place, to }: Span,
): Promise<[SyncedRecord[], Activity[]]> {
  const inSpan = sql`book_id = ${book.id} and version > ${place.pulled} and version <= ${to}`;
  const select = sql.raw("select entity, id, version, payload from");
  const parts = [sql`${select} records where ${inSpan} and (entity <> 'book' or not ${place.isFetching})`];
  if (!may(book.access, "read", "party")) parts.push(sql`${select} party_names where ${inSpan}`);
  if (place.isFetching && to === book.version) parts.push(sql`${select} records where id = ${book.id}`);
  const rows = await rowsOf<SyncedRecord>(tx, sql.join(parts, sql.raw(" union all ")));
  const records = rows.flatMap((row) => {
    const payload = viewOf(book.access, userId, row.entity, row.payload);
    return payload ? { ...row, payload } : [];
  });
  return [records, await rowsOf<Activity>(tx, sql`select ${ACTIVITY_COLUMNS} from activity where ${inSpan}`)];
}

const isCurrent = (book: Standing, place: Place | undefined): boolean =>
  place?.pulled === book.version && place.seen === book.version && place.view === viewNumber(book.access);

/** Touches the database only for books in which the device is not current. */
async function readPage(
  tx: Db,
  user: User,
  since: Cursor,
  standings: Map<string, Standing>,
  limit: number,
): Promise<PullAnswer> {
  await checkNotBehind(tx, since, standings);
  const news = { records: [], removed: [], activity: [], books: [] };
  const page: PullAnswer = { ...news, cursor: "", hasMore: false, remaining: 0, user };
  const cursor: Cursor = new Map();
  const spans: Span[] = [];
  let room = limit;

  for (const book of standings.values()) {
    if (book.version === 0) continue;
    const view = viewNumber(book.access);
    const restart = since.get(book.id)?.view !== view;
    const place = restart ? { pulled: 0, seen: 0, view, isFetching: true } : since.get(book.id)!;
    page.books.push({ id: book.id, access: book.access, members: book.members, restart });
    const [to, taken, left] = isCurrent(book, place)
      ? [book.version, 0, 0]
      : await measure(tx, book, place.pulled, room);
    room -= taken;
    page.remaining += left;
    // `seen` is the book's last version even before that is pulled, since its own record may be that late.
    cursor.set(book.id, { pulled: to, seen: book.version, view, isFetching: place.isFetching && left > 0 });
    if (taken > 0) spans.push({ book, place, to });
  }

  for (const span of spans) page.removed.push(...(await leftTheView(tx, user.id, span)));
  if (spans.length > 0) await actAs(tx, user.id);
  for (const span of spans) {
    const [records, activity] = await readSpan(tx, user.id, span);
    page.records.push(...records);
    page.activity.push(...activity);
  }
  return { ...page, cursor: writeCursor(cursor), hasMore: page.remaining > 0 };
}

export async function pull(
  db: Db,
  user: User,
  since: string | undefined,
  limit: number,
): Promise<PullAnswer> {
  const cursor = readCursor(since);
  const standings = await readStandings(db, user);
  if ([...standings.values()].every((book) => book.version === 0 || isCurrent(book, cursor.get(book.id)))) {
    return readPage(db, user, cursor, standings, limit);
  }
  // The rights are read again in the snapshot from which the rows come, or the cursor could pass hidden rows.
  return db.transaction(async (tx) => readPage(tx, user, cursor, await readStandings(tx, user), limit), {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });
}

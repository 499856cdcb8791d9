import type { PullAnswer, User } from "@daybook/core";
import { actAs, type Db } from "../db/database";
import { readCursor, viewNumber, writeCursor, type Cursor, type Place } from "./cursor";
import { checkNotBehind } from "./history";
import { leftTheView, measure, readSpan, type Span } from "./spans";
import { readStandings, type Standing, type Standings } from "./standings";

const isCurrent = (book: Standing, place: Place | undefined): boolean =>
  place?.pulled === book.version && place.seen === book.version && place.view === viewNumber(book.access);

/** Touches the database only for books in which the device is not current. */
async function readPage(
  tx: Db,
  user: User,
  since: Cursor,
  standings: Standings,
  limit: number,
): Promise<string> {
  await checkNotBehind(tx, since, standings);
  const books: PullAnswer["books"] = [];
  const cursor: Cursor = new Map();
  const spans: Span[] = [];
  let room = limit;
  let remaining = 0;

  for (const book of standings.values()) {
    if (book.version === 0) continue;
    const view = viewNumber(book.access);
    const restart = since.get(book.id)?.view !== view;
    const place = restart ? { pulled: 0, seen: 0, view, isFetching: true } : since.get(book.id)!;
    books.push({ id: book.id, access: book.access, members: book.members, restart });
    const { to, taken, left } = isCurrent(book, place)
      ? { to: book.version, taken: 0, left: 0 }
      : await measure(tx, user.id, book, place.pulled, room);
    room -= taken;
    remaining += left;
    // `seen` is the book's last version even before that is pulled, since its own record may be that late.
    cursor.set(book.id, { pulled: to, seen: book.version, view, isFetching: place.isFetching && left > 0 });
    if (to > place.pulled) spans.push({ book, place, to });
  }

  const [removed, , parts] = await Promise.all([
    Promise.all(spans.map((span) => leftTheView(tx, user.id, span))),
    spans.length > 0 && actAs(tx, user.id),
    Promise.all(spans.map((span) => readSpan(tx, user.id, span))),
  ]);
  const rest: Omit<PullAnswer, "records" | "activity"> = {
    removed: removed.flat(),
    books,
    cursor: writeCursor(cursor),
    hasMore: remaining > 0,
    remaining,
    user,
  };
  const list = (name: "records" | "activity"): string =>
    `"${name}":[${parts.flatMap((part) => part[name]).join()}]`;
  return `{${list("records")},${list("activity")},${JSON.stringify(rest).slice(1)}`;
}

/** A `PullAnswer` as JSON. With nothing new, the standings are all that it takes. */
export async function pull(
  db: Db,
  user: User,
  standings: Standings,
  { since, limit }: { since?: string; limit: number },
): Promise<string> {
  const cursor = readCursor(since);
  if ([...standings.values()].every((book) => book.version === 0 || isCurrent(book, cursor.get(book.id)))) {
    return readPage(db, user, cursor, standings, limit);
  }
  // The rights are read again in the snapshot from which the rows come, or the cursor could pass hidden rows.
  return db.transaction(async (tx) => readPage(tx, user, cursor, await readStandings(tx, user), limit), {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });
}

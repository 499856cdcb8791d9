import { sql, type SQL } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { asJson, rowsOf, type Db } from "../db/database";
import { DetailedRefusal } from "../http/errors";
import { unfetched, writeCursor, type Cursor } from "./cursor";
import type { Standings } from "./standings";

/**
 * The version after which a push numbers its changes. A book's counter never falls, and it also jumps ahead to
 * the clock, so that a server restored from a backup never gives out a version that it gave out before.
 */
export const startingVersion = (last: number, now: Date): number =>
  Math.max(last, now.getTime() * 1000 + randomInt(1000));

const isLost = (bookId: SQL, version: SQL): SQL => sql`
  (select 1 from activity a where a.book_id = ${bookId} and a.version = ${version} limit 1) is null
  and (exists (select from books where id = ${bookId}) or not exists (select from erased_books where id = ${bookId}))`;

/** Those of `versions` that the book's history does not have. */
export async function lostVersions(db: Db, bookId: string, versions: number[]): Promise<number[]> {
  const rows = await rowsOf<{ version: number }>(
    db,
    sql`select value::bigint as version from jsonb_array_elements(${asJson(versions)})
      where ${isLost(sql`${bookId}::uuid`, sql`value::bigint`)}`,
  );
  return rows.map(({ version }) => version);
}

/** Refuses a device that has seen what the server has lost, until it has queued that to be sent again. */
export async function checkNotBehind(db: Db, cursor: Cursor, standings: Standings): Promise<void> {
  const doubted = [...cursor]
    .filter(([bookId, { seen }]) => seen > 0 && seen !== standings.get(bookId)?.version)
    .map(([book, { seen }]) => ({ book, seen }));
  if (doubted.length === 0) return;
  const rows = await rowsOf<{ book: string }>(
    db,
    sql`select book from jsonb_to_recordset(${asJson(doubted)}) as place (book uuid, seen bigint)
      where ${isLost(sql`place.book`, sql`place.seen`)}`,
  );
  if (rows.length === 0) return;
  const bookIds = rows.map(({ book }) => book);
  const next = new Map(cursor);
  for (const bookId of bookIds) next.set(bookId, unfetched(standings.get(bookId)?.version ?? 0));
  throw new DetailedRefusal("serverBehind", { bookIds, cursor: writeCursor(next) });
}

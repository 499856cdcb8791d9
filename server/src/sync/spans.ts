import { ENTITIES, may, viewOf, type Entity, type News, type SyncedRecord } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { asJson, rowsOf, type Db } from "../db/database";
import type { Place } from "./cursor";
import type { Standing } from "./standings";

// What one page holds of one book. Rows are found by shelf or by author, so a member never pays for what is hidden.

/** The versions after the place's `pulled`, up to `to`. */
export interface Span {
  book: Standing;
  place: Place;
  to: number;
}

/** Records that lie together in the index, in the order of their versions. */
interface Shelf {
  entity: Entity;
  hadParty: boolean;
}

const SHELVES: Shelf[] = ENTITIES.flatMap((entity) =>
  [true, false].map((hadParty) => ({ entity, hadParty })),
);

const seesLedgerLinesOnly = ({ access }: Standing): boolean =>
  access.perms.ledger && !may(access, "read", "transaction");

/** The rows that `query` gives for each shelf. It may name the shelf's fields. */
const fromEach = (shelves: object[], query: SQL): SQL => sql`
  select item.* from jsonb_to_recordset(${asJson(shelves)}) as shelf (entity text, "hadParty" boolean, after bigint),
    lateral (${query}) as item`;

const onShelf = (book: Standing): SQL =>
  sql`book_id = ${book.id} and entity = shelf.entity and had_party = shelf."hadParty"`;

export const ACTIVITY_COLUMNS = sql.raw(
  `id, book_id as "bookId", user_id as "userId", action, entity, entity_id as "entityId", at, details`,
);

/** The lines of Activity that a user may read. The policy limits staff too, but in a way that no index serves. */
export const linesFor = (userId: string, book: Standing): SQL =>
  sql`book_id = ${book.id} and action <> 'none' ${sql`and by_staff and user_id = ${userId}`.if(book.access.role === "staff")}`;

/** The versions after `from` that concern a user, or at least the first `count` of them. */
function versionsFor(userId: string, book: Standing, from: number, count: number): SQL {
  const first = (rows: SQL): SQL =>
    sql`(select version from ${rows} and version > ${from} order by version limit ${count})`;
  const lines = first(sql`activity where ${linesFor(userId, book)}`);
  if (book.access.role === "owner") return lines;
  const shelves = SHELVES.filter(
    ({ entity, hadParty }) =>
      may(book.access, "read", entity) ||
      entity === "party" ||
      (entity === "transaction" && hadParty && seesLedgerLinesOnly(book)),
  );
  return sql`${lines}
    union ${first(sql`records where book_id = ${book.id} and staff_id = ${userId}`)}
    union ${fromEach(shelves, first(sql`records where ${onShelf(book)}`))}`;
}

/** Where a page with room for `room` changes ends, how many it takes, and how many of the book's it leaves. */
export async function measure(
  tx: Db,
  userId: string,
  book: Standing,
  from: number,
  room: number,
): Promise<{ to: number; taken: number; left: number }> {
  const [page] = await rowsOf<{ found: number; last: number | null; next: number | null }>(
    tx,
    sql`select found, last, (
        select position from activity where book_id = ${book.id} and action <> 'none' and version > coalesce(last, ${from})
        order by version limit 1) as next
      from (
        select count(*) as found, (array_agg(version order by version))[${room}] as last
        from (${versionsFor(userId, book, from, room + 1)}) as versions) as page`,
  );
  const { found, last, next } = page!;
  if (found <= room) return { to: book.version, taken: found, left: 0 };
  return { to: last ?? from, taken: room, left: book.changeCount - next! + 1 };
}

const within = ({ place, to }: Span): SQL => sql`version > ${place.pulled} and version <= ${to}`;

/** Transactions that a member saw for their party, and that no longer have one. The policies would hide them. */
export async function leftTheView(tx: Db, userId: string, span: Span): Promise<News["removed"]> {
  if (!seesLedgerLinesOnly(span.book)) return [];
  return rowsOf(
    tx,
    sql`select entity, id from records
      where book_id = ${span.book.id} and entity = 'transaction' and had_party and ${within(span)}
        and payload->>'partyId' is null and payload->>'createdBy' <> ${userId}`,
  );
}

/** Rows as the items of a JSON array. They go to the device as the database prints them. */
async function printed(tx: Db, query: SQL): Promise<string[]> {
  const [row] = await rowsOf<{ items: string | null }>(
    tx,
    sql`select string_agg(row_to_json(item)::text, ',') as items from (${query}) as item`,
  );
  return row!.items ? [row!.items] : [];
}

const SELECT_RECORDS = sql.raw("select entity, id, version, payload from");

/** The entities that the user reads whole. A book's own record comes last, so that a device never shows half a book. */
function wholeRecords(tx: Db, { book, place, to }: Span): Promise<string[]> {
  const shelves = SHELVES.filter(({ entity }) => may(book.access, "read", entity)).flatMap((shelf) => {
    if (shelf.entity !== "book" || !place.isFetching) return { ...shelf, after: place.pulled };
    return to === book.version ? { ...shelf, after: 0 } : [];
  });
  return printed(
    tx,
    fromEach(
      shelves,
      sql`${SELECT_RECORDS} records where ${onShelf(book)} and version > shelf.after and version <= ${to} order by version`,
    ),
  );
}

/** What a member sees of the other entities: parties by name, their own transactions, and those in the ledger. */
async function partialRecords(tx: Db, userId: string, span: Span): Promise<string[]> {
  const { id, access } = span.book;
  const inSpan = sql`book_id = ${id} and ${within(span)}`;
  const parts = [
    !may(access, "read", "party") && sql`party_names where ${inSpan}`,
    !may(access, "read", "transaction") && sql`records where ${inSpan} and staff_id = ${userId}`,
    seesLedgerLinesOnly(span.book) &&
      sql`records where ${inSpan} and entity = 'transaction' and had_party and staff_id is distinct from ${userId}`,
  ].flatMap((rows) => (rows ? sql`${SELECT_RECORDS} ${rows}` : []));
  if (parts.length === 0) return [];
  const rows = await rowsOf<SyncedRecord>(tx, sql.join(parts, sql.raw(" union all ")));
  return rows.flatMap((row) => {
    const payload = viewOf(access, userId, row.entity, row.payload);
    return payload ? JSON.stringify({ ...row, payload }) : [];
  });
}

/** Runs under row-level security. Each text is one or more items of a JSON array. */
export async function readSpan(
  tx: Db,
  userId: string,
  span: Span,
): Promise<{ records: string[]; activity: string[] }> {
  const [whole, partial, activity] = await Promise.all([
    wholeRecords(tx, span),
    partialRecords(tx, userId, span),
    printed(
      tx,
      sql`select ${ACTIVITY_COLUMNS} from activity where ${linesFor(userId, span.book)} and ${within(span)}`,
    ),
  ]);
  return { records: [...whole, ...partial], activity };
}

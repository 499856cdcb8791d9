import type { Day, SettlingLine } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../database/driver";
import { listOf, select, shapeOf } from "../database/rows";
import { ledgerLines } from "../schema/caches";

/** What settling reads and writes of a line. */
export interface CachedLine extends SettlingLine {
  partyId: string | null;
  source: string;
  due: Day;
  open: number;
  agesFrom: Day | null;
}

const CACHED = shapeOf<CachedLine>(ledgerLines, [
  "id",
  "partyId",
  "source",
  "date",
  "due",
  "gave",
  "got",
  "settlesId",
  "open",
  "agesFrom",
]);

export const selectCached = (db: Db, rest: SQL): Promise<CachedLine[]> => select(db, CACHED, rest);

/** Matches a party's lines, or with null, the open transactions that have no party. */
export const ofParty = (bookId: string, partyId: string | null): SQL =>
  sql`bookId = ${bookId} and partyId = ${partyId ?? ""}`;

/** Matches those of them that are open, without reading the settled years before. */
export const openOfParty = (bookId: string, partyId: string | null): SQL =>
  sql`${ofParty(bookId, partyId)} and open <> 0
    and date >= coalesce((select edgeDate from parties where id = ${partyId}), '')`;

/** Matches the open lines of the row of `parties` that the query is at. */
export const OPEN_OF_THIS_PARTY = sql.raw(
  "ledgerLines.bookId = parties.bookId and partyId = parties.id and date >= edgeDate and open <> 0",
);

/** Matches the lines whose ids `ids` selects. A line's key is found through its record. */
export function withIds(bookId: string, ids: SQL): SQL {
  const keysIn = (table: string): SQL =>
    sql`select coalesce(partyId, ''), date, id from ${sql.raw(table)} where id in ${ids}`;
  return sql`bookId = ${bookId}
    and (partyId, date, id) in (select * from (${keysIn("transactions")} union all ${keysIn("ledgerEntries")}))`;
}

/** Matches the stored lines that are in the place of these. */
export const atPlacesOf = (bookId: string, lines: Pick<CachedLine, "partyId" | "date" | "id">[]): SQL =>
  sql`bookId = ${bookId} and (partyId, date, id) in (select value->>0, value->>1, value->>2
    from ${listOf(lines.map(({ partyId, date, id }) => [partyId ?? "", date, id]))})`;

/** The lines in these ledgers that name another or are named, and those with the ids `alsoNamed`. They settle out of turn. */
export function linkedLines(
  db: Db,
  bookId: string,
  partyIds: string[],
  alsoNamed: string[] = [],
): Promise<CachedLine[]> {
  const naming = sql`from ledgerLines indexed by ledgerLines_naming
    where partyId in ${listOf(partyIds)} and settlesId is not null`;
  const ids = sql`(select id ${naming} union all select settlesId ${naming} union all select * from ${listOf(alsoNamed)})`;
  return selectCached(db, sql`from ledgerLines where ${withIds(bookId, ids)}`);
}

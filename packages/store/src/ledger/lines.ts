import {
  daysLate,
  groupBy,
  searchWords,
  worthOf,
  type Book,
  type Dated,
  type Day,
  type LedgerLine,
  type OpenRow,
  type PartyLedger,
} from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { ofParty, openOfParty, withIds } from "../caches/lines";
import type { Db } from "../database/driver";
import { selectRecords } from "../database/records";
import { allOf, listOf, select, selectValue, shapeOf } from "../database/rows";
import { anyOf, wordMatches } from "../database/search";
import { ledgerLines } from "../schema/caches";
import { newestFirst, type Page } from "../transactions/list";

/** A ledger line with what is open of it today. */
export interface LineRow extends LedgerLine {
  open: number;
  /** Null when it is settled, or is an advance. */
  agesFrom: Day | null;
}

export interface LedgerRow extends LineRow {
  /** The party's balance after this line, whatever the filter leaves out. */
  balance: bigint;
}

export interface LedgerFilter {
  from?: Day;
  to?: Day;
  search?: string;
  openOnly?: boolean;
}

const LINE_FIELDS = [
  "id",
  "source",
  "kind",
  "partyId",
  "date",
  "due",
  "gave",
  "got",
  "settlesId",
  "reference",
  "note",
  "method",
];
const LINE = shapeOf<LedgerLine>(ledgerLines, LINE_FIELDS);
const LINE_ROW = shapeOf<LineRow>(ledgerLines, [...LINE_FIELDS, "open", "agesFrom"]);
const SIDES = shapeOf<Pick<LedgerLine, "id" | "gave" | "got">>(ledgerLines, ["id", "gave", "got"]);

const placeOf = ({ date, id }: Dated): SQL => sql`(${date}, ${id})`;

/** One page of a party's ledger, newest first, with the running balance. */
export async function listLedger(
  db: Db,
  book: Pick<Book, "id" | "currency">,
  partyId: string,
  filter: LedgerFilter = {},
  page: Page = {},
): Promise<LedgerRow[]> {
  const own = ofParty(book.id, partyId);
  const words = searchWords(filter.search ?? "").map((word) =>
    anyOf(wordMatches(word, sql`max(gave, got)`, book.currency)),
  );
  const condition = allOf(
    filter.openOnly ? openOfParty(book.id, partyId) : own,
    filter.from && sql`date >= ${filter.from}`,
    filter.to && sql`date <= ${filter.to}`,
    ...words,
  );
  const rows = await select(db, LINE_ROW, sql`from ledgerLines ${newestFirst(condition, page)}`);
  if (rows.length === 0) return [];

  const [newest, oldest] = [placeOf(rows[0]!), placeOf(rows.at(-1)!)];
  const newer = sql`select coalesce(sum(gave - got), 0) from ledgerLines where ${own} and (date, id) > ${newest}`;
  let balance = BigInt(
    (await selectValue<string>(
      db,
      sql`select cast(balance - (${newer}) as text) from parties where id = ${partyId}`,
    )) ?? 0,
  );
  const hasGaps = filter.openOnly || words.length > 0;
  const span = sql`${own} and (date, id) >= ${oldest} and (date, id) <= ${newest}`;
  const balances = new Map<string, bigint>();
  for (const line of hasGaps
    ? await select(db, SIDES, sql`from ledgerLines ${newestFirst(span, { limit: -1 })}`)
    : rows) {
    balances.set(line.id, balance);
    balance -= BigInt(worthOf(line));
  }
  return rows.map((row) => Object.assign(row, { balance: balances.get(row.id)! }));
}

/** A party's open lines, oldest first. */
export async function listOpen(db: Db, bookId: string, partyId: string, today: Day): Promise<OpenRow[]> {
  const rows = await select(
    db,
    LINE_ROW,
    sql`from ledgerLines where ${openOfParty(bookId, partyId)} order by date, id`,
  );
  return rows.map((line) => ({
    line,
    open: line.open,
    due: line.agesFrom,
    daysLate: daysLate(line.agesFrom, today),
  }));
}

export const selectLines = (db: Db, rest: SQL): Promise<LedgerLine[]> => select(db, LINE, rest);

/** Every line of a party, or with null, the open transactions that have no party. */
export function allLines(db: Db, bookId: string, partyId: string | null): Promise<LedgerLine[]> {
  return selectLines(db, sql`from ledgerLines where ${ofParty(bookId, partyId)} order by date, id`);
}

export const linesOfParties = (bookId: string, partyIds: readonly string[]): SQL =>
  sql`from ledgerLines where bookId = ${bookId} and partyId in ${listOf(partyIds)}`;

/** The parties by name, each with its own of `lines`. */
export async function ledgersFrom(
  db: Db,
  bookId: string,
  partyIds: readonly string[],
  lines: LedgerLine[],
): Promise<PartyLedger[]> {
  const parties = await selectRecords(
    db,
    "party",
    sql`where id in ${listOf(partyIds)} and +bookId = ${bookId} and deletedAt is null order by foldedName, id`,
  );
  const linesByParty = groupBy(lines, (line) => line.partyId);
  return parties.map((party) => ({ party, lines: linesByParty.get(party.id) ?? [] }));
}

/** What core's statements are built from: the parties by name, each with all of its lines. */
export async function partyLedgers(
  db: Db,
  bookId: string,
  partyIds: readonly string[],
): Promise<PartyLedger[]> {
  const lines = await selectLines(db, sql`${linesOfParties(bookId, partyIds)} order by partyId, date, id`);
  return ledgersFrom(db, bookId, partyIds, lines);
}

export async function findLine(db: Db, bookId: string, id: string): Promise<LineRow | null> {
  return (
    (await select(db, LINE_ROW, sql`from ledgerLines where ${withIds(bookId, listOf([id]))}`))[0] ?? null
  );
}

export async function countLines(db: Db, bookId: string, partyId: string): Promise<number> {
  return (await selectValue<number>(
    db,
    sql`select count(*) from ledgerLines where ${ofParty(bookId, partyId)}`,
  ))!;
}

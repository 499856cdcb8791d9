import {
  fieldsOf,
  fold,
  phoneDigits,
  searchWords,
  type AgeBucket,
  type Day,
  type Party,
  type PartyNotice,
} from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { OPEN_OF_THIS_PARTY } from "../caches/lines";
import type { Db } from "../database/driver";
import { selectRecords } from "../database/records";
import { allOf, exact, listOf, select, shapeOf } from "../database/rows";
import { anyOf } from "../database/search";
import { parties } from "../schema/records";
import { PAGE_SIZE } from "../transactions/list";
import { inBucket } from "./ageing";

interface Owing {
  /** Positive when the party owes. */
  balance: bigint;
  /** The earliest due date among its open amounts. */
  oldestDue: Day | null;
}

export type PartyRow = Pick<Party, "id" | "name" | "role" | "contact" | "archived"> & Owing;
export type PartyAccount = Party & Owing & { lastDate: Day | null };

export const PARTY_STATES = ["owing", "overdue", "advance", "settled", "archived"] as const;
export const PARTY_SORTS = ["amount", "oldestDue", "latest", "name"] as const;
export type PartySort = (typeof PARTY_SORTS)[number];

/** To collect is what parties owe; to pay is what they are owed. */
export type Side = "toCollect" | "toPay";

export interface PartyFilter {
  /** Those who are both are listed under either. */
  role?: "customer" | "supplier";
  search?: string;
  state?: (typeof PARTY_STATES)[number];
  side?: Side;
  bucket?: AgeBucket;
  sort?: PartySort;
}

const OWING = { balance: exact("parties.balance") };
const ROW = shapeOf<PartyRow>(parties, ["id", "name", "role", "contact", "archived", "oldestDue"], OWING);
const ACCOUNT = shapeOf<PartyAccount>(parties, [...fieldsOf("party"), "oldestDue", "lastDate"], OWING);

const ORDERS: Record<PartySort, SQL> = {
  amount: sql`abs(parties.balance) desc, foldedName`,
  oldestDue: sql`oldestDue nulls last, abs(parties.balance) desc`,
  latest: sql`lastDate desc, foldedName`,
  name: sql`foldedName`,
};

/** An open amount that is not an advance has a due date, so `oldestDue` tells the two apart. */
const states = (today: Day): Record<NonNullable<PartyFilter["state"]>, SQL> => ({
  owing: sql`oldestDue is not null`,
  overdue: sql`oldestDue < ${today}`,
  advance: sql`parties.balance <> 0 and oldestDue is null`,
  settled: sql`parties.balance = 0 and not archived`,
  archived: sql`archived`,
});

function nameOrPhoneHas(word: string): SQL {
  const digits = /^[\d+()-]+$/.test(word) ? phoneDigits(word) : "";
  return anyOf([sql`instr(foldedName, ${word})`, ...(digits ? [sql`instr(phoneDigits, ${digits})`] : [])]);
}

/** Archived parties still count, so they are listed wherever a figure or a search leads. */
export function listParties(
  db: Db,
  bookId: string,
  filter: PartyFilter,
  today: Day,
  { offset = 0, limit = PAGE_SIZE } = {},
): Promise<PartyRow[]> {
  const words = searchWords(filter.search ?? "");
  const { sort = "name" } = filter;
  const condition = allOf(
    // The plus has SQLite read straight through the table, which is quicker unless the order is that of the index.
    sql`${sql.raw(sort === "name" ? "" : "+")}bookId = ${bookId} and deletedAt is null`,
    filter.role && sql`role in (${filter.role}, 'both')`,
    filter.state && states(today)[filter.state],
    filter.side && (filter.side === "toCollect" ? sql`parties.balance > 0` : sql`parties.balance < 0`),
    filter.bucket &&
      sql`exists (select 1 from ledgerLines where ${OPEN_OF_THIS_PARTY} and ${inBucket(filter.bucket, today)})`,
    !filter.state && !filter.side && !filter.bucket && words.length === 0 && sql`not archived`,
    ...words.map(nameOrPhoneHas),
  );
  return select(
    db,
    ROW,
    sql`from parties where ${condition} order by ${ORDERS[sort]}, rowid limit ${limit} offset ${offset}`,
  );
}

export async function findParty(db: Db, bookId: string, id: string): Promise<PartyAccount | null> {
  return (
    (
      await select(
        db,
        ACCOUNT,
        sql`from parties where id = ${id} and bookId = ${bookId} and deletedAt is null`,
      )
    )[0] ?? null
  );
}

const PHONE_TAIL = 8;

/** Other parties with the same words in their name, in any order, or a phone number that ends the same. */
export async function likelyDuplicates(
  db: Db,
  bookId: string,
  party: Pick<Party, "id" | "name" | "contact">,
): Promise<PartyRow[]> {
  const name = fold(party.name);
  const tail = phoneDigits(party.contact ?? "").slice(-PHONE_TAIL);
  const sameWords = allOf(
    sql`length(foldedName) = length(${name})`,
    ...searchWords(name).map((word) => sql`instr(' ' || foldedName || ' ', ${` ${word} `})`),
  );
  const alike = anyOf([
    sameWords,
    sql`replace(foldedName, ' ', '') = ${name.replaceAll(" ", "")}`,
    ...(tail.length >= 6 ? [sql`substr(phoneDigits, ${-PHONE_TAIL}) = ${tail}`] : []),
  ]);
  return select(
    db,
    ROW,
    sql`from parties where bookId = ${bookId} and deletedAt is null and id <> ${party.id} and ${alike} limit 3`,
  );
}

/** The latest notice of this kind for each of these parties that has one. */
export async function lastNotices(
  db: Db,
  bookId: string,
  partyIds: string[],
  kind: PartyNotice["kind"],
): Promise<Map<string, PartyNotice>> {
  const latest = sql`select (
    select id from partyNotices where bookId = ${bookId} and partyId = value and kind = ${kind} and deletedAt is null
    order by madeAt desc, id desc limit 1) from ${listOf(partyIds)}`;
  const notices = await selectRecords(db, "partyNotice", sql`where id in (${latest})`);
  return new Map(notices.map((notice) => [notice.partyId, notice]));
}

export async function lastNotice(
  db: Db,
  bookId: string,
  partyId: string,
  kind: PartyNotice["kind"],
): Promise<PartyNotice | null> {
  return (await lastNotices(db, bookId, [partyId], kind)).get(partyId) ?? null;
}

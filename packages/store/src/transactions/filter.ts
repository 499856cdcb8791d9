import {
  fold,
  OWNER_FLAGS,
  searchWords,
  type Book,
  type Day,
  type PaymentStatus,
  type TransactionType,
} from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../database/driver";
import { allOf, listOf } from "../database/rows";
import { anyOf, wordMatches } from "../database/search";

export interface TransactionFilter {
  /** Every word must be found in the note, reference, party, category or amount. */
  search?: string;
  types?: TransactionType[];
  /** Null finds those with no category. */
  categoryId?: string | null;
  /** Null finds those with no party. */
  partyId?: string | null;
  from?: Day;
  to?: Day;
  /** `open` is unpaid or partial. */
  status?: PaymentStatus | "open";
  /** Leaves out drawings and capital, as the figures on Home and in Reports do. */
  withoutOwnersMoney?: boolean;
}

/** The book to read, with its categories' names as the user reads them, which is what a search matches. */
export interface SearchScope extends Pick<Book, "id" | "currency"> {
  categories?: readonly { id: string; name: string }[];
}

const STATUSES: Record<NonNullable<TransactionFilter["status"]>, SQL> = {
  paid: sql`open = 0`,
  open: sql`open <> 0`,
  unpaid: sql`abs(open) = amountMinor`,
  partial: sql`open <> 0 and abs(open) <> amountMinor`,
};

/** Whether the filter reads only what `dayTotals` holds too. */
export const fitsDayTotals = (filter: TransactionFilter): boolean =>
  !filter.search?.trim() && filter.partyId === undefined && !filter.status;

async function wordCondition(db: Db, book: SearchScope, word: string): Promise<SQL> {
  const categoryIds = (book.categories ?? [])
    .filter(({ name }) => fold(name).includes(word))
    .map(({ id }) => id);
  const matchingParties = sql`select id from parties where bookId = ${book.id} and instr(foldedName, ${word})`;
  // Each alternative costs time on every row, so those that cannot match are left out.
  const hasParty = (await db.values(sql`${matchingParties} limit 1`)).length > 0;
  return anyOf([
    ...wordMatches(word, sql`amountMinor`, book.currency),
    ...(categoryIds.length > 0 ? [sql`categoryId in ${listOf(categoryIds)}`] : []),
    ...(hasParty ? [sql`partyId in (${matchingParties})`] : []),
  ]);
}

export async function filterCondition(db: Db, book: SearchScope, filter: TransactionFilter): Promise<SQL> {
  const words: SQL[] = [];
  for (const word of new Set(searchWords(filter.search ?? "")))
    words.push(await wordCondition(db, book, word));
  return allOf(
    sql`bookId = ${book.id}`,
    filter.from && sql`date >= ${filter.from}`,
    filter.to && sql`date <= ${filter.to}`,
    filter.status && STATUSES[filter.status],
    filter.types && sql`type in ${filter.types}`,
    filter.categoryId !== undefined && sql`coalesce(categoryId, '') = ${filter.categoryId ?? ""}`,
    filter.partyId !== undefined && sql`partyId is ${filter.partyId}`,
    filter.withoutOwnersMoney && sql`(flag is null or flag not in ${OWNER_FLAGS})`,
    ...words,
  );
}

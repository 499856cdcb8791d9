import { fieldsOf, type Dated, type Subtotal, type Transaction } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../database/driver";
import { allOf, exact, select, shapeOf } from "../database/rows";
import { dayTotals } from "../schema/caches";
import { transactions } from "../schema/records";
import { filterCondition, fitsDayTotals, type SearchScope, type TransactionFilter } from "./filter";

export const PAGE_SIZE = 50;

/** The rows that follow `after` in a list that runs newest first. */
export interface Page {
  after?: Dated;
  /** Ends the page at this row, however long that makes it. */
  through?: Dated;
  limit?: number;
}

export interface TransactionRow extends Transaction {
  partyName: string | null;
  /** What is still open of it, signed as a balance is. */
  open: number;
}

const ROW = shapeOf<TransactionRow>(transactions, [...fieldsOf("transaction"), "open"], {
  partyName: ["(select name from parties where parties.id = transactions.partyId)"],
});
const GROUPS = ["type", "flag", "categoryId"];
const SUBTOTAL = shapeOf<Subtotal>(transactions, GROUPS, {
  amount: exact("sum(amountMinor)"),
  count: ["count(*)"],
});
const DAY_SUBTOTAL = shapeOf<Subtotal>(dayTotals, GROUPS, {
  amount: exact("sum(amountMinor)"),
  count: ["sum(count)"],
});

/** `where` and what follows it, for one page of a table that has `date` and `id`. */
export function newestFirst(condition: SQL, { after, through, limit = through ? -1 : PAGE_SIZE }: Page): SQL {
  const older = after && sql`(date, id) < (${after.date}, ${after.id})`;
  const newer = through && sql`(date, id) >= (${through.date}, ${through.id})`;
  return sql`where ${allOf(condition, older, newer)} order by date desc, id desc limit ${limit}`;
}

export async function listTransactions(
  db: Db,
  book: SearchScope,
  filter: TransactionFilter = {},
  page: Page = {},
): Promise<TransactionRow[]> {
  const condition = sql`deletedAt is null and ${await filterCondition(db, book, filter)}`;
  return select(db, ROW, sql`from transactions ${newestFirst(condition, page)}`);
}

export async function findTransaction(db: Db, bookId: string, id: string): Promise<TransactionRow | null> {
  return (
    (
      await select(
        db,
        ROW,
        sql`from transactions where id = ${id} and bookId = ${bookId} and deletedAt is null`,
      )
    )[0] ?? null
  );
}

/** What the filtered transactions add up to, for core's `profitAndLoss`, `netTotal` and `flowsOf`. */
export async function listSubtotals(
  db: Db,
  book: SearchScope,
  filter: TransactionFilter,
): Promise<Subtotal[]> {
  const grouped = sql`${await filterCondition(db, book, filter)} group by type, flag, categoryId`;
  return fitsDayTotals(filter)
    ? select(db, DAY_SUBTOTAL, sql`from dayTotals where ${grouped}`)
    : select(db, SUBTOTAL, sql`from transactions where deletedAt is null and ${grouped}`);
}

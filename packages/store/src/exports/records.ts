import type { Category, LedgerEntry, Party, Transaction } from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { listRecords, selectRecords, storedRecords } from "../database/records";
import { allOf } from "../database/rows";
import { filterCondition, type SearchScope, type TransactionFilter } from "../transactions/filter";

export interface ExportedRecords {
  transactions: Transaction[];
  entries: LedgerEntry[];
  /** The lines that those name as settled, wherever their dates fall. */
  settled: (Transaction | LedgerEntry)[];
  parties: Party[];
  categories: Category[];
}

/** The filtered transactions, oldest first, and if asked the stored ledger entries of the same days. */
export async function recordsToExport(
  db: Db,
  book: SearchScope,
  filter: TransactionFilter,
  withEntries: boolean,
): Promise<ExportedRecords> {
  const filtered = sql`deletedAt is null and ${await filterCondition(db, book, filter)}`;
  const transactions = await selectRecords(db, "transaction", sql`where ${filtered} order by date, id`);
  const inRange = allOf(
    sql`bookId = ${book.id} and deletedAt is null`,
    filter.from && sql`date >= ${filter.from}`,
    filter.to && sql`date <= ${filter.to}`,
  );
  const entries = withEntries
    ? await selectRecords(db, "ledgerEntry", sql`where ${inRange} order by date, id`)
    : [];
  const named = new Set([...transactions, ...entries].flatMap(({ settlesId }) => settlesId ?? []));
  const settled = [
    ...(await storedRecords(db, "transaction", named)),
    ...(await storedRecords(db, "ledgerEntry", named)),
  ];
  return {
    transactions,
    entries,
    settled: settled.filter((line) => line.bookId === book.id && !line.deletedAt),
    parties: await listRecords(db, "party", book.id),
    categories: await listRecords(db, "category", book.id),
  };
}

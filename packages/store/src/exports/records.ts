import type { Category, Dated, LedgerEntry, Party, RecordOf, Transaction } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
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

const PAGE_SIZE = 20_000;

/** Reads a page at a time, since SQLite holds the whole of each answer in memory, and a browser never frees that. */
async function oldestFirst<E extends "transaction" | "ledgerEntry">(
  db: Db,
  entity: E,
  condition: SQL,
): Promise<RecordOf<E>[]> {
  const pages: RecordOf<E>[][] = [];
  for (let after: Dated | undefined = { date: "", id: "" }; after; after = pages.at(-1)![PAGE_SIZE - 1]) {
    const rest: SQL = sql`where (date, id) > (${after.date}, ${after.id}) and ${condition} order by date, id limit ${PAGE_SIZE}`;
    pages.push(await selectRecords(db, entity, rest));
  }
  return pages.flat();
}

/** The filtered transactions, oldest first, and if asked the stored ledger entries of the same days. */
export async function recordsToExport(
  db: Db,
  book: SearchScope,
  filter: TransactionFilter,
  withEntries: boolean,
): Promise<ExportedRecords> {
  const filtered = sql`deletedAt is null and ${await filterCondition(db, book, filter)}`;
  const transactions = await oldestFirst(db, "transaction", filtered);
  const inRange = allOf(
    sql`bookId = ${book.id} and deletedAt is null`,
    filter.from && sql`date >= ${filter.from}`,
    filter.to && sql`date <= ${filter.to}`,
  );
  const entries = withEntries ? await oldestFirst(db, "ledgerEntry", inRange) : [];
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

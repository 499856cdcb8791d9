import {
  decimalsOf,
  groupBy,
  type Book,
  type Day,
  type HeldLine,
  type HeldTransaction,
  type Holdings,
  type ImportRow,
  type LedgerRow,
  type TransactionRow,
} from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../database/driver";
import { listRecords, readAccess } from "../database/records";
import { listOf, select, shapeOf } from "../database/rows";
import { anyOf } from "../database/search";
import { ledgerLines } from "../schema/caches";
import { transactions } from "../schema/records";

type DatedAmount = Pick<TransactionRow, "date" | "amountMinor">;

const TRANSACTION = shapeOf<HeldTransaction>(transactions, [
  "date",
  "amountMinor",
  "type",
  "flag",
  "categoryId",
  "partyId",
  "note",
  "reference",
]);
const LINE = shapeOf<HeldLine>(ledgerLines, [
  "id",
  "source",
  "kind",
  "partyId",
  "date",
  "gave",
  "got",
  "reference",
  "note",
]);

/** Whether `column` and the date are those of one of `wanted`. The first test is cheap, and spares most rows the second. */
const isOneOf = (column: SQL, wanted: readonly DatedAmount[]): SQL =>
  sql`(+${column} in ${listOf(new Set(wanted.map(({ amountMinor }) => amountMinor)))}
    and date || ${column} in ${listOf(new Set(wanted.map(({ date, amountMinor }) => date + amountMinor)))})`;

async function likeTransactions(db: Db, bookId: string, rows: TransactionRow[]): Promise<HeldTransaction[]> {
  if (rows.length === 0) return [];
  const days = listOf(new Set(rows.map(({ date }) => date)));
  const alike = isOneOf(sql`amountMinor`, rows);
  return select(
    db,
    TRANSACTION,
    sql`from transactions where bookId = ${bookId} and deletedAt is null and date in ${days} and ${alike}`,
  );
}

/** The date and amount in a `settlesLabel`. */
function labelled(named: string, currency: string): DatedAmount[] {
  const [, date, whole, fraction = ""] = /^(\d{4}-\d\d-\d\d) (\d+)(?:\.(\d+))?/.exec(named) ?? [];
  return date ? [{ date, amountMinor: Number(whole + fraction.padEnd(decimalsOf(currency), "0")) }] : [];
}

async function likeLines(db: Db, book: Book, rows: readonly ImportRow[]): Promise<HeldLine[]> {
  const named = rows.flatMap((row) => (row.entity !== "party" && row.settles ? row.settles : []));
  const references = named.filter((name) => labelled(name, book.currency).length === 0);
  const wanted = [
    ...rows.filter((row): row is LedgerRow => row.entity === "ledgerEntry"),
    ...named.flatMap((name) => labelled(name, book.currency)),
  ];
  // One query for each, as a single "or" could not be answered from the index.
  const conditions = [
    wanted.length > 0 && anyOf([isOneOf(sql`gave`, wanted), isOneOf(sql`got`, wanted)]),
    references.length > 0 && sql`reference in ${listOf(references)}`,
    rows.some((row) => row.entity === "party" && row.opening) && sql`kind = 'opening'`,
  ];
  const found = new Map<string, HeldLine>();
  for (const condition of conditions) {
    const lines = condition
      ? await select(db, LINE, sql`from ledgerLines where bookId = ${book.id} and ${condition}`)
      : [];
    for (const line of lines) found.set(line.id, line);
  }
  return [...found.values()];
}

/** Each party's balance at the end of any day on which `rows` put an opening balance. */
async function openingDayBalances(
  db: Db,
  bookId: string,
  rows: readonly ImportRow[],
): Promise<Holdings["balanceThrough"]> {
  const days = rows.flatMap((row) =>
    row.entity === "party"
      ? (row.opening?.date ?? [])
      : row.entity === "ledgerEntry" && row.broughtForward
        ? row.date
        : [],
  );
  if (days.length === 0) return () => 0n;
  const first = days.reduce((a, b) => (a < b ? a : b));
  const last = days.reduce((a, b) => (a > b ? a : b));
  const sums = await db.values<[partyId: string, through: Day, sum: string]>(sql`
    select partyId, max(date, ${first}) as through, cast(sum(gave - got) as text) from ledgerLines
    where bookId = ${bookId} and partyId <> '' and date <= ${last} group by partyId, through`);
  const byParty = groupBy(sums, ([partyId]) => partyId);
  return (partyId, day) =>
    (byParty.get(partyId) ?? []).reduce(
      (total, [, through, sum]) => (through <= day ? total + BigInt(sum) : total),
      0n,
    );
}

/** Reads just what `planImport` needs to know about `rows`, however large the book. */
export async function holdingsFor(db: Db, book: Book, rows: readonly ImportRow[]): Promise<Holdings> {
  return {
    book,
    access: (await readAccess(db))(book.id),
    parties: await listRecords(db, "party", book.id),
    categories: await listRecords(db, "category", book.id),
    transactions: await likeTransactions(
      db,
      book.id,
      rows.filter((row) => row.entity === "transaction"),
    ),
    lines: await likeLines(db, book, rows),
    balanceThrough: await openingDayBalances(db, book.id, rows),
  };
}

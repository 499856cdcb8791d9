import {
  groupBy,
  holds,
  may,
  profitAndLoss,
  sumOf,
  type Day,
  type Period,
  type ProfitAndLoss,
  type Subtotal,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { BookEntry } from "../books/books";
import type { Db } from "../database/driver";
import { exact, listOf, select, shapeOf } from "../database/rows";
import { owedByBook } from "../ledger/owed";
import { dayTotals } from "../schema/caches";

// The only queries that cross books: for the switcher, and for All businesses.

const FIGURES = ["revenue", "netProfit", "toCollect", "toPay"] as const;

/** A figure is null where the user's rights do not give them the rows for it. */
export type BookFigures = Record<(typeof FIGURES)[number], bigint | null>;

export interface CurrencyGroup {
  currency: string;
  kind: BookEntry["kind"];
  sample: boolean;
  books: { book: BookEntry; figures: BookFigures }[];
  total: BookFigures;
}

/** To collect and To pay need the ledgers, and also the transactions that have no party. */
export const seesWhatIsOwed = ({ access }: BookEntry): boolean =>
  may(access, "read", "ledgerEntry") && may(access, "read", "transaction");

const SUBTOTAL = shapeOf<Subtotal & { bookId: string }>(dayTotals, ["bookId", "type", "flag"], {
  amount: exact("sum(amountMinor)"),
});

/** Each book's profit for a period, where the user may see it. */
export async function profitByBook(
  db: Db,
  books: readonly BookEntry[],
  { from, to }: Period,
): Promise<Map<string, ProfitAndLoss>> {
  const ids = books.filter(({ access }) => holds(access, "viewReports")).map(({ id }) => id);
  const subtotals = await select(
    db,
    SUBTOTAL,
    sql`from dayTotals where bookId in ${listOf(ids)} and date between ${from} and ${to} group by bookId, type, flag`,
  );
  const byBook = groupBy(subtotals, ({ bookId }) => bookId);
  return new Map(ids.map((id) => [id, profitAndLoss(byBook.get(id) ?? [])]));
}

/**
 * Totals are per currency and never converted, with personal money and samples
 * each apart. What is owed is as it stood when the period ended, or as it stands now.
 */
export async function overview(
  db: Db,
  books: readonly BookEntry[],
  period: Period,
  today: Day,
): Promise<CurrencyGroup[]> {
  const profits = await profitByBook(db, books, period);
  const owed = await owedByBook(
    db,
    books.filter(seesWhatIsOwed).map(({ id }) => id),
    period.to < today ? period.to : null,
  );
  const rows = books.map((book) => {
    const { revenue = null, netProfit = null } = profits.get(book.id) ?? {};
    const { toCollect = null, toPay = null } = owed.get(book.id) ?? {};
    return { book, figures: { revenue, netProfit, toCollect, toPay } };
  });
  const groups = groupBy(rows, ({ book }) => `${book.sample} ${book.kind} ${book.currency}`);
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, group]) => {
      const { currency, kind, sample } = group[0]!.book;
      const totals = FIGURES.map((name) => {
        const values = group.map(({ figures }) => figures[name]);
        return [name, values.includes(null) ? null : sumOf(values, (value) => value!)];
      });
      return { currency, kind, sample, books: group, total: Object.fromEntries(totals) as BookFigures };
    });
}

import { groupBy, holds, may, sumOf, type Day, type Period } from "@daybook/core";
import type { BookEntry } from "../books/books";
import type { Db } from "../database/driver";
import { owedNow, owedOn } from "../ledger/owed";
import { profitFor } from "./reports";

const FIGURES = ["revenue", "costs", "netProfit", "toCollect", "toPay"] as const;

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

async function figuresOf(db: Db, book: BookEntry, period: Period, today: Day): Promise<BookFigures> {
  const profit = holds(book.access, "viewReports") ? await profitFor(db, book, period) : null;
  const figures = {
    revenue: profit?.revenue ?? null,
    costs: profit?.costs ?? null,
    netProfit: profit?.netProfit ?? null,
  };
  if (!seesWhatIsOwed(book)) return { ...figures, toCollect: null, toPay: null };
  if (period.to < today) return { ...figures, ...(await owedOn(db, book.id, period.to)) };
  const { toCollect, toPay } = await owedNow(db, book.id, today);
  return { ...figures, toCollect: toCollect.total, toPay: toPay.total };
}

/**
 * The one query across books. Totals are per currency and never converted, with personal money and samples
 * each apart. What is owed is as it stood when the period ended, or as it stands now.
 */
export async function overview(
  db: Db,
  books: readonly BookEntry[],
  period: Period,
  today: Day,
): Promise<CurrencyGroup[]> {
  const rows: CurrencyGroup["books"] = [];
  for (const book of books) rows.push({ book, figures: await figuresOf(db, book, period, today) });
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

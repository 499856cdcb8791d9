import { groupBy, sumOf, type Transaction } from "@daybook/core";
import { sql } from "drizzle-orm";
import { insertRows } from "../database/bulk";
import type { Db } from "../database/driver";
import { listOf } from "../database/rows";
import { dayTotals, dueTotals } from "../schema/caches";
import type { CachedLine } from "./lines";

type Open = Pick<CachedLine, "open" | "agesFrom">;

/** What leaves a total and what joins it, by the total's key. `move` gives the difference in one figure, as text. */
function movesOf<T>(
  gone: readonly T[],
  added: readonly T[],
  keyOf: (item: T) => string,
): { item: T; move: (figureOf: (item: T) => number) => string }[] {
  const [leaving, joining] = [groupBy(gone, keyOf), groupBy(added, keyOf)];
  return [...new Map([...leaving, ...joining])].map(([key, [item]]) => ({
    item: item!,
    move: (figureOf) =>
      String(sumOf(joining.get(key) ?? [], figureOf) - sumOf(leaving.get(key) ?? [], figureOf)),
  }));
}

export async function moveDayTotals(
  db: Db,
  bookId: string,
  gone: Transaction[],
  added: Transaction[],
): Promise<void> {
  const rows = movesOf(gone, added, (t) => `${t.date} ${t.type} ${t.flag} ${t.categoryId}`).map(
    ({ item: { date, type, flag, categoryId }, move }) => ({
      bookId,
      date,
      type,
      flag,
      categoryId,
      amountMinor: move(({ amountMinor }) => amountMinor),
      count: move(() => 1),
    }),
  );
  await insertRows(db, dayTotals, rows, "add");
  if (gone.length === 0) return;
  const days = listOf(new Set(gone.map(({ date }) => date)));
  await db.run(sql`delete from dayTotals where bookId = ${bookId} and date in ${days} and count = 0`);
}

export async function moveDueTotals(db: Db, bookId: string, gone: Open[], added: Open[]): Promise<void> {
  const isOpen = ({ open }: Open): boolean => open !== 0;
  const rows = movesOf(gone.filter(isOpen), added.filter(isOpen), (line) => line.agesFrom ?? "").map(
    ({ item, move }) => ({
      bookId,
      agesFrom: item.agesFrom,
      toCollect: move(({ open }) => Math.max(open, 0)),
      toPay: move(({ open }) => Math.max(-open, 0)),
    }),
  );
  await insertRows(db, dueTotals, rows, "add");
}

import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

// Derived from the records in the transaction that changes them, and never synced or backed up.

/** Core's `LedgerLine` for each live entry, and for each live transaction that has a party or is not paid. */
export const ledgerLines = sqliteTable(
  "ledgerLines",
  {
    id: text().primaryKey(),
    bookId: text().notNull(),
    source: text().notNull(),
    kind: text().notNull(),
    partyId: text(),
    date: text().notNull(),
    due: text().notNull(),
    gave: integer().notNull(),
    got: integer().notNull(),
    settlesId: text(),
    reference: text().notNull(),
    note: text().notNull(),
    method: text(),
    foldedText: text().notNull(),
    open: integer().notNull(),
    /** Null for a line that is settled or is an advance. */
    agesFrom: text(),
  },
  (t) => [
    index("ledgerLines_party").on(t.bookId, t.partyId, t.date, t.id, t.gave, t.got, t.open),
    index("ledgerLines_naming")
      .on(t.partyId, t.settlesId)
      .where(sql`"settlesId" is not null`),
    index("ledgerLines_open")
      .on(t.bookId, t.partyId, t.date, t.id, t.open, t.agesFrom, t.gave, t.got)
      .where(sql`"open" <> 0`),
    index("ledgerLines_ageing")
      .on(t.bookId, t.agesFrom, t.open)
      .where(sql`"open" <> 0`),
  ],
);

/** Core's `Subtotal` for each day, so that a report reads days and not transactions. */
export const dayTotals = sqliteTable(
  "dayTotals",
  {
    bookId: text().notNull(),
    date: text().notNull(),
    type: text().notNull(),
    flag: text(),
    categoryId: text(),
    amountMinor: integer().notNull(),
    count: integer().notNull(),
  },
  (t) => [index("dayTotals_day").on(t.bookId, t.date, t.type, t.flag, t.categoryId, t.amountMinor, t.count)],
);

import { sql } from "drizzle-orm";
import { customType, index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

// Derived from the records in the transaction that changes them, and never synced or backed up. Each table is
// stored in the order of its key, so the rows that are read together lie together.

/** Reads as null what `insertRows` stored as an empty text. */
const optionalKey = customType<{ data: string | null; driverData: string }>({
  dataType: () => "text",
  fromDriver: (value) => value || null,
});

/** Core's `LedgerLine` for each live entry, and for each live transaction that has a party or is not paid. */
export const ledgerLines = sqliteTable(
  "ledgerLines",
  {
    bookId: text().notNull(),
    partyId: optionalKey().notNull(),
    date: text().notNull(),
    id: text().notNull(),
    gave: integer().notNull(),
    got: integer().notNull(),
    open: integer().notNull(),
    /** Null for a line that is settled or is an advance. */
    agesFrom: text(),
    due: text().notNull(),
    settlesId: text(),
    source: text().notNull(),
    kind: text().notNull(),
    method: text(),
    reference: text().notNull(),
    note: text().notNull(),
    foldedText: text().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.bookId, t.partyId, t.date, t.id] }),
    index("ledgerLines_naming")
      .on(t.partyId, t.settlesId)
      .where(sql`"settlesId" is not null`),
    index("ledgerLines_dueBeforeDate")
      .on(t.partyId, t.agesFrom)
      .where(sql`"agesFrom" < "date"`),
    index("ledgerLines_opening")
      .on(t.bookId, t.partyId)
      .where(sql`"kind" = 'opening'`),
  ],
);

/** Core's `Subtotal` for each day, so that a report reads days and not transactions. */
export const dayTotals = sqliteTable(
  "dayTotals",
  {
    bookId: text().notNull(),
    date: text().notNull(),
    type: text().notNull(),
    flag: optionalKey().notNull(),
    categoryId: optionalKey().notNull(),
    amountMinor: integer().notNull(),
    count: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.bookId, t.date, t.type, t.flag, t.categoryId] })],
);

/** What is open in a book by the day from which it is late, so that ageing reads days and not lines. */
export const dueTotals = sqliteTable(
  "dueTotals",
  {
    bookId: text().notNull(),
    agesFrom: optionalKey().notNull(),
    toCollect: integer().notNull(),
    toPay: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.bookId, t.agesFrom] })],
);

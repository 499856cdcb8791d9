import type { Entity } from "@daybook/core";
import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

// One table for each entity of core, with a column for each of its fields. There are no foreign keys: a pull
// may bring a child before its parent, and staff hold only a part of a book.

const common = {
  id: text().primaryKey(),
  bookId: text().notNull(),
  createdBy: text(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  /** The server's version of the record, or null if it has none. */
  version: integer(),
};

const archived = integer({ mode: "boolean" }).notNull();
const contactDetails = {
  email: text().notNull(),
  address: text().notNull(),
  taxNumber: text().notNull(),
  termsDays: integer(),
};
const line = {
  amountMinor: integer().notNull(),
  date: text().notNull(),
  note: text().notNull(),
  reference: text().notNull(),
  dueDate: text(),
  settlesId: text(),
};

export const books = sqliteTable("books", {
  ...common,
  kind: text().notNull(),
  name: text().notNull(),
  currency: text().notNull(),
  ownerId: text(),
  createdAt: text().notNull(),
  color: text().notNull(),
  logo: text(),
  phone: text().notNull(),
  ...contactDetails,
  paymentInstructions: text().notNull(),
  paymentLink: text().notNull(),
  yearStartMonth: integer().notNull(),
  closedThrough: text(),
  archived,
  sample: integer({ mode: "boolean" }).notNull(),
});

export const categories = sqliteTable(
  "categories",
  {
    ...common,
    name: text().notNull(),
    kind: text().notNull(),
    color: text().notNull(),
    preset: text(),
    archived,
  },
  (t) => [index("categories_book").on(t.bookId)],
);

/** A place after every line, where the edge of a ledger with nothing open lies. */
export const NO_EDGE = { date: "~", id: "" };

export const parties = sqliteTable(
  "parties",
  {
    ...common,
    name: text().notNull(),
    role: text().notNull(),
    contact: text(),
    ...contactDetails,
    creditLimitMinor: integer(),
    language: text(),
    note: text().notNull(),
    archived,
    // Caches, never synced.
    foldedName: text().notNull(),
    phoneDigits: text().notNull(),
    balance: integer().notNull().default(0),
    oldestDue: text(),
    lastDate: text(),
    /** The place of its oldest open line. */
    edgeDate: text().notNull().default(NO_EDGE.date),
    edgeId: text().notNull().default(NO_EDGE.id),
  },
  (t) => [index("parties_name").on(t.bookId, t.foldedName)],
);

export const transactions = sqliteTable(
  "transactions",
  {
    ...common,
    type: text().notNull(),
    flag: text(),
    ...line,
    paidMinor: integer(),
    categoryId: text(),
    partyId: text(),
    // Caches, never synced.
    foldedText: text().notNull(),
    open: integer().notNull().default(0),
  },
  (t) => [
    // Holds every column that a filter or a total reads, so that neither has to visit the table.
    index("transactions_list")
      .on(
        t.bookId,
        t.date,
        t.id,
        t.foldedText,
        t.amountMinor,
        t.open,
        t.type,
        t.flag,
        t.categoryId,
        t.partyId,
      )
      .where(sql`"deletedAt" is null`),
  ],
);

export const ledgerEntries = sqliteTable(
  "ledgerEntries",
  {
    ...common,
    partyId: text().notNull(),
    direction: text().notNull(),
    kind: text().notNull(),
    ...line,
    method: text(),
  },
  (t) => [index("ledgerEntries_book").on(t.bookId, t.date)],
);

export const partyNotices = sqliteTable(
  "partyNotices",
  {
    ...common,
    partyId: text().notNull(),
    kind: text().notNull(),
    madeAt: text().notNull(),
    date: text().notNull(),
    balance: text().notNull(),
  },
  (t) => [index("partyNotices_party").on(t.bookId, t.partyId, t.kind, t.madeAt)],
);

export const loans = sqliteTable("loans", {
  ...common,
  direction: text().notNull(),
  counterparty: text().notNull(),
  principalMinor: integer().notNull(),
  startDate: text().notNull(),
  dueDate: text(),
  remindDaysBefore: integer().notNull(),
});

export const repayments = sqliteTable("repayments", {
  ...common,
  loanId: text().notNull(),
  amountMinor: integer().notNull(),
  date: text().notNull(),
});

export const bills = sqliteTable("bills", {
  ...common,
  name: text().notNull(),
  amountMinor: integer().notNull(),
  dueDate: text().notNull(),
  repeat: text().notNull(),
  remindDaysBefore: integer().notNull(),
  active: integer({ mode: "boolean" }).notNull(),
  categoryId: text(),
});

export const billPayments = sqliteTable("billPayments", {
  ...common,
  billId: text().notNull(),
  amountMinor: integer().notNull(),
  paidOn: text().notNull(),
  forDueDate: text().notNull(),
});

export const budgets = sqliteTable("budgets", {
  ...common,
  categoryId: text().notNull(),
  period: text().notNull(),
  limitMinor: integer().notNull(),
});

export const goals = sqliteTable("goals", {
  ...common,
  name: text().notNull(),
  targetMinor: integer().notNull(),
  targetDate: text(),
  mode: text().notNull(),
  manualSavedMinor: integer().notNull(),
  startDate: text(),
});

export const TABLES = {
  book: books,
  category: categories,
  party: parties,
  transaction: transactions,
  ledgerEntry: ledgerEntries,
  partyNotice: partyNotices,
  loan: loans,
  repayment: repayments,
  bill: bills,
  billPayment: billPayments,
  budget: budgets,
  goal: goals,
} satisfies Record<Entity, unknown>;

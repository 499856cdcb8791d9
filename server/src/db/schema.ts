import {
  ENTITIES,
  traitsOf,
  type ActivityDetails,
  type AnyRecord,
  type Entity,
  type Operation,
  type Perms,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

// The row-level security on these tables is in migrations/0001_access.sql.

const count = () => bigint({ mode: "number" }).notNull();
const instant = () => timestamp({ withTimezone: true });

export const secrets = pgTable("secrets", { name: text().primaryKey(), value: text().notNull() });

export const users = pgTable("users", {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  premium: boolean().notNull().default(false),
  resetCodeHash: text(),
  resetExpiresAt: instant(),
});

const user = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: user().notNull(),
    keyHash: text().notNull().unique(),
    /** How many times the refresh token has been replaced. */
    generation: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);

/** Recent wrong guesses at passwords and codes. Every instance counts in the same rows. */
export const attempts = pgTable("attempts", {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The row that writers to a book lock. What the book is called, and the rest, is its record. */
export const books = pgTable(
  "books",
  {
    id: uuid().primaryKey(),
    ownerId: user().notNull(),
    /** The version of its last change, or 0 while the id is only reserved. */
    version: count().default(0),
    changeCount: count().default(0),
    /** How many of its live records hold an amount. While any does, it keeps its currency. */
    amountCount: count().default(0),
  },
  (t) => [index().on(t.ownerId)],
);

/** Books that went with their owner's account, which staff's devices must not take for lost ones. */
export const erasedBooks = pgTable("erased_books", { id: uuid().primaryKey() });

export const members = pgTable(
  "members",
  {
    id: uuid().primaryKey(),
    bookId: uuid()
      .notNull()
      .references(() => books.id, { onDelete: "cascade" }),
    userId: user(),
    email: text().notNull(),
    perms: jsonb().$type<Perms>().notNull(),
    status: text({ enum: ["invited", "active", "removed"] }).notNull(),
    codeHash: text().unique(),
    expiresAt: instant(),
  },
  (t) => [unique().on(t.bookId, t.email), index().on(t.userId)],
);

// Records and activity have no foreign key to their book: its row is locked for every write, and a check for
// each row would slow an upload.

const REFERENCE_FIELDS = [
  ...new Set(ENTITIES.flatMap((entity) => Object.keys(traitsOf(entity).references ?? {}))),
];

/** Every entity's records, so that a new field or entity needs no migration, unless it is a new kind of reference. */
export const records = pgTable(
  "records",
  {
    id: uuid().primaryKey(),
    bookId: uuid().notNull(),
    version: count(),
    entity: text().$type<Entity>().notNull(),
    /** The user and device that wrote this version, or null for the server itself. */
    writer: text(),
    /** Whether it has ever had a party, and so been in the view of those who only keep the ledger. */
    hadParty: boolean().notNull().default(false),
    /** Who entered a transaction, unless that was the owner. Staff always see their own. */
    staffId: text(),
    payload: jsonb().$type<AnyRecord>().notNull(),
  },
  (t) => [
    index().on(t.bookId, t.entity, t.hadParty, t.version),
    index()
      .on(t.bookId, t.staffId, t.version)
      .where(sql`staff_id is not null`),
    // A record's live children.
    ...REFERENCE_FIELDS.map((field) =>
      index(`records_${field}_index`)
        .on(sql.raw(`((payload->>'${field}')::uuid)`))
        .where(sql.raw(`payload->>'${field}' is not null and payload->>'deletedAt' is null`)),
    ),
  ],
);

/** One line for each version of a book, besides those whose action is `none`. Its id is the change's, which is how a repeated change is known. */
export const activity = pgTable(
  "activity",
  {
    id: uuid().primaryKey(),
    bookId: uuid().notNull(),
    version: count(),
    /** The book's `changeCount` once this change was made. */
    position: count(),
    userId: uuid().notNull(),
    byStaff: boolean().notNull(),
    entityId: uuid().notNull(),
    /** False if the change lost its conflict. */
    applied: boolean().notNull(),
    /** `none` is no line to read. It only keeps the answer to a change that had no effect, and has no position. */
    action: text().$type<Operation | "none">().notNull(),
    entity: text().$type<Entity>().notNull(),
    at: text().notNull(),
    details: json().$type<ActivityDetails>().notNull(),
  },
  (t) => [
    index().on(t.bookId, t.version),
    index()
      .on(t.bookId, t.userId, t.version)
      .where(sql`by_staff`),
  ],
);

/** Core's permission table, copied at each start for the policies to read. Any one row of an action allows it. */
export const permissions = pgTable("permissions", {
  entity: text().$type<Entity>().notNull(),
  action: text().notNull(),
  needs: jsonb().$type<Partial<Perms>>().notNull(),
});

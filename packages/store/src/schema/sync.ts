import type {
  ActivityDetails,
  AnyRecord,
  Entity,
  Member,
  Operation,
  Perms,
  RefusalValues,
} from "@daybook/core";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Changes that the server has not acknowledged, in the order in which they are to be sent. */
export const outbox = sqliteTable(
  "outbox",
  {
    seq: integer().primaryKey({ autoIncrement: true }),
    changeId: text().notNull(),
    bookId: text().notNull(),
    entity: text().$type<Entity>().notNull(),
    recordId: text().notNull(),
    op: text().$type<Operation>().notNull(),
    payload: text({ mode: "json" }).$type<AnyRecord>().notNull(),
    /** The book's currency when the change was made. */
    currency: text(),
    /** Whether this sends again what the server has lost. */
    carried: integer({ mode: "boolean" }).notNull().default(false),
  },
  (t) => [index("outbox_record").on(t.recordId)],
);

/** Changes that the server refused, with all that it takes to show them once their book is gone. */
export const notSaved = sqliteTable("notSaved", {
  seq: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull().unique(),
  bookId: text().notNull(),
  bookName: text().notNull(),
  currency: text(),
  entity: text().$type<Entity>().notNull(),
  action: text().$type<Operation>().notNull(),
  record: text({ mode: "json" }).$type<AnyRecord>().notNull(),
  details: text({ mode: "json" }).$type<ActivityDetails>().notNull(),
  /** The names of the records that it refers to, by their ids. */
  names: text({ mode: "json" }).$type<Record<string, string>>().notNull(),
  /** The refusal's code and values. */
  reason: text().notNull(),
  values: text({ mode: "json" }).$type<RefusalValues>().notNull(),
});

export const activity = sqliteTable(
  "activity",
  {
    id: text().primaryKey(),
    bookId: text().notNull(),
    userId: text(),
    action: text().$type<Operation>().notNull(),
    entity: text().$type<Entity>().notNull(),
    entityId: text().notNull(),
    at: text().notNull(),
    details: text({ mode: "json" }).$type<ActivityDetails>().notNull(),
  },
  (t) => [index("activity_book").on(t.bookId, t.at, t.id)],
);

/** The user's rights in each book that the server has told of. A book with no row here is their own. */
export const bookAccess = sqliteTable("bookAccess", {
  bookId: text().primaryKey(),
  role: text({ enum: ["owner", "staff"] }).notNull(),
  perms: text({ mode: "json" }).$type<Perms>().notNull(),
  readOnly: integer({ mode: "boolean" }).notNull(),
  members: text({ mode: "json" }).$type<Member[]>().notNull().default([]),
});

/** One row, once the database has synced. The cursor is kept here so that it moves with the records. */
export const syncState = sqliteTable("syncState", {
  deviceId: text().primaryKey(),
  cursor: text(),
});

import type { ActivityDetails, AnyRecord, Entity, Operation, Perms } from "@daybook/core";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Changes that the server has not acknowledged, in the order in which they were made. */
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
    before: text({ mode: "json" }).$type<AnyRecord>(),
  },
  (t) => [index("outbox_record").on(t.recordId)],
);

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
});

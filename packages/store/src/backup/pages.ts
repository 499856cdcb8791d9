import {
  ENTITIES,
  fields,
  parseOrRefuse,
  parseRecord,
  type Activity,
  type AnyRecord,
  type Book,
  type Entity,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { listBooks } from "../books/books";
import type { Db } from "../database/driver";
import { selectRecords } from "../database/records";
import { listOf, select, shapeOf } from "../database/rows";
import { activity } from "../schema/sync";

/** Some records of one entity. Pages come in the order of `ENTITIES`, so parents come before their children. */
export type Page = { entity: Entity; records: AnyRecord[] } | { entity: "activity"; records: Activity[] };

export const PAGE_ENTITIES: readonly Page["entity"][] = [...ENTITIES, "activity"];

const PAGE_SIZE = 4_000;

const fieldValues = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

const activitySchema = z.object({
  id: fields.id,
  bookId: fields.id,
  userId: z.string().nullable(),
  action: z.enum(["create", "update", "delete"]),
  entity: z.enum(ENTITIES),
  entityId: fields.id,
  at: fields.moment,
  details: z.looseObject({
    subject: fieldValues,
    before: fieldValues.optional(),
    after: fieldValues.optional(),
    loser: z.record(z.string(), z.unknown()).optional(),
  }),
});

export const ACTIVITY_FIELDS = Object.keys(activitySchema.shape);

const ACTIVITY = shapeOf<Activity>(activity, ACTIVITY_FIELDS);

export function parsePage(entity: Page["entity"], records: unknown[]): Page {
  return entity === "activity"
    ? { entity, records: records.map((record) => parseOrRefuse(activitySchema, record)) }
    : { entity, records: records.map((record) => parseRecord(entity, record)) };
}

/** The user's own real books. A shared book is its owner's to back up, and staff hold only a part of it. */
export async function ownBooks(db: Db): Promise<Book[]> {
  const books = await listBooks(db);
  return books.flatMap(({ access, ...book }) => (access.role === "owner" && !book.sample ? book : []));
}

/** Hands over all that `books` hold, a page at a time. Deleted records go too, so that they stay deleted. */
export async function eachPage(
  db: Db,
  books: Book[],
  take: (page: Page) => void | Promise<void>,
  entities = PAGE_ENTITIES,
): Promise<void> {
  const bookIds = listOf(books.map(({ id }) => id));
  async function read(entity: Page["entity"], after: string): Promise<Page> {
    const rest = sql`where +bookId in ${bookIds} and id > ${after} order by id limit ${PAGE_SIZE}`;
    return entity === "activity"
      ? { entity, records: await select(db, ACTIVITY, sql`from activity ${rest}`) }
      : { entity, records: await selectRecords(db, entity, rest) };
  }
  for (const entity of entities.filter((name) => name !== "book")) {
    let page = await read(entity, "");
    while (page.records.length === PAGE_SIZE) {
      const next = read(entity, page.records.at(-1)!.id);
      // It is read while this one is taken. Whichever fails, the other ends first.
      const ended = next.catch(() => undefined);
      try {
        await take(page);
      } finally {
        await ended;
      }
      page = await next;
    }
    if (page.records.length > 0) await take(page);
  }
}

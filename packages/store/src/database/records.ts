import {
  ENTITIES,
  fieldsOf,
  OWNER_ACCESS,
  Refusal,
  type Access,
  type Entity,
  type RecordOf,
} from "@daybook/core";
import { getTableName, sql, type SQL } from "drizzle-orm";
import { TABLES } from "../schema/records";
import { bookAccess } from "../schema/sync";
import type { Db } from "./driver";
import { allOf, select, selectPlain, shapeOf, type Shape } from "./rows";

const SHAPES = Object.fromEntries(
  ENTITIES.map((entity) => [entity, shapeOf(TABLES[entity], fieldsOf(entity))]),
) as {
  [E in Entity]: Shape<RecordOf<E>>;
};

const ACCESS = shapeOf<Access & { bookId: string }>(bookAccess, ["bookId", "role", "perms", "readOnly"]);

/** Runs `select <the record's fields> from <its table> <rest>`, across books and with deleted records. */
export function selectRecords<E extends Entity>(db: Db, entity: E, rest: SQL): Promise<RecordOf<E>[]> {
  return select<RecordOf<E>>(db, SHAPES[entity], sql`from ${TABLES[entity]} ${rest}`);
}

/** The stored records with these ids, deleted or not, in whichever book. */
export async function storedRecords<E extends Entity>(
  db: Db,
  entity: E,
  ids: Iterable<string>,
): Promise<RecordOf<E>[]> {
  const list = [...ids];
  if (list.length === 0) return [];
  const rest = `from "${getTableName(TABLES[entity])}" where id in (select value from json_each(?))`;
  return selectPlain<RecordOf<E>>(db, SHAPES[entity], rest, JSON.stringify(list));
}

/** A book's live records of one entity, oldest first. For transactions use the paged list. */
export function listRecords<E extends Entity>(
  db: Db,
  entity: E,
  bookId: string,
  where?: SQL,
): Promise<RecordOf<E>[]> {
  return selectRecords(
    db,
    entity,
    sql`where ${allOf(sql`bookId = ${bookId} and deletedAt is null`, where)} order by id`,
  );
}

export async function findRecord<E extends Entity>(
  db: Db,
  entity: E,
  bookId: string,
  id: string,
): Promise<RecordOf<E> | null> {
  return (await listRecords(db, entity, bookId, sql`id = ${id}`))[0] ?? null;
}

export async function getRecord<E extends Entity>(
  db: Db,
  entity: E,
  bookId: string,
  id: string,
): Promise<RecordOf<E>> {
  const record = await findRecord(db, entity, bookId, id);
  if (!record) throw new Refusal("recordMissing");
  return record;
}

/** Gives the user's access to each book. */
export async function readAccess(db: Db): Promise<(bookId: string) => Access> {
  const rows = await selectPlain(db, ACCESS, "from bookAccess");
  const byBook = new Map(rows.map(({ bookId, ...access }) => [bookId, access]));
  return (bookId) => byBook.get(bookId) ?? OWNER_ACCESS;
}

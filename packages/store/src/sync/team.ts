import type { Activity, Member } from "@daybook/core";
import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { allOf, select, shapeOf } from "../database/rows";
import { activity, bookAccess } from "../schema/sync";

const LINE = shapeOf<Activity>(activity, Object.keys(getTableColumns(activity)));

/** As of the last sync: the owner first, and removed members too, whom Activity still names. Staff get only themselves. */
export async function listMembers(db: Db, bookId: string): Promise<Member[]> {
  return (await db.select().from(bookAccess).where(eq(bookAccess.bookId, bookId)))[0]?.members ?? [];
}

/** A page of a book's Activity, newest first. The next page starts `after` the last line of this one. */
export function listActivity(
  db: Db,
  bookId: string,
  after?: Pick<Activity, "at" | "id">,
  limit = 50,
): Promise<Activity[]> {
  const where = allOf(sql`bookId = ${bookId}`, after && sql`(at, id) < (${after.at}, ${after.id})`);
  return select(db, LINE, sql`from activity where ${where} order by at desc, id desc limit ${limit}`);
}

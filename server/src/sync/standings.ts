import { OWNER_ACCESS, type Access, type Member, type User } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { rowsOf, type Db } from "../db/database";
import { MEMBER, ownerAsMember } from "../team/members";

/** Where a book stands, and where one user stands in it. */
export interface Standing {
  id: string;
  /** That of its last change, or 0 while it has none. */
  version: number;
  changeCount: number;
  access: Access;
  /** Those whom this user may know of. */
  members: Member[];
}

export const bookIdsOf = (userId: string): SQL => sql`array(
  select id from books where owner_id = ${userId}
  union all select book_id from members where user_id = ${userId} and status = 'active')`;

type Row = Omit<Standing, "access"> & { isOwner: boolean; isShared: boolean };

/** Every book that the user may open. */
export async function readStandings(db: Db, user: User): Promise<Map<string, Standing>> {
  const rows = await rowsOf<Row>(
    db,
    sql`
      select id, version, change_count as "changeCount", owner_id = ${user.id} as "isOwner",
        (select premium from users where users.id = owner_id) as "isShared",
        to_json(array(
          select ${MEMBER} from members
          where book_id = books.id and ${user.id} in (owner_id, user_id) order by members.id)) as members
      from books where id = any(${bookIdsOf(user.id)}) order by id`,
  );
  const standings = rows.map(({ isOwner, isShared, members, ...book }): Standing => {
    if (isOwner)
      return { ...book, access: OWNER_ACCESS, members: [ownerAsMember(book.id, user), ...members] };
    return { ...book, access: { role: "staff", perms: members[0]!.perms, readOnly: !isShared }, members };
  });
  return new Map(standings.map((standing) => [standing.id, standing]));
}

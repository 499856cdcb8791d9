import { OWNER_ACCESS, type Access, type Member, type User } from "@daybook/core";
import { sql, type SQL } from "drizzle-orm";
import { given, listOf, rowsOf, type Db } from "../db/database";
import { MEMBER, ownerAsMember } from "../team/members";

/** A book's running counts, which change only under its row lock. */
export interface Counters {
  id: string;
  /** That of its last change, or 0 while it has none. */
  version: number;
  changeCount: number;
  amountCount: number;
}

/** Where a book stands, and where one user stands in it. */
export interface Standing extends Counters {
  ownerId: string;
  access: Access;
  /** Those whom this user may know of. */
  members: Member[];
}

/** Every book that one user may open, by id. */
export type Standings = Map<string, Standing>;

export type StandingRow = Omit<Standing, "access"> & { isShared: boolean };

export const bookIdsOf = (userId: SQL): SQL => sql`array(
  select id from books where owner_id = ${userId}
  union all select book_id from members where user_id = ${userId} and status = 'active')`;

const standingRows = (userId: SQL): SQL => sql`
  select id, version, change_count as "changeCount", amount_count as "amountCount", owner_id as "ownerId",
    (select premium from users where users.id = owner_id) as "isShared",
    array(
      select ${MEMBER} from members
      where book_id = books.id and ${userId} in (owner_id, user_id) order by members.id) as members
  from books where id = any(${bookIdsOf(userId)}) order by id`;

export function standingsFrom(user: User, rows: StandingRow[]): Standings {
  const standings = rows.map(({ isShared, members, ...book }): Standing => {
    if (book.ownerId === user.id)
      return { ...book, access: OWNER_ACCESS, members: [ownerAsMember(book.id, user), ...members] };
    return { ...book, access: { role: "staff", perms: members[0]!.perms, readOnly: !isShared }, members };
  });
  return new Map(standings.map((standing) => [standing.id, standing]));
}

/** One row for each of `userIds`, in their order. */
export const STANDINGS_OF_EACH = sql`
  select ${listOf(standingRows(sql`asker.id`))} as books
  from unnest(${given("userIds")}::uuid[]) with ordinality as asker (id, place) order by place`;

export async function readStandingsOfEach(db: Db, users: readonly User[]): Promise<Standings[]> {
  const rows = await rowsOf<{ books: StandingRow[] }>(db, STANDINGS_OF_EACH, {
    userIds: users.map(({ id }) => id),
  });
  return users.map((user, i) => standingsFrom(user, rows[i]!.books));
}

export const readStandings = async (db: Db, user: User): Promise<Standings> =>
  (await readStandingsOfEach(db, [user]))[0]!;

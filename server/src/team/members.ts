import {
  newId,
  OWNER_ACCESS,
  Refusal,
  type Invitation,
  type Member,
  type Perms,
  type User,
} from "@daybook/core";
import { and, eq, gt, inArray, ne, or, sql, type SQL } from "drizzle-orm";
import { hashCode, newCode } from "../accounts/codes";
import { admitGuess } from "../accounts/guesses";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { books, members, records, users } from "../db/schema";

const INVITE_MS = 7 * 86_400_000;

/** A row of `members` as a `Member`. */
export const MEMBER = sql<Member>`json_build_object(
  'id', members.id, 'bookId', members.book_id, 'userId', members.user_id, 'email', members.email,
  'role', 'staff', 'perms', members.perms, 'status', members.status,
  'expiresAt', to_char(members.expires_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;

export const ownerAsMember = (bookId: string, { id, email }: User): Member => ({
  id,
  bookId,
  userId: id,
  email,
  role: "owner",
  perms: OWNER_ACCESS.perms,
  status: "active",
  expiresAt: null,
});

/** Runs `work` under the book's lock, so that no push is judged by rights that have just been taken away. */
function asOwner<T>(db: Db, user: User, bookId: string, work: (tx: Db) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    const owned = await tx
      .select()
      .from(books)
      .where(and(eq(books.id, bookId), eq(books.ownerId, user.id)))
      .for("update");
    if (owned.length === 0) throw new Refusal("notAllowed");
    return work(tx);
  });
}

/** Inviting an address again replaces its earlier code. */
export function invite(
  { db, now }: Context,
  owner: User,
  bookId: string,
  { email, perms }: { email: string; perms: Perms },
): Promise<Invitation> {
  return asOwner(db, owner, bookId, async (tx) => {
    if (!owner.premium) throw new Refusal("premiumNeeded");
    const [book] = await tx.select().from(records).where(eq(records.id, bookId));
    if (!book || book.payload.deletedAt) throw new Refusal("bookMissing");
    if ("kind" in book.payload && book.payload.kind === "personal") throw new Refusal("personalNotShared");

    const code = newCode();
    const expiresAt = new Date(now().getTime() + INVITE_MS);
    const invited = { perms, status: "invited" as const, codeHash: hashCode(code), expiresAt };
    const [row] = await tx
      .insert(members)
      .values({ id: newId(), bookId, email, ...invited })
      .onConflictDoUpdate({
        target: [members.bookId, members.email],
        set: invited,
        setWhere: ne(members.status, "active"),
      })
      .returning({ member: MEMBER });
    if (!row || email === owner.email) throw new Refusal("alreadyMember", {}, "email");
    return { ...row.member, code, expiresAt: expiresAt.toISOString() };
  });
}

/** Anyone can register any address, so joining takes the code as well as the invited address. */
export async function acceptInvite(context: Context, user: User, code: string, ip: string): Promise<Member> {
  const { db, now } = context;
  const isOpenInvite = and(
    eq(members.codeHash, hashCode(code)),
    eq(members.email, user.email),
    gt(members.expiresAt, now()),
  );
  const [found] = await db
    .select({ isShared: users.premium })
    .from(members)
    .innerJoin(books, eq(books.id, members.bookId))
    .innerJoin(users, eq(users.id, books.ownerId))
    .where(isOpenInvite);
  await admitGuess(context, { target: `invite ${user.id}`, ip, isRight: found !== undefined });
  if (found && !found.isShared) throw new Refusal("premiumNeeded");
  const [row] = await db
    .update(members)
    .set({ userId: user.id, status: "active", codeHash: null, expiresAt: null })
    .where(isOpenInvite)
    .returning({ member: MEMBER });
  if (!row) throw new Refusal("inviteWrong", {}, "code");
  return row.member;
}

/** `id` is the member's own, or that of the user whose address it has. */
const isMember = (tx: Db, bookId: string, id: string): SQL | undefined =>
  and(
    eq(members.bookId, bookId),
    ne(members.status, "removed"),
    or(
      eq(members.id, id),
      inArray(members.email, tx.select({ email: users.email }).from(users).where(eq(users.id, id))),
    ),
  );

/** A removed member's row stays, so that Activity can still name them. */
export const REMOVAL = { status: "removed", codeHash: null, expiresAt: null } as const;

export function changeMember(
  db: Db,
  owner: User,
  { id: bookId, userId }: { id: string; userId: string },
  change: { perms: Perms } | typeof REMOVAL,
): Promise<Member> {
  return asOwner(db, owner, bookId, async (tx) => {
    const [row] = await tx
      .update(members)
      .set(change)
      .where(isMember(tx, bookId, userId))
      .returning({ member: MEMBER });
    if (!row) throw new Refusal("memberMissing");
    return row.member;
  });
}

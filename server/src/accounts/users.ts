import { personalBookId, Refusal, type User } from "@daybook/core";
import bcrypt from "bcryptjs";
import { and, eq, gt, inArray, ne } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { activity, books, erasedBooks, members, records, sessions, users } from "../db/schema";
import { hashCode, newCode, sha256 } from "./codes";
import { admitGuess } from "./guesses";
import { USER } from "./sessions";

const COST = 10;
const RESET_MINUTES = 30;

/** Compared with when no account has the address, so that the time taken does not tell. */
const NOBODY = bcrypt.genSaltSync(COST).padEnd(60, ".");

/** bcrypt ignores what follows 72 bytes, and keyboards differ in how they compose accents. */
const digestOf = (password: string): string => sha256(password.normalize("NFKC"));

export interface Credentials {
  email: string;
  password: string;
}

export async function register(db: Db, { email, password }: Credentials): Promise<User> {
  const passwordHash = await bcrypt.hash(digestOf(password), COST);
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ id: randomUUID(), email, passwordHash })
      .onConflictDoNothing()
      .returning(USER);
    if (!user) throw new Refusal("emailTaken", {}, "email");
    // Anyone who learns the user's id can work this one out, and must not be able to take it first.
    await tx.insert(books).values({ id: personalBookId(user.id), ownerId: user.id });
    return user;
  });
}

/** The user whose password this is, or null. */
export async function checkPassword(
  context: Context,
  { email, password }: Credentials,
  ip: string,
): Promise<User | null> {
  const [found] = await context.db
    .select({ user: USER, hash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  const isRight = await bcrypt.compare(digestOf(password), found?.hash ?? NOBODY);
  await admitGuess(context, { target: `password ${email}`, ip, isRight });
  return isRight ? found!.user : null;
}

/** Sets a password and signs out every session but `keptSessionId`. */
export async function setPassword(
  db: Db,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await bcrypt.hash(digestOf(password), COST);
  await db.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash, resetCodeHash: null }).where(eq(users.id, userId));
    const others = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
    await tx.delete(sessions).where(and(eq(sessions.userId, userId), others));
  });
}

/** A code with which the account's password can be set, or null if there is no such account. */
export async function issueResetCode({ db, now }: Context, email: string): Promise<string | null> {
  const code = newCode();
  const resetExpiresAt = new Date(now().getTime() + RESET_MINUTES * 60_000);
  const changed = await db
    .update(users)
    .set({ resetCodeHash: hashCode(code), resetExpiresAt })
    .where(eq(users.email, email))
    .returning(USER);
  return changed.length > 0 ? code : null;
}

export const resetMail = (code: string): { subject: string; text: string } => ({
  subject: "Your Daybook code",
  text: `${code}\n\nEnter this code in Daybook within ${RESET_MINUTES} minutes to choose a new password.\nIf you did not ask for it, ignore this message.\n`,
});

export async function resetPassword(
  context: Context,
  { email, password, code }: Credentials & { code: string },
  ip: string,
): Promise<User> {
  const { db, now } = context;
  const [user] = await db
    .select(USER)
    .from(users)
    .where(
      and(eq(users.email, email), eq(users.resetCodeHash, hashCode(code)), gt(users.resetExpiresAt, now())),
    );
  await admitGuess(context, { target: `reset ${email}`, ip, isRight: user !== undefined });
  if (!user) throw new Refusal("codeWrong", {}, "code");
  await setPassword(db, user.id, password);
  return user;
}

export async function setPremium(db: Db, userId: string, premium: boolean): Promise<void> {
  await db.update(users).set({ premium }).where(eq(users.id, userId));
}

/** Erases the account and the books that it owns. What it entered in other people's books is theirs, and stays. */
export function deleteAccount(db: Db, { id, email }: User): Promise<void> {
  return db.transaction(async (tx) => {
    // Locking the user first holds back a push that is making a new book.
    await tx.select(USER).from(users).where(eq(users.id, id)).for("update");
    const owned = await tx
      .select({ id: books.id })
      .from(books)
      .where(eq(books.ownerId, id))
      .orderBy(books.id)
      .for("update");
    const bookIds = owned.map((book) => book.id);
    await tx.delete(records).where(inArray(records.bookId, bookIds));
    await tx.delete(activity).where(inArray(activity.bookId, bookIds));
    await tx.delete(members).where(eq(members.email, email));
    await tx.insert(erasedBooks).values(owned).onConflictDoNothing();
    await tx.delete(users).where(eq(users.id, id));
  });
}

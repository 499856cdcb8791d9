import { newId, Refusal, type Tokens, type User } from "@daybook/core";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import { jwtVerify, SignJWT } from "jose";
import { createHmac, randomBytes } from "node:crypto";
import { LruMap } from "toad-cache";
import type { Context } from "../context";
import { rowsOf, sharedQuery, uuids, type Db } from "../db/database";
import { secrets, sessions, users } from "../db/schema";
import { sha256 } from "./codes";

const ACCESS_SECONDS = 15 * 60;
const SESSION_MS = 90 * 86_400_000;

export const USER = { id: users.id, email: users.email, premium: users.premium };

/** The signing secret, which the first instance to start makes for all. */
export async function storedSecret(db: Db): Promise<string> {
  const made = { name: "signing", value: randomBytes(32).toString("base64url") };
  await db.insert(secrets).values(made).onConflictDoNothing();
  return (await db.select().from(secrets).where(eq(secrets.name, made.name)))[0]!.value;
}

/**
 * A refresh token is the session's key, of which only a hash is stored, and a signed generation. The next one
 * follows from it, so a reply that was lost can be given again, and a server restored from a backup can honour
 * a token that it issued later.
 */
function refreshTokenOf({ secret }: Context, key: string, generation: number): string {
  const signature = createHmac("sha256", secret).update(`refresh ${key} ${generation}`).digest("base64url");
  return `${key}.${generation}.${signature}`;
}

function readRefreshToken(context: Context, token: string): { key: string; generation: number } | null {
  const [key = "", text] = token.split(".");
  const generation = Number(text);
  return sha256(refreshTokenOf(context, key, generation)) === sha256(token) ? { key, generation } : null;
}

async function tokensOf(
  context: Context,
  user: User,
  sessionId: string,
  refreshToken: string,
): Promise<Tokens> {
  const issuedAt = Math.floor(context.now().getTime() / 1000);
  const accessToken = await new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(user.id)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_SECONDS)
    .sign(context.secret);
  return { accessToken, refreshToken, user };
}

const expiry = ({ now }: Context): Date => new Date(now().getTime() + SESSION_MS);

export async function startSession(context: Context, user: User): Promise<Tokens> {
  const { db, now } = context;
  const [id, key] = [newId(), randomBytes(32).toString("base64url")];
  await db.delete(sessions).where(and(eq(sessions.userId, user.id), lte(sessions.expiresAt, now())));
  await db
    .insert(sessions)
    .values({ id, userId: user.id, keyHash: sha256(key), generation: 0, expiresAt: expiry(context) });
  return tokensOf(context, user, id, refreshTokenOf(context, key, 0));
}

export async function refreshSession(context: Context, token: string): Promise<Tokens> {
  const { db, now } = context;
  const read = readRefreshToken(context, token);
  if (!read) throw new Refusal("signInAgain");
  const next = read.generation + 1;
  const isThisSession = and(eq(sessions.keyHash, sha256(read.key)), eq(users.id, sessions.userId));
  const [found] = await db
    .update(sessions)
    .set({ generation: next, expiresAt: expiry(context) })
    .from(users)
    .where(and(isThisSession, lte(sessions.generation, next), gt(sessions.expiresAt, now())))
    .returning({ sessionId: sessions.id, ...USER });
  if (!found) {
    // A token whose successor has been used is in two hands, so neither keeps the session.
    await endSession(context, token);
    throw new Refusal("signInAgain");
  }
  const { sessionId, ...user } = found;
  return tokensOf(context, user, sessionId, refreshTokenOf(context, read.key, next));
}

export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const read = readRefreshToken(context, refreshToken);
  if (read) await context.db.delete(sessions).where(eq(sessions.keyHash, sha256(read.key)));
}

interface Claims {
  sid: string;
  exp: number;
}

/** Gives the user and session of an Authorization header, or refuses it. */
export type Authenticate = (authorization?: string) => Promise<{ user: User; sessionId: string }>;

/** The session is looked up each time, so that signing out or changing the password ends its tokens at once. */
export function authenticator({ db, secret, now }: Context): Authenticate {
  // A device sends one token many times, and checking its signature costs as much as the rest of a pull.
  const verified = new LruMap<Claims>(10_000);

  async function claimsOf(token: string): Promise<Claims> {
    const known = verified.get(token);
    if (known && known.exp * 1000 > now().getTime()) return known;
    const { payload } = await jwtVerify<Claims>(token, secret, {
      algorithms: ["HS256"],
      currentDate: now(),
    }).catch(() => Promise.reject(new Refusal("signInAgain")));
    verified.set(token, payload);
    return payload;
  }

  const userOf = sharedQuery(async (sessionIds: readonly string[]) => {
    const rows = await rowsOf<{ user: User | null }>(
      db,
      sql`select (
          select json_build_object('id', id, 'email', email, 'premium', premium) from users
          where id = (select user_id from sessions where id = asked.id)) as user
        from unnest(${uuids(sessionIds)}) with ordinality as asked (id, place) order by place`,
    );
    return rows.map(({ user }) => user);
  });

  return async (authorization = "") => {
    const { sid: sessionId } = await claimsOf(authorization.replace(/^Bearer /i, ""));
    const user = await userOf(sessionId);
    if (!user) throw new Refusal("signInAgain");
    return { user, sessionId };
  };
}

import { Refusal } from "@daybook/core";
import { and, gt, inArray, lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { attempts } from "../db/schema";
import { sha256 } from "./codes";

const WINDOW_MINUTES = 15;

// The tight limit is for one address, so that a stranger cannot cheaply lock the account's owner out.
const FROM_ONE_ADDRESS = 10;
const FROM_ANYWHERE = 100;

export interface Guess {
  /** What is being guessed, such as one account's password. */
  target: string;
  ip: string;
  isRight: boolean;
}

/** Counts a wrong guess. Past the limit it refuses right and wrong alike, so that guessing on teaches nothing. */
export async function admitGuess({ db, now }: Context, { target, ip, isRight }: Guess): Promise<void> {
  const limits = new Map([
    [sha256(target), FROM_ANYWHERE],
    [sha256(`${target} ${ip}`), FROM_ONE_ADDRESS],
  ]);
  const keys = [...limits.keys()];
  const expiresAt = new Date(now().getTime() + WINDOW_MINUTES * 60_000);
  if (!isRight) await db.delete(attempts).where(lte(attempts.expiresAt, now()));
  const counted = isRight
    ? await db
        .select()
        .from(attempts)
        .where(and(inArray(attempts.key, keys), gt(attempts.expiresAt, now())))
    : await db
        .insert(attempts)
        .values(keys.map((key) => ({ key, count: 1, expiresAt })))
        .onConflictDoUpdate({ target: attempts.key, set: { count: sql`${attempts.count} + 1` } })
        .returning();
  if (counted.some(({ key, count }) => count + Number(isRight) > limits.get(key)!)) {
    throw new Refusal("tooManyAttempts");
  }
}

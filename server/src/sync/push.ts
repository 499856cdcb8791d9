import type { Push, PushAnswer, User } from "@daybook/core";
import { TransactionRollbackError } from "drizzle-orm";
import type { Context } from "../context";
import { sqlStateOf } from "../db/database";
import { applyChanges } from "./apply";
import { PolicyRefusal } from "./rows";

/** Another book took the same id at the same moment, or two writers met. Judging again settles it. */
const isRace = (error: unknown): boolean => /^(23505|40P01)$/.test(sqlStateOf(error) ?? "");

/** Bad data, a broken constraint or a policy: it would fail again, unlike a full disk or a lost connection. */
const isFaultOfChange = (error: unknown): boolean =>
  error instanceof PolicyRefusal || /^(22...|23514|42501)$/.test(sqlStateOf(error) ?? "");

/** Bounds the work that one request can cause. */
const MOST_TRIES = 8;

/**
 * The rules should refuse whatever the database would. If they miss a change, it is found and rejected alone,
 * since a device sends the same batch until it is answered, and its whole queue would wait behind that change.
 */
export async function push(
  { db, now }: Context,
  user: User,
  request: Push,
  report: (error: unknown) => void,
): Promise<PushAnswer> {
  const faulty = new Set<unknown>();

  const failsWithin = (count: number): Promise<boolean> =>
    db
      .transaction(async (tx) => {
        await applyChanges(tx, user, { ...request, changes: request.changes.slice(0, count) }, now(), faulty);
        return tx.rollback();
      })
      .catch((error: unknown) => {
        if (error instanceof TransactionRollbackError) return false;
        return isFaultOfChange(error) || Promise.reject(error);
      });

  async function firstFaulty(): Promise<unknown> {
    let [passes, fails] = [0, request.changes.length];
    while (fails - passes > 1) {
      const middle = (passes + fails) >> 1;
      if (await failsWithin(middle)) fails = middle;
      else passes = middle;
    }
    return request.changes[passes];
  }

  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction((tx) => applyChanges(tx, user, request, now(), faulty));
    } catch (error) {
      if (tries === MOST_TRIES || !(isRace(error) || isFaultOfChange(error))) throw error;
      if (isRace(error)) continue;
      report(error);
      faulty.add(await firstFaulty());
    }
  }
}

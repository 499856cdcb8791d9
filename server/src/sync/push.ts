import { Refusal, type PushAnswer } from "@daybook/core";
import { TransactionRollbackError } from "drizzle-orm";
import type { Context } from "../context";
import { sharedQuery, sqlStateOf } from "../db/database";
import { applyPushes } from "./apply";
import { isReadable, type UserPush } from "./prepare";
import { PolicyRefusal } from "./rows";

/** Another book took the same id at the same moment, or two writers met. Judging again settles it. */
const isRace = (error: unknown): boolean => /^(23505|40P01)$/.test(sqlStateOf(error) ?? "");

/** Bad data, a broken constraint or a policy: it would fail again, unlike a full disk or a lost connection. */
const isFaultOfChange = (error: unknown): boolean =>
  error instanceof PolicyRefusal || /^(22...|23514|42501)$/.test(sqlStateOf(error) ?? "");

type Report = (error: unknown) => void;

/** Bounds the work that one request can cause. */
const MOST_TRIES = 8;

/**
 * The rules should refuse whatever the database would. If they miss a change, it is found and rejected alone,
 * since a device sends the same batch until it is answered, and its whole queue would wait behind that change.
 */
async function pushAlone(
  { db, now }: Context,
  { user, request }: UserPush,
  report: Report,
): Promise<PushAnswer> {
  const faulty = new Set<unknown>();

  const failsWithin = (count: number): Promise<boolean> =>
    db
      .transaction(async (tx) => {
        const changes = request.changes.slice(0, count);
        await applyPushes(tx, [{ user, request: { ...request, changes } }], now(), faulty);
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
      return (await db.transaction((tx) => applyPushes(tx, [{ user, request }], now(), faulty)))[0]!;
    } catch (error) {
      if (tries === MOST_TRIES || !(isRace(error) || isFaultOfChange(error))) throw error;
      if (isRace(error)) continue;
      report(error);
      faulty.add(await firstFaulty());
    }
  }
}

/** Enough to share the cost of a commit, and few enough that the next group is judged while one is written. */
const GROUP = { pushes: 25, changesEach: 20 };

/** A change of a book may make a new one, and only a push that is alone is given those. */
const canShare = ({ request: { changes } }: UserPush): boolean =>
  changes.length <= GROUP.changesEach &&
  changes.every((change) => isReadable(change) && change.entity !== "book");

/** Small pushes that arrive together share a transaction. If anything is in their way, each goes alone. */
export function pusher(context: Context, report: Report): (push: UserPush) => Promise<PushAnswer> {
  const { db, now } = context;
  const together = sharedQuery(async (pushes: readonly UserPush[]) => {
    const unanswered = pushes.map(() => null);
    if (pushes.length === 1) return unanswered;
    return db
      .transaction((tx) => applyPushes(tx, pushes, now()))
      .catch((error: unknown) => {
        if (!(error instanceof Refusal || isRace(error))) report(error);
        return unanswered;
      });
  }, GROUP.pushes);
  return async (push) => (canShare(push) && (await together(push))) || pushAlone(context, push, report);
}

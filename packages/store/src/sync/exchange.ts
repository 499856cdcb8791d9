import {
  behindSchema,
  chunks,
  Refusal,
  SYNC_LIMITS,
  versionsSchema,
  type Behind,
  type PullAnswer,
  type PushAnswer,
} from "@daybook/core";
import type { AxiosResponse } from "axios";
import type { Db } from "../database/driver";
import type { Store } from "../store";
import { applyPullAnswer, applyPushAnswer } from "./apply";
import { answerOf, refusalOf, type Connection, type Request } from "./connection";
import { countPending, nextBatch, wireChangesOf } from "./outbox";
import { heldVersions, queueAgain } from "./resend";
import { readState, saveCursor } from "./state";

export interface Progress {
  direction: "up" | "down";
  /** In changes. */
  done: number;
  total: number;
}

export interface Exchange {
  store: Store;
  connection: Connection;
  /** How many changes a request carries. It follows the link's speed, so that a slow one stays inside the timeout. */
  pace: { batchSize: number };
  /** Called between requests, while more are to come. */
  report: (progress: Progress) => void;
  isStopped: () => boolean;
}

const QUICK_MS = 1_500;
const SMALLEST_BATCH = 10;
const ARRIVING_MS = 100;
const SHARED_COMMIT_MS = 1_200;

const call = ({ connection, store }: Exchange, request: Request): Promise<AxiosResponse> =>
  connection.call(request, store.userId!);

/** `wasFull` tells from the answer whether the request used all of its room, and so says anything of the link. */
async function pacedCall(
  exchange: Exchange,
  request: Request,
  wasFull: (response: AxiosResponse) => boolean,
): Promise<AxiosResponse> {
  const { pace } = exchange;
  const slowDown = (): void => void (pace.batchSize = Math.max(SMALLEST_BATCH, pace.batchSize >> 2));
  const startedAt = Date.now();
  const isQuick = (): boolean => Date.now() - startedAt < QUICK_MS;
  const response = await call(exchange, request).catch((error: unknown) => {
    // A failure that came at once says nothing of the link's speed.
    if (!isQuick()) slowDown();
    throw error;
  });
  if (response.status === 413 || response.status === 500) slowDown();
  else if (isQuick() && wasFull(response)) pace.batchSize = Math.min(SYNC_LIMITS.batch, pace.batchSize * 2);
  return response;
}

async function resendLost(exchange: Exchange, { bookIds, cursor }: Behind): Promise<void> {
  const lost = new Map(bookIds.map((bookId) => [bookId, [] as number[]]));
  for (const [bookId, found] of lost) {
    const held = await exchange.store.read((db) => heldVersions(db, bookId));
    for (const versions of chunks(held, SYNC_LIMITS.batch)) {
      const response = await call(exchange, {
        method: "post",
        url: `/books/${bookId}/lost`,
        data: { versions },
      });
      found.push(...answerOf(response, versionsSchema).versions);
    }
  }
  await exchange.store.write(async ({ db }) => {
    for (const [bookId, versions] of lost) await queueAgain(db, bookId, versions);
    await saveCursor(db, cursor);
  });
}

// The records are checked as they are stored. Checking the whole answer here would do that twice.
const isNews = (response?: AxiosResponse): boolean =>
  typeof response?.data?.cursor === "string" && Array.isArray(response.data.records);

/** The answer to a push or a pull, or null if it has to be asked again because the server was behind. */
async function newsOf<T>(exchange: Exchange, response: AxiosResponse): Promise<T | null> {
  if (response.status === 409 && response.data?.code === "serverBehind") {
    await resendLost(exchange, behindSchema.parse(response.data));
    return null;
  }
  if (!isNews(response)) throw refusalOf(response);
  return response.data;
}

/** Sends the first changes of the queue, and returns how many the server has dealt with. */
async function pushBatch(exchange: Exchange): Promise<number> {
  const { store, pace } = exchange;
  const { batch, data } = await store.write(async ({ db }) => {
    const { deviceId, cursor: since } = await readState(db);
    const batch = await nextBatch(db, pace.batchSize);
    return { batch, data: { deviceId, since, changes: await wireChangesOf(db, batch) } };
  });
  const response = await pacedCall(
    exchange,
    { method: "post", url: "/sync/push", data },
    () => batch.length === pace.batchSize,
  );
  if (response.status === 413 && batch.length > SMALLEST_BATCH) return 0;
  const answer = await newsOf<PushAnswer>(exchange, response);
  if (!answer) return 0;
  if (answer.accepted.length + answer.rejected.length !== batch.length) throw new Refusal("notDaybook");
  await store.write(({ db }) => applyPushAnswer(db, batch, answer));
  return batch.length;
}

function askForPage(
  exchange: Exchange,
  since: string | null,
): { limit: number; response: Promise<AxiosResponse> } {
  const limit = exchange.pace.batchSize;
  const request = { url: "/sync/pull", params: { since, limit } };
  const response = pacedCall(exchange, request, ({ data }) => data?.hasMore === true);
  // It may fail before it is awaited, or be left unread.
  response.catch(() => undefined);
  return { limit, response };
}

const pause = (ms: number): Promise<undefined> =>
  new Promise((resolve) => setTimeout(() => resolve(undefined), ms));

/** Whether it got to the last page. Each page is asked for before the last is stored, so both ends work at once. */
async function pullPages(exchange: Exchange): Promise<boolean> {
  const { store, connection, report } = exchange;
  let asked = askForPage(exchange, (await store.write(({ db }) => readState(db))).cursor);
  let done = 0;

  /** A commit rewrites much of a large book's ledgers, so pages that are already here share one. Returns the last. */
  async function storeFrom(db: Db, page: PullAnswer, until: number): Promise<PullAnswer> {
    done += asked.limit;
    if (page.hasMore) {
      asked = askForPage(exchange, page.cursor);
      // Lets the request leave, and the screen draw.
      await pause(0);
    }
    await applyPullAnswer(db, page);
    if (!page.hasMore) return page;
    report({ direction: "down", done, total: done + page.remaining });
    if (Date.now() > until) return page;
    const next = await Promise.race([asked.response.catch(() => undefined), pause(ARRIVING_MS)]);
    return isNews(next) ? storeFrom(db, next!.data, until) : page;
  }

  while (!exchange.isStopped()) {
    const first = await newsOf<PullAnswer>(exchange, await asked.response);
    if (!first) return false;
    const last = await store.write(({ db }) => storeFrom(db, first, Date.now() + SHARED_COMMIT_MS));
    await connection.learn(last.user);
    if (!last.hasMore) return true;
  }
  return false;
}

/** Pushes until the queue is empty and pulls until there is no more. With nothing new, that is one request. */
export async function exchangeChanges(exchange: Exchange): Promise<void> {
  const { store, pace, report } = exchange;
  let done = 0;
  let isLong = false;
  let isPulled = false;
  while (!exchange.isStopped()) {
    const pending = await store.read(countPending);
    if (pending === 0 && isPulled) return;
    if (pending > 0) {
      if ((isLong ||= pending > pace.batchSize)) report({ direction: "up", done, total: done + pending });
      done += await pushBatch(exchange);
    }
    isPulled = pending === 0 && (await pullPages(exchange));
  }
}

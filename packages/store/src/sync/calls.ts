import { behindSchema, chunks, SYNC_LIMITS, versionsSchema, type Behind } from "@daybook/core";
import type { AxiosResponse } from "axios";
import type { Store } from "../store";
import { answerOf, refusalOf, type Connection, type Request } from "./connection";
import { heldVersions, queueAgain } from "./resend";
import { saveCursor } from "./state";

// What pushing and pulling share.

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
export const SMALLEST_BATCH = 10;

const call = ({ connection, store }: Exchange, request: Request): Promise<AxiosResponse> =>
  connection.call(request, store.userId!);

/** `wasFull` tells from the answer whether the request used all of its room, and so says anything of the link. */
export async function pacedCall(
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
export const isNews = (response?: AxiosResponse): boolean =>
  typeof response?.data?.cursor === "string" && Array.isArray(response.data.records);

/** The answer to a push or a pull, or null if it has to be asked again because the server was behind. */
export async function newsOf<T>(exchange: Exchange, response: AxiosResponse): Promise<T | null> {
  if (response.status === 409 && response.data?.code === "serverBehind") {
    await resendLost(exchange, behindSchema.parse(response.data));
    return null;
  }
  if (!isNews(response)) throw refusalOf(response);
  return response.data;
}

export const pause = (ms: number): Promise<undefined> =>
  new Promise((resolve) => setTimeout(() => resolve(undefined), ms));

import type { PullAnswer } from "@daybook/core";
import type { AxiosResponse } from "axios";
import type { Db } from "../database/driver";
import { applyPullAnswer } from "./apply";
import { isNews, newsOf, pacedCall, pause, type Exchange } from "./calls";
import { readState } from "./state";

const ARRIVING_MS = 100;
const SHARED_COMMIT_MS = 1_200;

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

/** Whether it got to the last page. Each page is asked for before the last is stored, so both ends work at once. */
export async function pullPages(exchange: Exchange): Promise<boolean> {
  const { store, connection, report } = exchange;
  let asked = askForPage(exchange, (await store.write(({ db }) => readState(db))).cursor);
  let done = 0;

  /** A commit is slow in a large book, so pages that are already here share one. Returns the last. */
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

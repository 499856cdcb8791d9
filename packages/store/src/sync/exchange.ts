import type { Exchange } from "./calls";
import { countPending } from "./outbox";
import { pullPages } from "./pull";
import { pushBatches } from "./push";

/** Pushes until the queue is empty and pulls until there is no more. With nothing new, that is one request. */
export async function exchangeChanges(exchange: Exchange): Promise<void> {
  const { store, pace, report } = exchange;
  let done = 0;
  let isLong = false;
  let isPulled = false;

  async function countAndReport(): Promise<number> {
    const pending = await store.read(countPending);
    if (pending > 0 && (isLong ||= pending > pace.batchSize))
      report({ direction: "up", done, total: done + pending });
    return pending;
  }

  while (!exchange.isStopped()) {
    const pending = await countAndReport();
    if (pending === 0 && isPulled) return;
    if (pending > 0) await pushBatches(exchange, (count) => ((done += count), countAndReport()));
    isPulled = pending === 0 && (await pullPages(exchange));
  }
}

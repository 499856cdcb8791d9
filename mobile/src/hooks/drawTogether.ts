import { notifyManager, type QueryClient } from "@tanstack/react-query";

const PATIENCE_MS = 25;

/**
 * Holds an answer back for a moment while other reads are under way. A balance and the lines under it then change
 * in the same frame, and the screen is drawn once.
 */
export function drawAnswersTogether(client: QueryClient): void {
  const waiting: (() => void)[] = [];
  function draw(): void {
    for (const notify of waiting.splice(0)) notify();
  }
  notifyManager.setScheduler((notify) => {
    waiting.push(notify);
    setTimeout(() => (client.isFetching() ? setTimeout(draw, PATIENCE_MS) : draw()));
  });
}

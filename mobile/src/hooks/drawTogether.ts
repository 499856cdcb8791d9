import { notifyManager, type QueryClient } from "@tanstack/react-query";

/** For each read in turn. The screen is drawn while a longer one goes on. */
const PATIENCE_MS = 12;

/**
 * Holds an answer back while others keep coming. A balance and the lines under it then change in the same frame,
 * and the screen is drawn once. Returns the way to stop.
 */
export function drawAnswersTogether(client: QueryClient): () => void {
  const waiting: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  function draw(): void {
    for (const notify of waiting.splice(0)) notify();
  }
  function waitAfresh(): void {
    clearTimeout(timer);
    timer = setTimeout(() => (client.isFetching() ? (timer = setTimeout(draw, PATIENCE_MS)) : draw()));
  }
  notifyManager.setScheduler((notify) => {
    if (waiting.push(notify) === 1) waitAfresh();
  });
  // The cache tells of every read that ends, even one whose answer is the same and so notifies no screen.
  return client.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success") waitAfresh();
  });
}

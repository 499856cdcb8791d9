import { useRef, useState } from "react";

/** Runs `work` and gives its answer, or gives undefined without running it while other work is under way. */
type Start = <T>(work: () => Promise<T>) => Promise<T | undefined>;

/** Keeps a double tap from doing a thing twice. Work that ends within `quietMs` never shows as busy. */
export function useOneAtATime(quietMs = 0): [isBusy: boolean, start: Start] {
  const [isBusy, setBusy] = useState(false);
  // State would change too late to stop a second tap in the same frame.
  const isRunning = useRef(false);
  const start: Start = async (work) => {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    setBusy(quietMs === 0);
    const timer = setTimeout(() => setBusy(true), quietMs);
    try {
      return await work();
    } finally {
      clearTimeout(timer);
      setBusy((isRunning.current = false));
    }
  };
  return [isBusy, start];
}

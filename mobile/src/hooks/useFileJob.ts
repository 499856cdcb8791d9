import { useRef, useState } from "react";
import { useTranslator } from "../state/translator";

/** Reports a fraction from 0 to 1, and lets the screen paint it before the work goes on. */
export type Report = (done: number) => Promise<void>;

export interface FileJob {
  /** Null while nothing runs. */
  progress: number | null;
  /** Why the last run failed, as a sentence. */
  failure: string | null;
  /** Does nothing while a run is under way. */
  run: (work: (report: Report) => Promise<void>) => void;
}

/** Long work on a file, whose progress and failure stay on the screen. It counts as running from its first report. */
export function useFileJob(): FileJob {
  const { explain } = useTranslator();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isRunning = useRef(false);
  const report: Report = (done) => {
    isRunning.current = true;
    setProgress(done);
    return new Promise((resolve) => setTimeout(resolve));
  };
  return {
    progress,
    failure: error ? explain(error) : null,
    run(work) {
      if (isRunning.current) return;
      setError(null);
      void work(report)
        .catch(setError)
        .finally(() => {
          isRunning.current = false;
          setProgress(null);
        });
    },
  };
}

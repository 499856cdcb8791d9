import { Refusal } from "@daybook/core";
import { useEffect, useRef, useState } from "react";
import { showError } from "../../state/overlays";

/** Long work awaits this with the fraction done. It lets the screen answer, and throws once it is cancelled. */
export type Progress = (fraction: number) => Promise<void>;

export interface Job<Name> {
  /** Which work is running. */
  running: Name | null;
  fraction: number;
  /** Runs one piece of work at a time. A failure is shown, and the answer says whether it finished. */
  run: (name: Name, work: (progress: Progress) => Promise<unknown>) => Promise<boolean>;
  cancel: () => void;
}

const LONGEST_STRETCH_MS = 40;

const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

export function useJob<Name>(): Job<Name> {
  const [running, setRunning] = useState<Name | null>(null);
  const [fraction, setFraction] = useState(0);
  const current = useRef<{ isCancelled: boolean } | null>(null);
  const cancel = (): void => void (current.current && (current.current.isCancelled = true));
  useEffect(() => cancel, []);

  const run: Job<Name>["run"] = async (name, work) => {
    if (current.current) return false;
    const job = (current.current = { isCancelled: false });
    let rested = Date.now();
    const progress: Progress = async (done) => {
      if (Date.now() - rested > LONGEST_STRETCH_MS) {
        setFraction(done);
        await nextTurn();
        rested = Date.now();
      }
      if (job.isCancelled) throw new Error("Cancelled");
    };
    setRunning(name);
    setFraction(0);
    try {
      await work(progress);
      return true;
    } catch (error) {
      if (!job.isCancelled) showError(error instanceof Refusal ? error : new Refusal("fileNotMade"));
      return false;
    } finally {
      current.current = null;
      setRunning(null);
    }
  };
  return { running, fraction, run, cancel };
}

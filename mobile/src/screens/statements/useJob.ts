import { Refusal } from "@daybook/core";
import { useEffect, useRef, useState } from "react";
import { useOneAtATime } from "../../hooks/useOneAtATime";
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
  const [isBusy, start] = useOneAtATime();
  const [last, setLast] = useState<Name | null>(null);
  const [fraction, setFraction] = useState(0);
  const isCancelled = useRef(false);
  const cancel = (): void => void (isCancelled.current = true);
  useEffect(() => cancel, []);

  const perform: Job<Name>["run"] = async (name, work) => {
    isCancelled.current = false;
    let rested = Date.now();
    const progress: Progress = async (done) => {
      if (Date.now() - rested > LONGEST_STRETCH_MS) {
        setFraction(done);
        await nextTurn();
        rested = Date.now();
      }
      if (isCancelled.current) throw new Error("Cancelled");
    };
    setLast(name);
    setFraction(0);
    try {
      await work(progress);
      return true;
    } catch (error) {
      if (!isCancelled.current) showError(error instanceof Refusal ? error : new Refusal("fileNotMade"));
      return false;
    }
  };
  const run: Job<Name>["run"] = async (name, work) => (await start(() => perform(name, work))) ?? false;
  return { running: isBusy ? last : null, fraction, run, cancel };
}

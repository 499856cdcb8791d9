import { localDay, type Day } from "@daybook/core";
import { AppState } from "react-native";
import { create } from "zustand";

const useClock = create(() => ({ today: localDay() }));

/** Today on this device. It moves on at midnight, also in an app that was left open. */
export const useToday = (): Day => useClock(({ today }) => today);

export function followTheClock(): () => void {
  const tick = (): void => useClock.setState({ today: localDay() });
  const timer = setInterval(tick, 30_000);
  const resumes = AppState.addEventListener("change", tick);
  tick();
  return () => {
    clearInterval(timer);
    resumes.remove();
  };
}

import { Refusal } from "@daybook/core";
import { compareSync, hashSync } from "bcryptjs";
import { create } from "zustand";
import { keptState } from "./settings";

export const PIN_LENGTH = 4;
export const AWAY_LIMIT_MS = 60_000;
const TRIES = 5;
const LOCKOUT_MS = 30_000;
/** Each step doubles the wait at the keypad, and no cost would make 10,000 PINs hard to try. */
const HASH_COST = 8;

interface Pin {
  pinHash: string | null;
  biometrics: boolean;
  wrongTries: number;
  /** The time at which the keypad works again. */
  blockedUntil: number;
}

const NO_PIN: Pin = { pinHash: null, biometrics: false, wrongTries: 0, blockedUntil: 0 };

export const usePin = keptState("daybook.pin", NO_PIN);

/** Not kept, so every launch starts locked. It means nothing while there is no PIN. */
export const useLock = create(() => ({ isLocked: true }));

export function unlock(): void {
  usePin.setState({ wrongTries: 0, blockedUntil: 0 });
  useLock.setState({ isLocked: false });
}

export function setPin(pin: string): void {
  unlock();
  usePin.setState({ pinHash: hashSync(pin, HASH_COST) });
}

export const removePin = (): void => usePin.setState(NO_PIN);

export function secondsBlocked(): number {
  const now = Date.now();
  // A clock that was set back must not lengthen the wait.
  if (usePin.getState().blockedUntil > now + LOCKOUT_MS) usePin.setState({ blockedUntil: now + LOCKOUT_MS });
  return Math.max(0, Math.ceil((usePin.getState().blockedUntil - now) / 1000));
}

/** Unlocks, or throws a `Refusal`. Every fifth wrong try blocks the keypad. */
export function enterPin(pin: string): void {
  if (secondsBlocked() > 0) throw new Refusal("pinWrong");
  const { pinHash, wrongTries } = usePin.getState();
  if (pinHash && compareSync(pin, pinHash)) return unlock();
  const isLast = wrongTries + 1 >= TRIES;
  usePin.setState(
    isLast ? { wrongTries: 0, blockedUntil: Date.now() + LOCKOUT_MS } : { wrongTries: wrongTries + 1 },
  );
  throw new Refusal("pinWrong");
}

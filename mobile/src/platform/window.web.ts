import { useEffect } from "react";

export function useEscapeKey(onEscape: (() => void) | null): void {
  useEffect(() => {
    if (!onEscape) return;
    // An open sheet or dialog closes itself as the key comes up, so whether it was open is noted before.
    let isForScreen = false;
    const down = (): void => void (isForScreen = !document.querySelector("[aria-modal]"));
    const up = ({ key }: KeyboardEvent): void => {
      if (key === "Escape" && isForScreen) setTimeout(onEscape);
    };
    window.addEventListener("keydown", down, true);
    window.addEventListener("keyup", up, true);
    return () => {
      window.removeEventListener("keydown", down, true);
      window.removeEventListener("keyup", up, true);
    };
  }, [onEscape]);
}

export function useUnloadGuard(isGuarded: boolean): void {
  useEffect(() => {
    if (!isGuarded) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [isGuarded]);
}

import { useEffect } from "react";

export function useKeys(onKey: ((key: string) => void) | null): void {
  useEffect(() => {
    if (!onKey) return;
    const report = ({ key, ctrlKey, metaKey, altKey, repeat }: KeyboardEvent): void => {
      if (!ctrlKey && !metaKey && !altKey && !repeat) onKey(key);
    };
    window.addEventListener("keydown", report);
    return () => window.removeEventListener("keydown", report);
  }, [onKey]);
}

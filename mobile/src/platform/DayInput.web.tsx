import { FIRST_DAY, LAST_DAY } from "@daybook/core";
import type { ReactNode } from "react";
import type { DayInputProps } from "./DayInput";

export function DayInput({ label, value, onChange }: DayInputProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      min={FIRST_DAY}
      max={LAST_DAY}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={`min-h-11 min-w-0 flex-1 rounded-lg bg-transparent px-3 text-base outline-accent ${value ? "text-ink" : "text-muted"}`}
      style={{
        fontFamily: "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
      }}
    />
  );
}

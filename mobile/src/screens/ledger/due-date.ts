import { Refusal, type LedgerEntry } from "@daybook/core";

type Dated = Pick<LedgerEntry, "date" | "dueDate">;

/** A mistyped year would make a new line overdue at once. Dates that came so from an import may stay. */
export function checkDueDate({ date, dueDate }: Dated, stored: Dated | null): void {
  if (stored?.date === date && stored.dueDate === dueDate) return;
  if (dueDate && dueDate < date) throw new Refusal("dueBeforeStart", { day: date }, "dueDate");
}

import type { Day } from "../dates/days";
import { signedAmount } from "../ledger/lines";
import { sumOf } from "../money/amounts";
import type { ImportRow } from "./rows";

export interface ImportTotals {
  /** In a ledger, what you got; among opening balances, what you owe. */
  moneyIn: bigint;
  moneyOut: bigint;
  firstDate: Day | null;
  lastDate: Day | null;
}

/** Positive for money in, negative for money out. */
export function flowOf(row: ImportRow): number {
  if (row.entity === "transaction") return signedAmount(row);
  const entry = row.entity === "party" ? row.opening : row;
  return entry ? entry.amountMinor * (entry.direction === "got" ? 1 : -1) : 0;
}

export function importTotals(rows: readonly ImportRow[]): ImportTotals {
  const days = rows.flatMap((row) => (row.entity === "party" ? row.opening : row)?.date ?? []).sort();
  return {
    moneyIn: sumOf(rows, (row) => Math.max(flowOf(row), 0)),
    moneyOut: sumOf(rows, (row) => Math.max(-flowOf(row), 0)),
    firstDate: days[0] ?? null,
    lastDate: days.at(-1) ?? null,
  };
}

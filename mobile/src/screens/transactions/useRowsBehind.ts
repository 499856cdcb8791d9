import { SECTION_TYPES, type Period } from "@daybook/core";
import type { TransactionFilter } from "@daybook/store";
import { useBook } from "../../hooks/useBook";
import { useNavigator } from "../../navigation/useNavigator";

export const COST_TYPES = [...SECTION_TYPES.costOfSales, ...SECTION_TYPES.expenses];

/** Opens the transactions that a figure for `period` adds up. */
export function useRowsBehind(period: Period): (filter: TransactionFilter) => void {
  const [{ kind }, { navigate }] = [useBook(), useNavigator()];
  return (filter) =>
    navigate("TransactionList", {
      filter: { ...period, withoutOwnersMoney: kind === "business", ...filter },
    });
}

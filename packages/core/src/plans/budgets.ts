import type { Day } from "../dates/days";
import { monthOf, weekOf, type Period } from "../dates/periods";
import { shareOf } from "../money/amounts";
import type { Budget, Goal } from "../records/entities";
import { netTotal, profitAndLoss, type Subtotal } from "../reports/profit";

export interface BudgetProgress extends Budget {
  spent: bigint;
  /** Below zero when the budget is overspent. */
  left: bigint;
  share: number;
  /** `near` from 80% up to the limit itself. */
  level: "within" | "near" | "over";
}

export const budgetPeriod = (period: Budget["period"], today: Day): Period =>
  period === "weekly" ? weekOf(today) : monthOf(today);

/** `subtotals` are those of the budget's period. Cost of sales is spending too, or a Stock budget would stay empty. */
export function budgetProgress(budget: Budget, subtotals: readonly Subtotal[]): BudgetProgress {
  const inCategory = subtotals.filter(({ categoryId }) => categoryId === budget.categoryId);
  const spent = netTotal(inCategory, ["expense", "costOfSales"]);
  const limit = BigInt(budget.limitMinor);
  const level = spent > limit ? "over" : spent * 5n >= limit * 4n ? "near" : "within";
  return { ...budget, spent, left: limit - spent, share: shareOf(spent, limit)!, level };
}

export interface GoalProgress extends Goal {
  saved: bigint;
  left: bigint;
  share: number;
  isReached: boolean;
}

/** `subtotals` are those from the goal's first day on. A manual goal needs none. */
export function goalProgress(goal: Goal, subtotals: readonly Subtotal[]): GoalProgress {
  const saved = goal.mode === "manual" ? BigInt(goal.manualSavedMinor) : profitAndLoss(subtotals).netProfit;
  const left = BigInt(goal.targetMinor) - saved;
  return { ...goal, saved, left, share: shareOf(saved, goal.targetMinor)!, isReached: left <= 0n };
}

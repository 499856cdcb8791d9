import {
  budgetPeriod,
  budgetProgress,
  goalProgress,
  localDay,
  Refusal,
  type Budget,
  type BudgetProgress,
  type Day,
  type DraftOf,
  type Goal,
  type GoalProgress,
  type Subtotal,
} from "@daybook/core";
import type { Db } from "../database/driver";
import { findRecord, listRecords } from "../database/records";
import type { SearchScope } from "../transactions/filter";
import { listSubtotals } from "../transactions/list";
import type { Writer } from "../writing/writer";

export async function listBudgets(db: Db, book: SearchScope, today: Day): Promise<BudgetProgress[]> {
  const subtotals: Partial<Record<Budget["period"], Subtotal[]>> = {};
  const budgets = [];
  for (const budget of await listRecords(db, "budget", book.id)) {
    const { period } = budget;
    subtotals[period] ??= await listSubtotals(db, book, budgetPeriod(period, today));
    budgets.push(budgetProgress(budget, subtotals[period]));
  }
  return budgets;
}

export async function saveBudget(writer: Writer, draft: DraftOf<"budget">): Promise<Budget> {
  const others = (await listRecords(writer.db, "budget", draft.bookId)).filter(({ id }) => id !== draft.id);
  if (others.some(({ categoryId, period }) => categoryId === draft.categoryId && period === draft.period)) {
    throw new Refusal("budgetExists", {}, "categoryId");
  }
  return writer.save("budget", draft);
}

/** A goal that came through the API may lack its start date. */
export const goalStart = (goal: Goal): Day => goal.startDate ?? localDay(new Date(goal.updatedAt));

export async function listGoals(db: Db, book: SearchScope): Promise<GoalProgress[]> {
  const goals = [];
  for (const goal of await listRecords(db, "goal", book.id)) {
    const subtotals = goal.mode === "manual" ? [] : await listSubtotals(db, book, { from: goalStart(goal) });
    goals.push(goalProgress(goal, subtotals));
  }
  return goals;
}

/** Net savings count from the day on which the goal was first saved. */
export async function saveGoal(writer: Writer, draft: DraftOf<"goal">): Promise<Goal> {
  const stored = await findRecord(writer.db, "goal", draft.bookId, draft.id);
  return writer.save("goal", { ...draft, startDate: stored ? goalStart(stored) : writer.today });
}

import { groupBy } from "../collections";
import { isInflow, isReversal } from "../ledger/lines";
import { shareOf, sumOf } from "../money/amounts";
import type { Transaction, TransactionType } from "../records/entities";

/** The sum of the transactions that share a type, a flag and a category. */
export interface Subtotal extends Pick<Transaction, "type" | "flag" | "categoryId"> {
  amount: bigint;
  count: number;
}

export const PROFIT_SECTIONS = ["revenue", "costOfSales", "expenses"] as const;
export type ProfitSection = (typeof PROFIT_SECTIONS)[number];

export const SECTION_TYPES: Record<ProfitSection, TransactionType[]> = {
  revenue: ["sale", "income"],
  costOfSales: ["costOfSales"],
  expenses: ["expense"],
};

/** The owner's drawings and capital, which profit, Home, charts, budgets and goals leave out. */
export const OWNER_FLAGS = ["drawings", "capital"] as const;

export const isOwnersMoney = ({ flag }: Pick<Transaction, "flag">): boolean =>
  OWNER_FLAGS.some((own) => own === flag);

export interface CategoryTotal {
  categoryId: string | null;
  amount: bigint;
}

export interface ProfitAndLoss extends Record<ProfitSection, bigint> {
  grossProfit: bigint;
  /** Cost of sales and expenses together. */
  costs: bigint;
  netProfit: bigint;
  grossMargin: number | null;
  netMargin: number | null;
  /** Each section by category, largest first. */
  categories: Record<ProfitSection, CategoryTotal[]>;
}

type Summed = Pick<Subtotal, "type" | "flag" | "amount">;

/** The total of the given types at full amounts, net of returns and discounts. */
export function netTotal(subtotals: readonly Summed[], types: readonly TransactionType[]): bigint {
  const counted = subtotals.filter((subtotal) => types.includes(subtotal.type) && !isOwnersMoney(subtotal));
  return sumOf(counted, (subtotal) => (isReversal(subtotal) ? -subtotal.amount : subtotal.amount));
}

export const largestFirst = (a: { amount: bigint }, b: { amount: bigint }): number =>
  Number(b.amount - a.amount);

function totalsByCategory(
  subtotals: readonly Subtotal[],
  types: readonly TransactionType[],
): CategoryTotal[] {
  return [...groupBy(subtotals, (subtotal) => subtotal.categoryId)]
    .map(([categoryId, group]) => ({ categoryId, amount: netTotal(group, types) }))
    .filter(({ amount }) => amount !== 0n)
    .sort(largestFirst);
}

export function profitAndLoss(subtotals: readonly Subtotal[]): ProfitAndLoss {
  const bySection = <T>(
    figure: (all: readonly Subtotal[], types: TransactionType[]) => T,
  ): Record<ProfitSection, T> => ({
    revenue: figure(subtotals, SECTION_TYPES.revenue),
    costOfSales: figure(subtotals, SECTION_TYPES.costOfSales),
    expenses: figure(subtotals, SECTION_TYPES.expenses),
  });
  const totals = bySection(netTotal);
  const grossProfit = totals.revenue - totals.costOfSales;
  const netProfit = grossProfit - totals.expenses;
  return {
    ...totals,
    grossProfit,
    costs: totals.costOfSales + totals.expenses,
    netProfit,
    grossMargin: shareOf(grossProfit, totals.revenue),
    netMargin: shareOf(netProfit, totals.revenue),
    categories: bySection(totalsByCategory),
  };
}

export const countOf = (subtotals: readonly Pick<Subtotal, "count">[]): number =>
  Number(sumOf(subtotals, ({ count }) => count));

/** What a list of transactions adds up to on each side, as its rows are signed. */
export function flowsOf(subtotals: readonly Summed[]): { moneyIn: bigint; moneyOut: bigint } {
  return {
    moneyIn: sumOf(subtotals, (subtotal) => (isInflow(subtotal) ? subtotal.amount : 0)),
    moneyOut: sumOf(subtotals, (subtotal) => (isInflow(subtotal) ? 0 : subtotal.amount)),
  };
}

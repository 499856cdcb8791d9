import {
  byId,
  magnitude,
  shareOf,
  type Category,
  type Period,
  type ProfitAndLoss,
  type ProfitSection,
} from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import { letterhead, rowOf, type Issue } from "./letterhead";
import type { Report, ReportRow } from "./model";

export interface ProfitFigures {
  period: Period;
  profit: ProfitAndLoss;
  categories: readonly Category[];
}

/** One section's categories by name, largest first. */
export function sectionLines(
  { profit, categories }: ProfitFigures,
  section: ProfitSection,
  translator: Translator,
): { name: string; amount: bigint }[] {
  const categoryById = byId(categories);
  return profit.categories[section].map(({ categoryId, amount }) => {
    const category = categoryById.get(categoryId ?? "");
    return { name: category ? translator.categoryName(category) : translator.t("unnamed.category"), amount };
  });
}

export function profitReport(figures: ProfitFigures, issue: Issue): Report {
  const { book, translator } = issue;
  const { t } = translator;
  const { profit, period } = figures;
  const row = (style: ReportRow["style"], name: string, amount: bigint): ReportRow => {
    const share = shareOf(amount, profit.revenue);
    const figure = translator.money(amount, book.currency, { bare: true });
    return rowOf(style, [name, share === null ? null : translator.percent(share), figure]);
  };
  const section = (name: ProfitSection): ReportRow[] => [
    rowOf("heading", [t(`figures.${name}`)]),
    ...sectionLines(figures, name, translator).map((line) => row("line", line.name, line.amount)),
    row("subtotal", t("fields.total"), profit[name]),
  ];
  const net = t(profit.netProfit < 0n ? "figures.netLoss" : "figures.netProfit");
  return {
    ...letterhead(issue, t("documents.titles.profit"), period),
    summary: [
      ...(["revenue", "grossProfit", "expenses"] as const).map((name) => ({
        label: t(`figures.${name}`),
        text: translator.money(profit[name], book.currency),
      })),
      { label: net, text: translator.money(magnitude(profit.netProfit), book.currency) },
    ],
    columns: [
      { title: t("fields.category"), type: "details" },
      { title: t("documents.columns.shareOfRevenue"), type: "figure" },
      { title: t("fields.amount"), type: "figure" },
    ],
    rows: [
      ...section("revenue"),
      ...section("costOfSales"),
      row("total", t("figures.grossProfit"), profit.grossProfit),
      ...section("expenses"),
      row("total", net, magnitude(profit.netProfit)),
    ],
  };
}

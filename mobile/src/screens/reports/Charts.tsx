import { SECTION_TYPES, type Period, type ProfitAndLoss } from "@daybook/core";
import type { ReactNode } from "react";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";
import { useColors } from "../../theme";
import { COST_TYPES, useRowsBehind } from "../transactions/useRowsBehind";
import { CategoryPie } from "./CategoryPie";
import { PairedBars } from "./PairedBars";
import type { Comparison } from "./ProfitTable";

/** Loaded on demand, with the chart library. */
export default function Charts({
  now,
  before,
  period,
  trend,
}: Comparison & { trend: { period: Period; profit: ProfitAndLoss }[] }): ReactNode {
  const { t, day } = useTranslator();
  const colors = useColors();
  const open = useRowsBehind(period);
  const isBusiness = useBook().kind === "business";
  const [earned, spent] = [
    t(isBusiness ? "figures.revenue" : "figures.income"),
    t(isBusiness ? "figures.costs" : "figures.spending"),
  ];
  return (
    <>
      <CategoryPie profit={now} period={period} labels={{ earned, spent }} />
      <PairedBars
        title={t("reports.comparison")}
        series={[
          { name: t("periods.previous"), color: colors.edge },
          { name: t("periods.current"), color: colors.accent },
        ]}
        pairs={[
          {
            name: earned,
            label: earned,
            amounts: [before.revenue, now.revenue],
            onPress: () => open({ types: SECTION_TYPES.revenue }),
          },
          {
            name: spent,
            label: spent,
            amounts: [before.costs, now.costs],
            onPress: () => open({ types: COST_TYPES }),
          },
        ]}
      />
      <PairedBars
        title={t("reports.trend")}
        series={[
          { name: earned, color: colors.positive },
          { name: spent, color: colors.negative },
        ]}
        pairs={trend.map(({ period: month, profit }) => ({
          name: day(month.from, "month"),
          label: day(month.from, "monthLetter"),
          amounts: [profit.revenue, profit.costs],
          onPress: () => open(month),
        }))}
      />
    </>
  );
}

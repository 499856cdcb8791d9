import { SECTION_TYPES, type Period, type ProfitAndLoss, type TransactionType } from "@daybook/core";
import type { TextKey } from "@daybook/i18n";
import type { ReactNode } from "react";
import { RowGroup } from "../../components/Card";
import { Row } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";
import { COST_TYPES, useRowsBehind } from "../transactions/useRowsBehind";

export interface Comparison {
  now: ProfitAndLoss;
  before: ProfitAndLoss;
  period: Period;
}

interface Line {
  figure: "revenue" | "costOfSales" | "grossProfit" | "expenses" | "costs" | "netProfit";
  label: TextKey;
  types?: TransactionType[];
  margin?: "grossMargin" | "netMargin";
}

const LINES: Record<"personal" | "business", Line[]> = {
  personal: [
    { figure: "revenue", label: "figures.income", types: SECTION_TYPES.revenue },
    { figure: "costs", label: "figures.spending", types: COST_TYPES },
    { figure: "netProfit", label: "fields.balance" },
  ],
  business: [
    { figure: "revenue", label: "figures.revenue", types: SECTION_TYPES.revenue },
    { figure: "costOfSales", label: "figures.costOfSales", types: SECTION_TYPES.costOfSales },
    {
      figure: "grossProfit",
      label: "figures.grossProfit",
      types: [...SECTION_TYPES.revenue, ...SECTION_TYPES.costOfSales],
      margin: "grossMargin",
    },
    { figure: "expenses", label: "figures.expenses", types: SECTION_TYPES.expenses },
    { figure: "netProfit", label: "figures.netProfit", margin: "netMargin" },
  ],
};

/** The period's figures, each beside that of the period before. */
export function ProfitTable({ now, before, period }: Comparison): ReactNode {
  const { t, percent } = useTranslator();
  const { kind, money } = useBook();
  const open = useRowsBehind(period);
  return (
    <RowGroup title={t(kind === "business" ? "reports.profitAndLoss" : "reports.summary")}>
      {LINES[kind].map(({ figure, label, types, margin }) => {
        const isResult = figure === "netProfit";
        const share = margin && now[margin];
        return (
          <Row
            key={figure}
            title={t(label === "figures.netProfit" && now.netProfit < 0n ? "figures.netLoss" : label)}
            subtitle={margin && share != null ? `${t(`figures.${margin}`)} ${percent(share)}` : undefined}
            value={money(now[figure])}
            valueTone={isResult ? toneOf(now[figure]) : "plain"}
            caption={t("reports.before", { value: money(before[figure]) })}
            highlighted={isResult}
            onPress={() => open({ types })}
          />
        );
      })}
    </RowGroup>
  );
}

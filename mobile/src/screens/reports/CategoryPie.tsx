import {
  largestFirst,
  SECTION_TYPES,
  shareOf,
  sumOf,
  type Period,
  type ProfitAndLoss,
  type ProfitSection,
} from "@daybook/core";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { PieChart } from "react-native-gifted-charts";
import { ColorDot } from "../../components/BookMark";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { optionsOf, Segmented } from "../../components/Segmented";
import { useBook } from "../../hooks/useBook";
import { useTranslator } from "../../state/translator";
import { useColors } from "../../theme";
import { useRowsBehind } from "../transactions/useRowsBehind";
import { NoChart } from "./NoChart";

const SECTIONS: Record<"spent" | "earned", ProfitSection[]> = {
  spent: ["costOfSales", "expenses"],
  earned: ["revenue"],
};

interface Props {
  profit: ProfitAndLoss;
  period: Period;
  labels: Record<keyof typeof SECTIONS, string>;
}

export function CategoryPie({ profit, period, labels }: Props): ReactNode {
  const { t, percent } = useTranslator();
  const [book, colors, open] = [useBook(), useColors(), useRowsBehind(period)];
  const [side, setSide] = useState<keyof typeof SECTIONS>("spent");
  const rows = SECTIONS[side]
    .flatMap((section) =>
      profit.categories[section].map((total) => ({
        ...total,
        section,
        category: book.category(total.categoryId),
      })),
    )
    .map((row) => ({ ...row, color: row.category?.color ?? colors.muted }))
    .sort(largestFirst);
  // A category whose returns outweigh it is listed, but has no slice.
  const slices = rows.filter(({ amount }) => amount > 0n);
  const whole = sumOf(slices, ({ amount }) => amount);

  return (
    <Card title={t("reports.byCategory")}>
      <Segmented
        label={t("reports.byCategory")}
        options={optionsOf(["spent", "earned"] as const, (name) => labels[name])}
        value={side}
        onChange={setSide}
      />
      {slices.length === 0 ? (
        <NoChart />
      ) : (
        <View aria-hidden pointerEvents="none" className="items-center py-2">
          <PieChart
            donut
            radius={84}
            innerRadius={56}
            innerCircleColor={colors.card}
            strokeColor={colors.card}
            strokeWidth={2}
            data={slices.map(({ amount, color }) => ({ value: Number(amount), color }))}
          />
        </View>
      )}
      <View className="-mx-4 -mb-2">
        {rows.map(({ categoryId, section, category, color, amount }) => (
          <Row
            key={`${section} ${categoryId}`}
            leading={<ColorDot color={color} />}
            title={category?.name ?? t("unnamed.category")}
            subtitle={amount > 0n ? percent(shareOf(amount, whole)!) : undefined}
            value={book.money(amount)}
            onPress={() => open({ categoryId, types: SECTION_TYPES[section] })}
          />
        ))}
      </View>
    </Card>
  );
}

import { magnitude, may, monthOf, SECTION_TYPES, shareOf, type Day, type ProfitAndLoss } from "@daybook/core";
import { owedNow, profitFor, salesOn, type Db, type Owed } from "@daybook/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Card, Columns } from "../../components/Card";
import { Figure, ProgressBar } from "../../components/Figure";
import { useBook, type OpenBook } from "../../hooks/useBook";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { COST_TYPES, useRowsBehind } from "../transactions/useRowsBehind";

export interface Figures {
  month: ProfitAndLoss;
  todaysSales: bigint;
  owed: Owed;
}

export async function readFigures(db: Db, book: OpenBook, today: Day): Promise<Figures> {
  return {
    month: await profitFor(db, book, monthOf(today)),
    todaysSales: await salesOn(db, book, today),
    owed: await owedNow(db, book.id, today),
  };
}

function InAndOut({ month }: Pick<Figures, "month">): ReactNode {
  const { t } = useTranslator();
  const { kind, money } = useBook();
  const open = useRowsBehind(monthOf(useToday()));
  const spent = t(kind === "business" ? "figures.costs" : "figures.spending");
  const share = shareOf(month.costs, month.revenue);
  return (
    <>
      <Columns>
        <Figure
          label={t(kind === "business" ? "figures.revenue" : "figures.income")}
          value={money(month.revenue)}
          tone="positive"
          onPress={() => open({ types: SECTION_TYPES.revenue })}
        />
        <Figure
          label={spent}
          value={money(month.costs)}
          tone="negative"
          onPress={() => open({ types: COST_TYPES })}
        />
      </Columns>
      {share !== null && (
        <ProgressBar label={spent} fraction={share} tone={share > 1 ? "negative" : "accent"} />
      )}
    </>
  );
}

export function PersonalFigures({ figures: { month } }: { figures: Figures }): ReactNode {
  const { t, day } = useTranslator();
  const [{ money }, today] = [useBook(), useToday()];
  const open = useRowsBehind(monthOf(today));
  return (
    <Card>
      <Figure
        size="hero"
        label={t("home.balance", { month: day(today, "month") })}
        value={money(month.netProfit)}
        onPress={() => open({})}
      />
      <InAndOut month={month} />
    </Card>
  );
}

export function BusinessFigures({ figures: { month, todaysSales } }: { figures: Figures }): ReactNode {
  const { t, day } = useTranslator();
  const [{ money, access }, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const open = useRowsBehind(monthOf(today));
  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-end justify-between gap-x-3">
          <Figure
            size="hero"
            label={t("home.todaysSales")}
            value={money(todaysSales)}
            onPress={() => open({ types: ["sale"], from: today, to: today })}
          />
          {may(access, "create", "transaction") && (
            <Button
              label={t("kinds.dailyTotal")}
              icon="add"
              variant="link"
              className="-mx-3 -mb-1 shrink"
              onPress={() => navigate("Transaction", { type: "sale", flag: "dailyTotal" })}
            />
          )}
        </View>
      </Card>
      <Card title={day(today, "month")}>
        <Figure
          size="figure"
          label={t(month.netProfit < 0n ? "figures.netLoss" : "figures.netProfit")}
          value={money(magnitude(month.netProfit))}
          tone={month.netProfit < 0n ? "negative" : "plain"}
          onPress={() => open({})}
        />
        <InAndOut month={month} />
      </Card>
    </>
  );
}

/** A personal book shows it only while something is owed. */
export function OwedCard({ owed }: { owed: Owed }): ReactNode {
  const { t } = useTranslator();
  const [{ kind, money }, { navigate }] = [useBook(), useNavigator()];
  if (kind === "personal" && owed.toCollect.total === 0n && owed.toPay.total === 0n) return null;
  return (
    <Card>
      <Columns>
        {(["toCollect", "toPay"] as const).map((side) => (
          <Figure
            key={side}
            label={t(`figures.${side}`)}
            value={money(owed[side].total)}
            caption={
              owed[side].overdue > 0n
                ? t("home.overdueAmount", { amount: money(owed[side].overdue) })
                : undefined
            }
            captionTone="negative"
            onPress={() => navigate("PartyList", { filter: { side } })}
          />
        ))}
      </Columns>
    </Card>
  );
}

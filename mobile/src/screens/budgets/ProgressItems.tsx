import { magnitude, may, type BudgetProgress, type GoalProgress } from "@daybook/core";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { ProgressBar } from "../../components/Figure";
import { dotted } from "../../components/Row";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { memoByValue } from "../../lib/memoByValue";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import type { Tone } from "../../theme";

interface ProgressRowProps {
  title: string;
  figures: string;
  share: number;
  tone: Tone;
  detail: string;
  /** Says in words what the bar's colour means. */
  verdict: string;
  onPress: (() => void) | false;
}

const LINE = "flex-row flex-wrap items-baseline justify-between gap-x-3";

function ProgressRow({ title, figures, share, tone, detail, verdict, onPress }: ProgressRowProps): ReactNode {
  const content = (
    <View className="gap-1.5 px-4 py-3">
      <View className={LINE}>
        <Text numberOfLines={2} className="max-w-full">
          {title}
        </Text>
        <Text look="label" tabular className="max-w-full">
          {figures}
        </Text>
      </View>
      <ProgressBar label={title} fraction={share} tone={tone} />
      <View className={LINE}>
        <Text look="small" tone="muted" className="max-w-full">
          {detail}
        </Text>
        <Text look="small" tone={tone} tabular className="max-w-full">
          {verdict}
        </Text>
      </View>
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      {content}
    </Pressable>
  );
}

const LEVEL_TONES = { within: "positive", near: "accent", over: "negative" } as const;

export const BudgetItem = memoByValue(function BudgetItem({ budget }: { budget: BudgetProgress }): ReactNode {
  const { t } = useTranslator();
  const [{ access, category, money }, { navigate }] = [useBook(), useNavigator()];
  return (
    <ProgressRow
      title={category(budget.categoryId)?.name ?? t("unnamed.category")}
      figures={t("budgets.progress", { amount: money(budget.spent), total: money(budget.limitMinor) })}
      share={budget.share}
      tone={LEVEL_TONES[budget.level]}
      detail={t(budget.period === "weekly" ? "periods.thisWeek" : "spans.thisMonth")}
      verdict={t(`budgets.${budget.level}`, { amount: money(magnitude(budget.left)) })}
      onPress={may(access, "update", "budget") && (() => navigate("Budget", { id: budget.id }))}
    />
  );
});

export function GoalItem({ goal }: { goal: GoalProgress }): ReactNode {
  const { t, day } = useTranslator();
  const [{ access, money }, { navigate }] = [useBook(), useNavigator()];
  return (
    <ProgressRow
      title={goal.name}
      figures={t("budgets.progress", { amount: money(goal.saved), total: money(goal.targetMinor) })}
      share={goal.share}
      tone="positive"
      detail={dotted(
        goal.mode === "netSavings" && t("goals.modes.netSavings"),
        goal.targetDate && t("goals.by", { day: day(goal.targetDate) }),
      )}
      verdict={goal.isReached ? t("goals.reached") : t("budgets.within", { amount: money(goal.left) })}
      onPress={may(access, "update", "goal") && (() => navigate("Goal", { id: goal.id }))}
    />
  );
}

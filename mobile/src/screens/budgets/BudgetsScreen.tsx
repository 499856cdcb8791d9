import { listBudgets, listGoals } from "@daybook/store";
import type { ReactNode } from "react";
import type { Action } from "../../components/Button";
import { Card, RowGroup } from "../../components/Card";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { ownsBook } from "../../navigation/route";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { BudgetItem, GoalItem } from "./ProgressItems";

interface SectionProps {
  title: string;
  emptyHint: string;
  add: Action;
  rows: ReactNode[];
}

function Section({ title, emptyHint, add, rows }: SectionProps): ReactNode {
  const { t } = useTranslator();
  const mayAdd = ownsBook(useBook());
  const Frame = rows.length > 0 ? RowGroup : Card;
  return (
    <Frame title={title} action={mayAdd ? { ...add, icon: "add" } : undefined}>
      {rows.length > 0 ? rows : <Text tone="muted">{mayAdd ? emptyHint : t("common.none")}</Text>}
    </Frame>
  );
}

export function BudgetsScreen(): ReactNode {
  const { t } = useTranslator();
  const [book, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const query = useRead([today], async (db) => ({
    budgets: await listBudgets(db, book, today),
    goals: await listGoals(db, book),
  }));
  return (
    <Screen title={t("budgets.screen")}>
      <Loaded query={query}>
        {({ budgets, goals }) => (
          <>
            <Section
              title={t("budgets.title")}
              emptyHint={t("budgets.emptyHint")}
              rows={budgets.map((budget) => (
                <BudgetItem key={budget.id} budget={budget} />
              ))}
              add={{ label: t("budgets.add"), onPress: () => navigate("Budget", {}) }}
            />
            <Section
              title={t("goals.title")}
              emptyHint={t("goals.emptyHint")}
              rows={goals.map((goal) => (
                <GoalItem key={goal.id} goal={goal} />
              ))}
              add={{ label: t("goals.add"), onPress: () => navigate("Goal", {}) }}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

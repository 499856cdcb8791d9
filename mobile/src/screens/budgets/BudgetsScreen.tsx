import { may } from "@daybook/core";
import { listBudgets, listGoals } from "@daybook/store";
import type { ReactNode } from "react";
import type { Action } from "../../components/Button";
import { Card, RowGroup } from "../../components/Card";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { BudgetItem, GoalItem } from "./ProgressItems";

function Section({
  kind,
  rows,
  add,
}: {
  kind: "budgets" | "goals";
  rows: ReactNode[];
  add: () => void;
}): ReactNode {
  const { t } = useTranslator();
  const mayAdd = may(useBook().access, "create", kind === "budgets" ? "budget" : "goal");
  const action: Action | undefined = mayAdd
    ? { label: t(`${kind}.add`), icon: "add", onPress: add }
    : undefined;
  const Frame = rows.length > 0 ? RowGroup : Card;
  return (
    <Frame title={t(`${kind}.title`)} action={action}>
      {rows.length > 0 ? rows : <Text tone="muted">{t(mayAdd ? `${kind}.emptyHint` : "common.none")}</Text>}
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
              kind="budgets"
              rows={budgets.map((budget) => (
                <BudgetItem key={budget.id} budget={budget} />
              ))}
              add={() => navigate("Budget", {})}
            />
            <Section
              kind="goals"
              rows={goals.map((goal) => (
                <GoalItem key={goal.id} goal={goal} />
              ))}
              add={() => navigate("Goal", {})}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

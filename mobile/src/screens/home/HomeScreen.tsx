import { holds, isDueSoon } from "@daybook/core";
import { listBills, listBudgets, listTransactions, seesWhatIsOwed } from "@daybook/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Action } from "../../components/Button";
import { CARD, RowGroup } from "../../components/Card";
import { TabScreen } from "../../components/layout/TabScreen";
import { Loaded } from "../../components/Loaded";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { BillItem } from "../bills/BillItem";
import { BudgetItem } from "../budgets/ProgressItems";
import { AdBanner } from "../more/AdBanner";
import { NoTransactions, useAddTransaction } from "../transactions/NoTransactions";
import { TransactionItem } from "../transactions/TransactionItem";
import { BusinessFigures, OwedCard, PersonalFigures, readFigures } from "./HomeFigures";

const LATEST = 5;

export function HomeScreen(): ReactNode {
  const { t } = useTranslator();
  const [book, today, { navigate }] = [useBook(), useToday(), useNavigator()];
  const home = useRead([today], async (db) => ({
    figures: await readFigures(db, book, today),
    latest: await listTransactions(db, book, {}, { limit: LATEST }),
    bills: (await listBills(db, book.id)).filter((bill) => isDueSoon(bill, today)),
    budgets: await listBudgets(db, book, today),
  }));
  const Figures = book.kind === "business" ? BusinessFigures : PersonalFigures;
  const seeAll = (onPress: () => void): Action => ({ label: t("common.seeAll"), onPress });

  return (
    <TabScreen add={useAddTransaction()}>
      <Loaded query={home}>
        {({ figures, latest, bills, budgets }) => (
          <>
            {holds(book.access, "viewReports") && <Figures figures={figures} />}
            {seesWhatIsOwed(book) && <OwedCard owed={figures.owed} />}
            <RowGroup
              title={t("home.latest")}
              action={seeAll(() => navigate("Tabs", { screen: "Transactions" }))}
            >
              {latest.map((transaction) => (
                <TransactionItem key={transaction.id} transaction={transaction} dated />
              ))}
            </RowGroup>
            {latest.length === 0 && (
              <View className={CARD}>
                <NoTransactions />
              </View>
            )}
            <RowGroup title={t("bills.dueSoon")} action={seeAll(() => navigate("Bills"))}>
              {bills.map((bill) => (
                <BillItem key={bill.id} bill={bill} />
              ))}
            </RowGroup>
            <RowGroup title={t("budgets.title")} action={seeAll(() => navigate("Budgets"))}>
              {budgets.map((budget) => (
                <BudgetItem key={budget.id} budget={budget} />
              ))}
            </RowGroup>
            <AdBanner />
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}

import { holds } from "@daybook/core";
import { listTransactions, seesWhatIsOwed } from "@daybook/store";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CARD, RowGroup } from "../../components/Card";
import { TabScreen } from "../../components/layout/TabScreen";
import { Loaded } from "../../components/Loaded";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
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
  }));
  const Figures = book.kind === "business" ? BusinessFigures : PersonalFigures;
  const seeAll = { label: t("common.seeAll"), onPress: () => navigate("Tabs", { screen: "Transactions" }) };

  return (
    <TabScreen add={useAddTransaction()}>
      <Loaded query={home}>
        {({ figures, latest }) => (
          <>
            {holds(book.access, "viewReports") && <Figures figures={figures} />}
            {seesWhatIsOwed(book) && <OwedCard owed={figures.owed} />}
            <RowGroup title={t("home.latest")} action={seeAll}>
              {latest.map((transaction) => (
                <TransactionItem key={transaction.id} transaction={transaction} dated />
              ))}
            </RowGroup>
            {latest.length === 0 && (
              <View className={CARD}>
                <NoTransactions />
              </View>
            )}
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}

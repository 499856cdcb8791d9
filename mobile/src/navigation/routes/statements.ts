import { may } from "@daybook/core";
import { seesWhatIsOwed, type TransactionFilter } from "@daybook/store";
import { BalancesScreen } from "../../screens/statements/BalancesScreen";
import { ExportScreen } from "../../screens/statements/ExportScreen";
import { MonthEndScreen } from "../../screens/statements/MonthEndScreen";
import { StatementScreen } from "../../screens/statements/StatementScreen";
import type { Routes } from "../route";
import { seesLedgers } from "../tabs";

export type StatementParams = {
  Statement: { partyId: string };
  Balances: undefined;
  MonthEnd: undefined;
  Export: { filter?: TransactionFilter } | undefined;
};

export const statementRoutes: Routes<StatementParams> = {
  Statement: { screen: StatementScreen, path: "statement/:partyId", allowed: seesLedgers },
  Balances: {
    screen: BalancesScreen,
    path: "balances",
    allowed: seesWhatIsOwed,
    hub: { group: "book", label: "documents.titles.balances", icon: "document" },
  },
  MonthEnd: {
    screen: MonthEndScreen,
    path: "month-end",
    allowed: seesLedgers,
    hub: { group: "book", label: "monthEnd.title", icon: "calendar" },
  },
  Export: {
    screen: ExportScreen,
    path: "export",
    allowed: ({ access }) => may(access, "read", "transaction"),
    hub: { group: "data", label: "exporting.title", icon: "export" },
  },
};

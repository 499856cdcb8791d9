import type { NavigatorScreenParams } from "@react-navigation/native";
import type { Route } from "../route";
import { accountRoutes, type AccountParams } from "./account";
import { bookRoutes, type BookParams } from "./books";
import { importRoutes, type ImportParams } from "./import";
import { partyRoutes, type PartyParams } from "./parties";
import { planRoutes, type PlanParams } from "./plans";
import { statementRoutes, type StatementParams } from "./statements";

export type TabName = "Home" | "Transactions" | "Parties" | "Reports" | "More";

export type StackParams = {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
} & BookParams &
  PartyParams &
  StatementParams &
  ImportParams &
  AccountParams &
  PlanParams;

/** Every screen above the tabs, in the order in which the More tab lists them. */
export const ROUTES = Object.entries({
  ...bookRoutes,
  ...partyRoutes,
  ...statementRoutes,
  ...importRoutes,
  ...accountRoutes,
  ...planRoutes,
}) as [Exclude<keyof StackParams, "Tabs">, Route<object>][];

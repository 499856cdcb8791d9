import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactNode } from "react";
import { useBook } from "../hooks/useBook";
import { HomeScreen } from "../screens/home/HomeScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { PartiesTab } from "../screens/parties/PartiesScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import { TransactionsTab } from "../screens/transactions/TransactionsScreen";
import { useIsWide } from "../theme";
import type { TabName } from "./routes";
import { ScreenFrame, WhileInSight } from "./ScreenFrame";
import { TabBar } from "./TabBar";
import { tabsOf } from "./tabs";

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Transactions: TransactionsTab,
  Parties: PartiesTab,
  Reports: ReportsScreen,
  More: MoreScreen,
};

export function TabNavigator(): ReactNode {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <WhileInSight>
          <ScreenFrame>{children}</ScreenFrame>
        </WhileInSight>
      )}
      tabBar={({ state, navigation }) =>
        !isWide && <TabBar active={state.routes[state.index]?.name} onOpen={navigation.navigate} />
      }
    >
      {tabsOf(useBook()).map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type LinkingOptions,
  type NavigationState,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { useBook } from "../hooks/useBook";
import { STACKED_SCREEN } from "../platform/screens";
import { useTranslator } from "../state/translator";
import { useColors, useIsWide, useScheme } from "../theme";
import { ROUTES, type StackParams } from "./routes";
import { ScreenFrame, WhileInSight } from "./ScreenFrame";
import { TabBar } from "./TabBar";
import { TabNavigator } from "./TabNavigator";
import { TABS } from "./tabs";
import { rootNavigation } from "./useNavigator";

const Stack = createNativeStackNavigator<StackParams>();

const FILTER_AS_JSON = { parse: { filter: JSON.parse }, stringify: { filter: JSON.stringify } };

const LINKING: LinkingOptions<StackParams> = {
  prefixes: ["daybook://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(ROUTES.map(([name, { path }]) => [name, { path, ...FILTER_AS_JSON }])),
    },
  },
};

function WithSidebar({ state, children }: { state: NavigationState; children: ReactNode }): ReactNode {
  const tabs = state.routes[0]?.state;
  return (
    <View className="flex-1 flex-row">
      {useIsWide() && (
        <TabBar
          vertical
          active={tabs?.routes[tabs.index ?? 0]?.name ?? "Home"}
          onOpen={(screen) => rootNavigation.navigate("Tabs", { screen }, { pop: true })}
        />
      )}
      <View role="main" className="flex-1">
        {children}
      </View>
    </View>
  );
}

/** Screens above the tabs belong to the book in which they were opened, and close when another is. */
function useCloseScreensOnSwitch(): void {
  const { id } = useBook();
  const lastId = useRef(id);
  useEffect(() => {
    if (lastId.current !== id && rootNavigation.isReady() && rootNavigation.getRootState()?.index) {
      rootNavigation.dispatch(StackActions.popToTop());
    }
    lastId.current = id;
  }, [id]);
}

export function RootNavigator(): ReactNode {
  const { t, direction } = useTranslator();
  const { page } = useColors();
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  useCloseScreensOnSwitch();
  return (
    <NavigationContainer
      ref={rootNavigation}
      linking={LINKING}
      direction={direction}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ formatter: () => t("app.name") }}
    >
      <Stack.Navigator
        screenOptions={STACKED_SCREEN}
        screenLayout={({ children }) => <WhileInSight>{children}</WhileInSight>}
        layout={({ state, children }) => <WithSidebar state={state}>{children}</WithSidebar>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTES.map(([name, { screen: Screen, isForm, allowed }]) => (
          // A form is pushed, not presented as a native modal, above which iOS could not show our dialog.
          <Stack.Screen
            key={name}
            name={name}
            options={isForm ? { animation: "slide_from_bottom" } : undefined}
          >
            {({ route }) => (
              <ScreenFrame allowed={allowed}>
                <Screen {...route.params} />
              </ScreenFrame>
            )}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import { CrashBoundary } from "../app/CrashBoundary";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/layout/Screen";
import { useBook } from "../hooks/useBook";
import { useTranslator } from "../state/translator";
import type { Route } from "./route";

/** Around every screen: it starts afresh for each book, needs its rights, and can crash alone. */
export function ScreenFrame({
  allowed,
  children,
}: Pick<Route<object>, "allowed"> & { children: ReactNode }): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const { canGoBack, goBack } = useNavigation();
  // After a switch, the tabs that are out of sight wait until they are opened.
  const drawnFor = useRef<string>(null);
  if (useIsFocused() || drawnFor.current === null) drawnFor.current = book.id;
  if (drawnFor.current !== book.id) {
    drawnFor.current = "";
    return null;
  }
  if (allowed && !allowed(book)) {
    return (
      <Screen title={t("app.name")}>
        <EmptyState icon="lock" title={t("errors.notAllowed")} />
      </Screen>
    );
  }
  return (
    <CrashBoundary key={book.id} onBack={canGoBack() ? goBack : undefined}>
      {children}
    </CrashBoundary>
  );
}

/** A browser only stacks screens, so the Tab key would reach those behind. Hidden this way they keep their layout. */
export function WhileInSight({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className={`flex-1 bg-page ${useIsFocused() ? "" : "web:[content-visibility:hidden]"}`}>
      {children}
    </View>
  );
}

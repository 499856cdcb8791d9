import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import type { Query } from "../hooks/useRead";
import { useTranslator } from "../state/translator";
import { useColors } from "../theme";
import { EmptyState } from "./EmptyState";

/** Most reads answer sooner than this, and a spinner that only flashes looks like a fault. */
const SPINNER_DELAY_MS = 250;

export function Spinner(): ReactNode {
  const { t } = useTranslator();
  const colors = useColors();
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="min-h-20 grow items-center justify-center">
      {isShown && <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />}
    </View>
  );
}

/** The loading and error states of a query, and its data once that is in. */
export function Loaded<T>({
  query,
  children,
}: {
  query: Query<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  const { t, explain } = useTranslator();
  if (query.error) {
    const action = { label: t("common.tryAgain"), onPress: () => void query.refetch() };
    return (
      <EmptyState icon="warning" title={t("app.cannotLoad")} hint={explain(query.error)} action={action} />
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}

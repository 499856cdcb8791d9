import { may } from "@daybook/core";
import type { ReactNode } from "react";
import type { Action } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useBook } from "../../hooks/useBook";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";

/** False for staff who may not add one. */
export function useAddTransaction(): Action | false {
  const { t } = useTranslator();
  const { navigate } = useNavigator();
  return (
    may(useBook().access, "create", "transaction") && {
      label: t("transactions.add"),
      onPress: () => navigate("Transaction", {}),
    }
  );
}

export function NoTransactions(): ReactNode {
  const { t } = useTranslator();
  const add = useAddTransaction();
  return (
    <EmptyState
      icon="book"
      title={t("transactions.empty")}
      hint={add ? t("transactions.emptyHint") : undefined}
      action={add && { ...add, label: t("common.add") }}
    />
  );
}

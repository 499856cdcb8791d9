import { may } from "@daybook/core";
import { seesWhatIsOwed } from "@daybook/store";
import type { ReactNode } from "react";
import { MoreActions } from "../../components/MoreActions";
import { MenuSheet } from "../../components/PickerSheet";
import { useBook } from "../../hooks/useBook";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";

/** What is done with many parties at once. */
export function PartiesMenu(): ReactNode {
  const { t } = useTranslator();
  const [book, { navigate }] = [useBook(), useNavigator()];
  return (
    <MoreActions
      menu={(close) => (
        <MenuSheet
          title={t("tabs.parties")}
          onClose={close}
          items={[
            { label: t("reminders.chase"), icon: "reminder", onPress: () => navigate("Chase") },
            { label: t("monthEnd.title"), icon: "calendar", onPress: () => navigate("MonthEnd") },
            seesWhatIsOwed(book) && {
              label: t("documents.titles.balances"),
              icon: "document",
              onPress: () => navigate("Balances"),
            },
            may(book.access, "create", "party") && {
              label: t("imports.title"),
              icon: "import",
              onPress: () => navigate("Import", { kind: "parties" }),
            },
          ]}
        />
      )}
    />
  );
}

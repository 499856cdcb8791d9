import { may } from "@daybook/core";
import { seesWhatIsOwed } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { IconButton } from "../../components/Button";
import { MenuSheet } from "../../components/PickerSheet";
import { useBook } from "../../hooks/useBook";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";

/** What is done with many parties at once. */
export function PartiesMenu(): ReactNode {
  const { t } = useTranslator();
  const [book, { navigate }] = [useBook(), useNavigator()];
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label={t("common.moreActions")} icon="more" onPress={() => setOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={t("tabs.parties")}
          onClose={() => setOpen(false)}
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
    </>
  );
}

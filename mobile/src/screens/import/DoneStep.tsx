import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { Notice } from "../../components/Notice";
import { useNavigator } from "../../navigation/useNavigator";
import { useTranslator } from "../../state/translator";
import { undoLastImport, type LastImport } from "./useLastImport";

export function DoneStep({ last, onAnother }: { last: LastImport; onAnother: () => void }): ReactNode {
  const { t } = useTranslator();
  const navigator = useNavigator();
  const screen = last.kind === "transactions" ? "Transactions" : "Parties";
  const footer = (
    <>
      <Button label={t(`imports.see${screen}`)} onPress={() => navigator.popTo("Tabs", { screen })} />
      <Button label={t("imports.another")} variant="secondary" onPress={onAnother} />
      <Button label={t("imports.undo")} variant="link" onPress={() => undoLastImport(last)} />
    </>
  );
  return (
    <Screen title={t("imports.title")} footer={footer}>
      <EmptyState icon="check" title={t("imports.done", { count: last.saved })} hint={last.fileName} />
      {last.rejected > 0 && (
        <Notice
          tone="accent"
          text={t("imports.rejected", { count: last.rejected })}
          action={{ label: t("imports.saveRejected"), onPress: last.shareRejected }}
        />
      )}
    </Screen>
  );
}

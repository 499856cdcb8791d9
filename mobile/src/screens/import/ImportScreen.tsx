import { IMPORT_KINDS, type ImportKind } from "@daybook/core";
import type { ReactNode } from "react";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { useBook } from "../../hooks/useBook";
import { useOnDemand } from "../../hooks/useOnDemand";
import { useTranslator } from "../../state/translator";

const loadFlow = (): Promise<typeof import("./ImportFlow")> => import("./ImportFlow");

/** The importer is large and seldom used, so its code is fetched when this screen opens. */
export function ImportScreen({ kind }: { kind?: ImportKind }): ReactNode {
  const { t } = useTranslator();
  const book = useBook();
  const flow = useOnDemand(loadFlow);
  if (flow.data)
    return <flow.data.ImportFlow key={book.id} kind={IMPORT_KINDS.find((known) => known === kind)} />;
  return (
    <Screen title={t("imports.title")}>
      <Loaded query={flow}>{() => null}</Loaded>
    </Screen>
  );
}

import { safeFileName } from "@daybook/documents";
import { discardNotSaved, listNotSaved, retryNotSaved, type NotSaved } from "@daybook/store/sync";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { useRead } from "../../hooks/useRead";
import { useTask } from "../../hooks/useTask";
import { useWrite } from "../../hooks/useWrite";
import { shareFile } from "../../platform/files";
import { confirm } from "../../state/overlays";
import { useTranslator } from "../../state/translator";
import { ChangeItem } from "./ChangeItem";
import { describe } from "./describe";
import { notSavedCsv, readerOf, reasonOf } from "./notSavedCsv";

/** Retry and Discard, for one change or for the whole list. */
function Remedies({ items }: { items: NotSaved[] }): ReactNode {
  const { t } = useTranslator();
  const write = useWrite();
  const ids = items.map(({ id }) => id);
  const isSeveral = ids.length > 1;
  const label = t(isSeveral ? "notSaved.discardAll" : "common.discard");
  const retry = useTask(() =>
    write(async (writer) => {
      for (const id of ids) await retryNotSaved(writer, id);
    }),
  );
  async function discard(): Promise<void> {
    const question = {
      title: t("common.discardTitle"),
      message: t("notSaved.discardHint"),
      destructive: true,
    };
    if (await confirm({ ...question, confirmLabel: label }))
      await write((writer) => discardNotSaved(writer, ids));
  }
  return (
    <Columns>
      <Button label={t(isSeveral ? "notSaved.retryAll" : "common.tryAgain")} variant="secondary" {...retry} />
      <Button label={label} variant="negative" onPress={discard} />
    </Columns>
  );
}

function NotSavedItem({ item }: { item: NotSaved }): ReactNode {
  const translator = useTranslator();
  return (
    <ChangeItem
      action={item.action}
      description={describe(item, readerOf(item, translator))}
      source={item.bookName}
    >
      <Text look="small" tone="negative" className="pb-1">
        {reasonOf(item, translator)}
      </Text>
      <Remedies items={[item]} />
    </ChangeItem>
  );
}

function NotSavedList({ items }: { items: NotSaved[] }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const exporting = useTask(async () => {
    const name = safeFileName([t("app.name"), t("notSaved.title")], "csv");
    await shareFile({ name, mimeType: "text/csv", content: notSavedCsv(items, translator) });
  });
  if (items.length === 0) return <EmptyState icon="check" title={t("notSaved.empty")} />;
  return (
    <List
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NotSavedItem item={item} />}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-1 pt-4">
          <Notice tone="accent" text={t("notSaved.hint")} />
          <Button label={t("statements.exportCsv")} icon="export" variant="secondary" {...exporting} />
          {items.length > 1 && <Remedies items={items} />}
        </View>
      }
    />
  );
}

export function NotSavedScreen(): ReactNode {
  const { t } = useTranslator();
  const query = useRead([], listNotSaved);
  return (
    <Screen title={t("notSaved.title")} bookless scrolls={false}>
      <Loaded query={query}>{(items) => <NotSavedList items={items} />}</Loaded>
    </Screen>
  );
}

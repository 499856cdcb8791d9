import { removeSamples } from "@daybook/store/samples";
import type { ReactNode } from "react";
import { RowGroup } from "../../components/Card";
import { TabScreen } from "../../components/layout/TabScreen";
import { Row } from "../../components/Row";
import { useAllBooks, useBook } from "../../hooks/useBook";
import { useWrite } from "../../hooks/useWrite";
import { ROUTES } from "../../navigation/routes";
import { useNavigator } from "../../navigation/useNavigator";
import { confirm } from "../../state/overlays";
import { useTranslator } from "../../state/translator";
import { openSamples } from "../books/samples";
import { AdBanner } from "./AdBanner";

const GROUPS = ["tracking", "book", "data", "app"] as const;

function SamplesRow(): ReactNode {
  const { t } = useTranslator();
  const [write, { navigate }] = [useWrite(), useNavigator()];
  if (!useAllBooks().some((book) => book.sample)) {
    const add = async (): Promise<unknown> =>
      (await write(openSamples)) && navigate("Tabs", { screen: "Home" });
    return <Row icon="sample" tone="plain" title={t("books.trySamples")} onPress={add} />;
  }
  const title = t("books.removeSamples");
  const remove = async (): Promise<unknown> =>
    (await confirm({
      title,
      message: t("books.removeSamplesHint"),
      confirmLabel: t("common.delete"),
      destructive: true,
    })) && write(removeSamples);
  return <Row icon="sample" tone="plain" title={title} onPress={remove} />;
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslator();
  const [book, { navigate }] = [useBook(), useNavigator()];
  return (
    <TabScreen>
      {GROUPS.map((group) => (
        <RowGroup key={group} title={t(`hub.${group}`)}>
          {ROUTES.map(
            ([name, { hub, allowed }]) =>
              hub?.group === group &&
              (allowed?.(book) ?? true) && (
                <Row
                  key={name}
                  icon={hub.icon}
                  title={t(hub.label)}
                  onPress={() => navigate(name as never)}
                />
              ),
          )}
          {group === "app" && <SamplesRow />}
        </RowGroup>
      ))}
      <AdBanner />
    </TabScreen>
  );
}

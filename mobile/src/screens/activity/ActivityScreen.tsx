import { listNamedActivity, type NamedActivity } from "@daybook/store/activity";
import type { ReactNode } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { dotted } from "../../components/Row";
import { useBook } from "../../hooks/useBook";
import { usePages } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useTranslator } from "../../state/translator";
import { ChangeItem } from "./ChangeItem";
import { describe } from "./describe";

function ActivityItem({ line }: { line: NamedActivity }): ReactNode {
  const translator = useTranslator();
  const { t, moment } = translator;
  const [{ currency, category }, { userId }] = [useBook(), useStore()];
  const nameOf = (id: string): string | undefined => category(id)?.name ?? line.names[id];
  const description = describe(line, { translator, currency: line.formerCurrency ?? currency, nameOf });
  const who = line.userId === userId ? t("activity.you") : (line.email ?? t("activity.deletedAccount"));
  return (
    <ChangeItem action={line.action} description={description} source={dotted(who, moment(line.at))}>
      {description.loser.length > 0 && (
        <Notice tone="accent" text={[t("activity.conflict"), ...description.loser].join("\n")} />
      )}
    </ChangeItem>
  );
}

export function ActivityScreen(): ReactNode {
  const { t } = useTranslator();
  const { id } = useBook();
  const query = usePages([], (db, page) => listNamedActivity(db, id, page));
  return (
    <Screen title={t("activity.title")} scrolls={false}>
      <PagedList
        query={query}
        renderRow={(line) => <ActivityItem line={line} />}
        empty={<EmptyState icon="activity" title={t("ledger.empty")} hint={t("activity.emptyHint")} />}
      />
    </Screen>
  );
}

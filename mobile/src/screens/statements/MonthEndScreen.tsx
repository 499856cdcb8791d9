import { magnitude, matchesSearch, type Day } from "@daybook/core";
import { listParties, type PartyRow } from "@daybook/store";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Heading } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { MenuSheet } from "../../components/PickerSheet";
import { Row } from "../../components/Row";
import { SearchBox } from "../../components/SearchBox";
import { optionsOf, Segmented } from "../../components/Segmented";
import { useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { showToast } from "../../state/overlays";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { StatementControls } from "./ChoiceChips";
import { useChoices } from "./choices";
import { MakingProgress, SendingRound } from "./MonthEndProgress";
import { useMonthEnd, type Delivery } from "./useMonthEnd";

const GROUPS = ["owing", "overdue", "byHand"] as const;
type Group = (typeof GROUPS)[number];

const isOverdue = ({ balance, oldestDue }: PartyRow, today: Day): boolean =>
  balance > 0n && oldestDue !== null && oldestDue < today;

function PartyChoice({
  party,
  ...choice
}: {
  party: PartyRow;
  checked: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslator();
  const { money } = useBook();
  const isLate = isOverdue(party, useToday());
  return (
    <Row
      title={party.name}
      value={money(magnitude(party.balance))}
      caption={isLate ? t("figures.overdue") : party.balance < 0n ? t("figures.toPay") : undefined}
      captionTone={isLate ? "negative" : "muted"}
      multiple
      trailing={!choice.checked && <View className="w-[18px]" />}
      {...choice}
    />
  );
}

export function MonthEndScreen(): ReactNode {
  const { t } = useTranslator();
  const [book, today] = [useBook(), useToday()];
  const [choices, choose] = useChoices("monthEnd", "lastMonth");
  const monthEnd = useMonthEnd(choices);
  const [group, setGroup] = useState<Group>("owing");
  /** The parties whose tick differs from the group's: taken out of all who owe, or picked by hand. */
  const [toggled, setToggled] = useState<ReadonlySet<string>>(new Set());
  const [search, setSearch] = useState("");
  const [isAsking, setAsking] = useState(false);
  const [round, setRound] = useState<PartyRow[] | null>(null);

  const query = useRead([group, today], (db) => {
    const filter = {
      owing: { side: "toCollect", state: "owing" },
      overdue: { side: "toCollect", state: "overdue" },
      byHand: {},
    } as const;
    return listParties(db, book.id, filter[group], today, { limit: -1 });
  });
  const parties = query.data ?? [];
  const isChosen = ({ id }: PartyRow): boolean => toggled.has(id) === (group === "byHand");
  const chosen = parties.filter(isChosen);
  const toggle = ({ id }: PartyRow): void =>
    setToggled(new Set(toggled.has(id) ? [...toggled].filter((other) => other !== id) : [...toggled, id]));
  const changeGroup = (next: Group): void => {
    setGroup(next);
    setToggled(new Set());
    setSearch("");
  };

  const sayMade = (count: number): void =>
    void (count > 0 && showToast({ message: t("monthEnd.made", { count }) }));
  const deliver = async (delivery: Delivery): Promise<void> => {
    if (
      await monthEnd.send(
        chosen.map(({ id }) => id),
        delivery,
      )
    )
      sayMade(chosen.length);
  };
  const makeLabel = t("monthEnd.make", { count: chosen.length });
  const footer = round ? (
    <SendingRound parties={round} monthEnd={monthEnd} onEnd={(sent) => (setRound(null), sayMade(sent))} />
  ) : monthEnd.running ? (
    <MakingProgress monthEnd={monthEnd} />
  ) : (
    <Button
      label={makeLabel}
      icon="document"
      disabled={chosen.length === 0}
      onPress={() => setAsking(true)}
    />
  );

  return (
    <Screen title={t("monthEnd.title")} scrolls={false} footer={footer}>
      <List
        data={parties.filter(({ name }) => matchesSearch(name, search))}
        extraData={toggled}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PartyChoice party={item} checked={isChosen(item)} onPress={() => toggle(item)} />
        )}
        ListHeaderComponent={
          <View className="gap-2 p-4 pb-2">
            <StatementControls choices={choices} onChange={choose} />
            <Heading title={t("monthEnd.who")} />
            <Segmented
              label={t("monthEnd.who")}
              options={optionsOf(GROUPS, (name) => t(`monthEnd.groups.${name}`))}
              value={group}
              onChange={changeGroup}
            />
            {group === "byHand" && (
              <SearchBox label={t("monthEnd.search")} value={search} onChange={setSearch} />
            )}
          </View>
        }
        ListEmptyComponent={
          <Loaded query={query}>
            {() => (
              <EmptyState
                icon="parties"
                title={t("monthEnd.nobody")}
                hint={group === "byHand" ? undefined : t("monthEnd.nobodyHint")}
              />
            )}
          </Loaded>
        }
      />
      {isAsking && (
        <MenuSheet
          title={makeLabel}
          onClose={() => setAsking(false)}
          items={[
            { label: t("monthEnd.oneByOne"), icon: "share", onPress: () => setRound(chosen) },
            { label: t("monthEnd.zip"), icon: "archive", onPress: () => void deliver("zip") },
            {
              label: t("monthEnd.onePdf"),
              hint: t("monthEnd.onePdfHint"),
              icon: "document",
              onPress: () => void deliver("pdf"),
            },
          ]}
        />
      )}
    </Screen>
  );
}

import { may } from "@daybook/core";
import {
  listParties,
  owedNow,
  PARTY_SORTS,
  PARTY_STATES,
  seesWhatIsOwed,
  type PartyFilter,
} from "@daybook/store";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Action } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { FilterChip } from "../../components/FilterChip";
import { Screen } from "../../components/layout/Screen";
import { TabScreen } from "../../components/layout/TabScreen";
import { Loaded } from "../../components/Loaded";
import { PagedList } from "../../components/PagedList";
import { SearchBox } from "../../components/SearchBox";
import { optionsOf, Segmented } from "../../components/Segmented";
import { useBook } from "../../hooks/useBook";
import { usePages, useRead } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { useIsWide } from "../../theme";
import { PartyPane } from "../ledger/PartyScreen";
import { PartiesMenu } from "./PartiesMenu";
import { PartiesSummary, UnnamedRows } from "./PartiesSummary";
import { PartyItem } from "./PartyItem";

interface ListProps {
  filter: PartyFilter;
  onChange: (filter: PartyFilter) => void;
  chosenId?: string | null;
  onOpen: (id: string) => void;
  add?: Action | false;
}

function Filters({ filter, onChange }: Pick<ListProps, "filter" | "onChange">): ReactNode {
  const { t } = useTranslator();
  const bothSides = (): void => onChange({ ...filter, side: undefined, bucket: undefined });
  const roles = [
    { value: undefined, label: t("common.all") },
    { value: "customer", label: t("parties.customers") },
    { value: "supplier", label: t("parties.suppliers") },
  ] as const;
  return (
    <View className="gap-1">
      <Segmented
        label={t("fields.type")}
        options={roles}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role, side: undefined, bucket: undefined })}
      />
      <ChipRow>
        {filter.side && (
          <Chip label={t(`figures.${filter.side}`)} selected onPress={bothSides} onRemove={bothSides} />
        )}
        <FilterChip
          label={t("parties.show")}
          choices={optionsOf(PARTY_STATES, (state) => t(`parties.states.${state}`))}
          value={filter.state}
          onChange={(state) => onChange({ ...filter, state })}
        />
        <FilterChip
          label={t("parties.sortBy")}
          choices={optionsOf(PARTY_SORTS, (sort) => t(`parties.sorts.${sort}`))}
          value={filter.sort}
          onChange={(sort) => onChange({ ...filter, sort })}
        />
      </ChipRow>
    </View>
  );
}

function PartyList({ filter, onChange, chosenId, onOpen, add }: ListProps): ReactNode {
  const { t } = useTranslator();
  const [book, today] = [useBook(), useToday()];
  const owed = useRead([today], async (db) => ({
    all: await owedNow(db, book.id, today),
    unnamed: await owedNow(db, book.id, today, null),
  }));
  const rows = usePages([filter, today], (db, { offset }) =>
    listParties(db, book.id, { ...filter, sort: filter.sort ?? "amount" }, today, { offset }),
  );
  const isFiltered = Object.values({ ...filter, sort: undefined }).some(Boolean);
  const seesTotals = seesWhatIsOwed(book);
  return (
    <>
      <View className="px-4 py-2">
        <SearchBox
          label={t("parties.search")}
          value={filter.search ?? ""}
          onChange={(search) => onChange({ ...filter, search })}
        />
      </View>
      <Loaded query={owed}>
        {({ all, unnamed }) => (
          <PagedList
            query={rows}
            resetKey={filter.search}
            drawsWith={chosenId}
            header={
              <>
                <View className="gap-3 px-4 pt-1">
                  {seesTotals && !filter.search && (
                    <PartiesSummary owed={all} filter={filter} onChange={onChange} />
                  )}
                  <Filters filter={filter} onChange={onChange} />
                </View>
                {seesTotals && <UnnamedRows owed={unnamed} filter={filter} />}
              </>
            }
            empty={
              isFiltered ? (
                <EmptyState
                  icon="search"
                  title={t("common.noMatches")}
                  action={{ label: t("common.clearFilters"), onPress: () => onChange({}) }}
                />
              ) : (
                <EmptyState
                  icon="parties"
                  title={t("parties.empty")}
                  hint={t("parties.emptyHint")}
                  action={add && { ...add, label: t("common.add") }}
                />
              )
            }
            renderRow={(party) => (
              <PartyItem party={party} highlighted={party.id === chosenId} onPress={() => onOpen(party.id)} />
            )}
          />
        )}
      </Loaded>
    </>
  );
}

export function PartiesTab(): ReactNode {
  const { t } = useTranslator();
  const [{ access }, { navigate }, isWide] = [useBook(), useNavigator(), useIsWide()];
  const [filter, setFilter] = useState<PartyFilter>({});
  const [chosenId, setChosenId] = useState<string | null>(null);
  const add =
    may(access, "create", "party") &&
    ({
      label: t("parties.add"),
      icon: "addPerson",
      onPress: () => navigate("PartyForm", { role: filter.role }),
    } as const);
  return (
    <View className="flex-1 flex-row">
      <View className={isWide ? "w-96 border-e border-line" : "flex-1"}>
        <TabScreen scrolls={false} add={add} actions={<PartiesMenu />}>
          <PartyList
            filter={filter}
            onChange={setFilter}
            add={add}
            chosenId={isWide ? chosenId : null}
            onOpen={isWide ? setChosenId : (id) => navigate("Party", { id })}
          />
        </TabScreen>
      </View>
      {isWide && (
        <View className="flex-1">
          {chosenId ? (
            <PartyPane key={chosenId} id={chosenId} onGone={() => setChosenId(null)} />
          ) : (
            <EmptyState icon="book" title={t("parties.chooseOne")} />
          )}
        </View>
      )}
    </View>
  );
}

/** The parties behind a figure. */
export function PartyListScreen({ filter: given = {} }: { filter?: PartyFilter }): ReactNode {
  const { t } = useTranslator();
  const { navigate } = useNavigator();
  const [filter, setFilter] = useState(given);
  return (
    <Screen title={t("tabs.parties")} scrolls={false}>
      <PartyList filter={filter} onChange={setFilter} onOpen={(id) => navigate("Party", { id })} />
    </Screen>
  );
}

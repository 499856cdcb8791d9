import { may } from "@daybook/core";
import {
  findParty,
  lastNotice,
  listLedger,
  owedNow,
  type LedgerFilter,
  type LedgerRow,
} from "@daybook/store";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { Columns } from "../../components/Card";
import { Chip, ChipRow } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { RecordScreen } from "../../components/layout/RecordScreen";
import { Body, Header, Page, Screen, type ScreenProps } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { PagedList } from "../../components/PagedList";
import { PeriodChip } from "../../components/PeriodPicker";
import { SearchBox } from "../../components/SearchBox";
import { useBook } from "../../hooks/useBook";
import { usePages, useRead, type PagedQuery, type Query } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { PartyStatementActions } from "../statements/PartyStatementActions";
import { LedgerItem } from "./LedgerItem";
import { PartyMenu } from "./PartyMenu";
import { PartySummary, type PartyDetail } from "./PartySummary";

function usePartyDetail(id: string): Query<PartyDetail | null> {
  const [book, today] = [useBook(), useToday()];
  return useRead([id, today], async (db) => {
    const [party, owed, reminder] = await Promise.all([
      findParty(db, book.id, id),
      owedNow(db, book.id, today, id),
      lastNotice(db, book.id, id, "reminder"),
    ]);
    return party && { party, owed, reminder };
  });
}

interface Lines {
  rows: PagedQuery<LedgerRow>;
  filter: LedgerFilter;
  setFilter: (filter: LedgerFilter) => void;
}

/** Read beside the party and not after it, so that both are drawn at once. */
function useLines(id: string): Lines {
  const book = useBook();
  const [filter, setFilter] = useState<LedgerFilter>({});
  return {
    filter,
    setFilter,
    rows: usePages([id, filter], (db, page) => listLedger(db, book, id, filter, page)),
  };
}

function Ledger({ detail, rows, filter, setFilter }: Lines & { detail: PartyDetail }): ReactNode {
  const { t } = useTranslator();
  const { id } = detail.party;
  const change = (part: LedgerFilter): void => setFilter({ ...filter, ...part });
  const isSearching = filter.search !== undefined;
  return (
    <PagedList
      query={rows}
      renderRow={(row) => <LedgerItem row={row} />}
      header={
        <View className="gap-3 px-4 pt-4">
          <PartySummary {...detail} />
          <PartyStatementActions party={{ id }} />
          <View className="gap-1">
            <ChipRow>
              <Chip
                label={t("ledger.openOnly")}
                selected={filter.openOnly}
                onPress={() => change({ openOnly: !filter.openOnly })}
              />
              <PeriodChip period={filter} onChange={change} />
              <IconButton
                label={t("common.search")}
                icon="search"
                tone={isSearching ? "accent" : "muted"}
                onPress={() => change({ search: isSearching ? undefined : "" })}
              />
            </ChipRow>
            {isSearching && (
              <SearchBox
                label={t("ledger.search")}
                value={filter.search!}
                onChange={(search) => change({ search })}
                autoFocus
              />
            )}
          </View>
        </View>
      }
      empty={
        Object.values(filter).some(Boolean) ? (
          <EmptyState
            icon="search"
            title={t("common.noMatches")}
            action={{ label: t("common.clearFilters"), onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyState icon="book" title={t("ledger.empty")} hint={t("ledger.emptyHint")} />
        )
      }
    />
  );
}

interface ViewProps {
  detail: PartyDetail;
  lines: Lines;
  Frame: (props: ScreenProps) => ReactNode;
  onGone: () => void;
}

function PartyView({ detail, lines, Frame, onGone }: ViewProps): ReactNode {
  const { t } = useTranslator();
  const [{ access }, { push }] = [useBook(), useNavigator()];
  const { id: partyId, name, role } = detail.party;
  const mayWrite = may(access, "update", "party");
  const isSupplier = role === "supplier";
  return (
    <Frame
      title={name}
      scrolls={false}
      actions={
        mayWrite && (
          <>
            <IconButton
              label={t("parties.edit")}
              icon="edit"
              onPress={() => push("PartyForm", { id: partyId })}
            />
            <PartyMenu party={detail.party} onGone={onGone} />
          </>
        )
      }
      footer={
        mayWrite && (
          <Columns>
            {may(access, "create", "transaction") && (
              <Button
                label={t(isSupplier ? "ledger.addPurchase" : "ledger.addSale")}
                variant="secondary"
                className="grow"
                onPress={() => push("Transaction", { partyId, type: isSupplier ? "costOfSales" : "sale" })}
              />
            )}
            <Button
              label={t("ledger.recordPayment")}
              className="grow"
              onPress={() => push("Entry", { partyId, kind: "payment" })}
            />
          </Columns>
        )
      }
    >
      <Ledger detail={detail} {...lines} />
    </Frame>
  );
}

export function PartyScreen({ id }: { id: string }): ReactNode {
  const { goBack } = useNavigator();
  const [query, lines] = [usePartyDetail(id), useLines(id)];
  return (
    <RecordScreen query={query}>
      {(detail) => <PartyView detail={detail} lines={lines} Frame={Screen} onGone={goBack} />}
    </RecordScreen>
  );
}

const PaneFrame = ({ title, actions, ...body }: ScreenProps): ReactNode => (
  <Page aboveTabs>
    <Header title={title} actions={actions} bookless />
    <Body {...body} />
  </Page>
);

/** The same, beside the list in a wide window. */
export function PartyPane({ id, onGone }: { id: string; onGone: () => void }): ReactNode {
  const [query, lines] = [usePartyDetail(id), useLines(id)];
  return (
    <Loaded query={query}>
      {(detail) => detail && <PartyView detail={detail} lines={lines} Frame={PaneFrame} onGone={onGone} />}
    </Loaded>
  );
}

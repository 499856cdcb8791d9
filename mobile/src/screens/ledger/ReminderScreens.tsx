import { may } from "@daybook/core";
import { reminderText } from "@daybook/documents";
import {
  lastNotice,
  lastNotices,
  listParties,
  noteNotices,
  standingOf,
  type PartyFilter,
} from "@daybook/store";
import { useState, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { PagedList } from "../../components/PagedList";
import { Text } from "../../components/Text";
import { useBook } from "../../hooks/useBook";
import { usePages, useRead } from "../../hooks/useRead";
import { useStore } from "../../hooks/useStore";
import { useWrite } from "../../hooks/useWrite";
import { useNavigator } from "../../navigation/useNavigator";
import { showError } from "../../state/overlays";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { PartyItem } from "../parties/PartyItem";
import { Composer, remindedWords } from "./Composer";

const WORST_FIRST: PartyFilter = { side: "toCollect", state: "overdue", sort: "oldestDue" };

function Reminder({ partyId }: { partyId: string }): ReactNode {
  const translator = useTranslator();
  const [book, today, write] = [useBook(), useToday(), useWrite()];
  const query = useRead([partyId], async (db) => ({
    statement: await standingOf(db, book.id, partyId, today),
    last: await lastNotice(db, book.id, partyId, "reminder"),
  }));
  return (
    <Loaded query={query}>
      {({ statement, last }) =>
        statement ? (
          <>
            <RowGroup>
              <PartyItem party={statement.party} subtitle={remindedWords(translator, last)} />
            </RowGroup>
            <Composer
              party={statement.party}
              write={(inTheirLanguage) => reminderText(statement, book, inTheirLanguage)}
              onSent={() =>
                may(book.access, "create", "partyNotice") &&
                write((writer) =>
                  noteNotices(writer, book.id, "reminder", [
                    { partyId, date: statement.to, balance: statement.closing },
                  ]),
                )
              }
            />
          </>
        ) : (
          <EmptyState icon="search" title={translator.t("errors.recordMissing")} />
        )
      }
    </Loaded>
  );
}

export function ReminderScreen({ partyId }: { partyId: string }): ReactNode {
  const { t } = useTranslator();
  return (
    <Screen title={t("reminders.title")}>
      <Reminder partyId={partyId} />
    </Screen>
  );
}

/** Overdue customers, the longest overdue first, and a way to remind one after another. */
export function ChaseScreen(): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const [book, store, today, { push }] = [useBook(), useStore(), useToday(), useNavigator()];
  const [round, setRound] = useState<{ ids: string[]; at: number } | null>(null);
  const rows = usePages([today], async (db, { offset }) => {
    const found = await listParties(db, book.id, WORST_FIRST, today, { offset });
    const reminders = await lastNotices(
      db,
      book.id,
      found.map(({ id }) => id),
      "reminder",
    );
    return found.map((party) => ({ ...party, last: reminders.get(party.id) ?? null }));
  });
  const start = (): void =>
    void store
      .read((db) => listParties(db, book.id, WORST_FIRST, today, { limit: -1 }))
      .then((all) => setRound({ ids: all.map(({ id }) => id), at: 0 }), showError);

  const partyId = round?.ids[round.at];
  if (round && partyId) {
    const isLast = round.at === round.ids.length - 1;
    const next = (
      <Button
        label={t(isLast ? "common.done" : "common.next")}
        variant="secondary"
        onPress={() => setRound({ ...round, at: round.at + 1 })}
      />
    );
    return (
      <Screen title={t("reminders.chase")} footer={next}>
        <Text role="status" look="label" tone="muted">
          {t("reminders.step", { number: round.at + 1, total: round.ids.length })}
        </Text>
        <Reminder key={partyId} partyId={partyId} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("reminders.chase")}
      scrolls={false}
      footer={
        Boolean(rows.data?.length) && (
          <Button label={t("reminders.chaseStart")} icon="reminder" onPress={start} />
        )
      }
    >
      <PagedList
        query={rows}
        empty={
          <EmptyState icon="payment" title={t("reminders.chaseEmpty")} hint={t("reminders.chaseHint")} />
        }
        renderRow={(party) => (
          <PartyItem
            party={party}
            subtitle={remindedWords(translator, party.last)}
            onPress={() => push("Reminder", { partyId: party.id })}
          />
        )}
      />
    </Screen>
  );
}

import { earlierOf, monthOf } from "@daybook/core";
import { overview, updateBook, type BookEntry, type BookFigures, type CurrencyGroup } from "@daybook/store";
import { useDeferredValue, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { BookMark } from "../../components/BookMark";
import { Button } from "../../components/Button";
import { Columns, RowGroup } from "../../components/Card";
import { Figure } from "../../components/Figure";
import { Icon } from "../../components/Icon";
import { Screen } from "../../components/layout/Screen";
import { Loaded } from "../../components/Loaded";
import { PeriodPicker, type ChosenPeriod } from "../../components/PeriodPicker";
import { dotted, Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useActiveBooks, useAllBooks } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useWrite } from "../../hooks/useWrite";
import { useNavigator } from "../../navigation/useNavigator";
import { openBook } from "../../state/settings";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";

const BOOKS_IN_SIGHT = 6;

function Figures({ figures, group }: { figures: BookFigures; group: CurrencyGroup }): ReactNode {
  const { t, money } = useTranslator();
  const shown = (amount: bigint | null): string => (amount === null ? "–" : money(amount, group.currency));
  const isBusiness = group.kind === "business";
  return (
    <Columns>
      <Figure
        size="strong"
        label={t(isBusiness ? "figures.revenue" : "figures.income")}
        value={shown(figures.revenue)}
      />
      <Figure
        size="strong"
        label={t(isBusiness ? "figures.netProfit" : "fields.balance")}
        value={shown(figures.netProfit)}
        tone={toneOf(figures.netProfit ?? 0)}
      />
      <Figure size="strong" label={t("figures.toCollect")} value={shown(figures.toCollect)} />
      <Figure size="strong" label={t("figures.toPay")} value={shown(figures.toPay)} />
    </Columns>
  );
}

function Group({ group }: { group: CurrencyGroup }): ReactNode {
  const { t } = useTranslator();
  const { popTo } = useNavigator();
  // Those below the fold are drawn straight after the first frame.
  const drawn = useDeferredValue(Infinity, BOOKS_IN_SIGHT);
  const title = t(group.kind === "business" ? "books.businessesIn" : "books.personalIn", {
    currency: group.currency,
  });
  return (
    <RowGroup title={dotted(title, group.sample && t("books.sample"))}>
      {group.books.slice(0, drawn).map(({ book, figures }) => (
        <Pressable
          key={book.id}
          role="button"
          onPress={() => (popTo("Tabs", { screen: "Home" }), openBook(book.id))}
          className="gap-3 p-4 active:bg-well"
        >
          <View className="flex-row items-center gap-2">
            <BookMark book={book} size={24} />
            <Text look="strong" className="flex-1">
              {book.name}
            </Text>
            <Icon name="next" />
          </View>
          <Figures figures={figures} group={group} />
        </Pressable>
      ))}
      {group.books.length > 1 && (
        <View role="group" aria-label={t("fields.total")} className="gap-3 bg-accent-wash p-4">
          <Text look="strong">{t("fields.total")}</Text>
          <Figures figures={group.total} group={group} />
        </View>
      )}
    </RowGroup>
  );
}

function PutAwayRow({ book }: { book: BookEntry }): ReactNode {
  const { t } = useTranslator();
  const write = useWrite();
  const restore = (): void =>
    void write(async (writer) => {
      await writer.restore("book", book.id, [book.id]);
      await updateBook(writer, book.id, { archived: false });
    }, t("common.restored"));
  return (
    <Row
      title={book.name}
      subtitle={t(book.deletedAt ? "common.deleted" : "common.archived")}
      leading={<BookMark book={book} />}
      trailing={<Button label={t("common.restore")} variant="secondary" onPress={restore} />}
    />
  );
}

export function OverviewScreen(): ReactNode {
  const { t, day } = useTranslator();
  const [books, today] = [useActiveBooks(), useToday()];
  const putAway = useAllBooks().filter(
    (book) => (book.archived || book.deletedAt) && book.access.role === "owner",
  );
  const [chosen, setChosen] = useState<ChosenPeriod>({ unit: "month", period: monthOf(today) });
  const groups = useRead([chosen.period, today, books.map(({ id }) => id)], (db) =>
    overview(db, books, chosen.period, today),
  );
  return (
    <Screen title={t("books.overview")} bookless>
      <PeriodPicker value={chosen} onChange={setChosen} />
      <Loaded query={groups}>
        {(all) => all.map((group) => <Group key={group.books[0]!.book.id} group={group} />)}
      </Loaded>
      <Text look="small" tone="muted">
        {t("books.owedOn", { day: day(earlierOf(chosen.period.to, today)) })}
      </Text>
      <RowGroup title={t("books.putAway")}>
        {putAway.map((book) => (
          <PutAwayRow key={book.id} book={book} />
        ))}
      </RowGroup>
    </Screen>
  );
}

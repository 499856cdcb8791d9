import { monthOf } from "@daybook/core";
import { profitByBook, type BookEntry } from "@daybook/store";
import type { ReactNode } from "react";
import { BookMark } from "../../components/BookMark";
import { Badge } from "../../components/Chip";
import { PickerSheet, type Choice } from "../../components/PickerSheet";
import { Row } from "../../components/Row";
import { useActiveBooks, useBook } from "../../hooks/useBook";
import { useRead } from "../../hooks/useRead";
import { useNavigator } from "../../navigation/useNavigator";
import { openBook } from "../../state/settings";
import { useToday } from "../../state/today";
import { useTranslator } from "../../state/translator";
import { toneOf } from "../../theme";

export const bookChoice = (book: BookEntry): Choice<string> => ({
  value: book.id,
  label: book.name,
  row: { leading: <BookMark book={book} size={24} /> },
});

export function BookSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t, money } = useTranslator();
  const [books, open, today, { navigate }] = [useActiveBooks(), useBook(), useToday(), useNavigator()];
  const results = useRead([today, books.length], (db) => profitByBook(db, books, monthOf(today)));
  // The figures are a moment away, and rows that changed under a finger would be worse than the wait.
  if (!results.data && !results.error) return null;

  const choices = books.map((book): Choice<string> => {
    const result = results.data?.get(book.id)?.netProfit;
    const badge = book.sample ? (
      <Badge label={t("books.sample")} tone="accent" />
    ) : (
      <Badge label={t(`books.${book.access.role}`)} />
    );
    return {
      ...bookChoice(book),
      row: {
        leading: <BookMark book={book} />,
        badge,
        subtitle: book.currency,
        ...(result !== undefined && {
          value: money(result, book.currency, { signed: true }),
          valueTone: toneOf(result),
          caption: t("spans.thisMonth"),
        }),
      },
    };
  });
  const footer = (
    <>
      <Row
        icon="add"
        tone="accent"
        title={t("books.newBusiness")}
        onPress={() => (onClose(), navigate("NewBusiness"))}
      />
      <Row icon="key" title={t("team.join")} onPress={() => (onClose(), navigate("Join"))} />
      <Row icon="allBooks" title={t("books.overview")} onPress={() => (onClose(), navigate("Overview"))} />
    </>
  );
  return (
    <PickerSheet
      title={t("books.title")}
      choices={choices}
      value={open.id}
      onPick={openBook}
      onClose={onClose}
      footer={footer}
    />
  );
}

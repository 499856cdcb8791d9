import { byId } from "@daybook/core";
import { listBooks, listCategories, warmUp, type BookEntry } from "@daybook/store";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, type ReactNode } from "react";
import { Loaded } from "../components/Loaded";
import { BooksContext, type OpenBook } from "../hooks/useBook";
import { useStore } from "../hooks/useStore";
import { useSettings } from "../state/settings";
import { useTranslator } from "../state/translator";

/** By then the first screen has asked for what it shows. */
const WARM_UP_MS = 150;

function chooseBook(books: BookEntry[], openBookId: string | null): BookEntry | undefined {
  const live = books.filter((book) => !book.deletedAt);
  return live.find(({ id }) => id === openBookId) ?? live.find(({ archived }) => !archived) ?? live[0];
}

/** Gives every screen the open book with its categories, and the list of all books. */
export function BookGate({
  withoutBooks,
  children,
}: {
  withoutBooks: ReactNode;
  children: ReactNode;
}): ReactNode {
  const store = useStore();
  const { categoryName, money } = useTranslator();
  const openBookId = useSettings((settings) => settings.openBookId);
  const query = useQuery({
    queryKey: ["books", openBookId],
    queryFn: () =>
      store.read(async (db) => {
        const books = await listBooks(db);
        const book = chooseBook(books, openBookId);
        return { books, book, categories: book ? await listCategories(db, book.id) : [] };
      }),
    placeholderData: keepPreviousData,
  });

  const { data } = query;
  const bookId = data?.book?.id;
  useEffect(() => {
    if (!bookId) return undefined;
    // A failure shows in the reads that a screen needs.
    const timer = setTimeout(() => warmUp(store, bookId).catch(() => undefined), WARM_UP_MS);
    return () => clearTimeout(timer);
  }, [store, bookId]);

  const value = useMemo(() => {
    if (!data?.book) return null;
    const { book, books } = data;
    const categories = data.categories
      .map((category) => ({ ...category, name: categoryName(category) }))
      .sort((a, b) => a.name.localeCompare(b.name));
    const categoriesById = byId(categories);
    const open: OpenBook = {
      ...book,
      categories,
      category: (id) => (id ? categoriesById.get(id) : undefined),
      money: (amount, style) => money(amount, book.currency, style),
    };
    return { books, open };
  }, [data, categoryName, money]);

  if (value) return <BooksContext value={value}>{children}</BooksContext>;
  return <Loaded query={query}>{() => withoutBooks}</Loaded>;
}

import type { Category, Minor, MoneyStyle } from "@daybook/core";
import type { BookEntry } from "@daybook/store";
import { createContext, use } from "react";

export interface OpenBook extends BookEntry {
  /** Archived ones too, each named as the user reads it. */
  categories: Category[];
  category: (id: string | null) => Category | undefined;
  /** An amount in this book's currency and the app's language. */
  money: (amount: Minor, style?: MoneyStyle) => string;
}

export const BooksContext = createContext<{ books: BookEntry[]; open: OpenBook } | null>(null);

export const useBook = (): OpenBook => use(BooksContext)!.open;

/** Every book on the device, archived and deleted ones too. */
export const useAllBooks = (): BookEntry[] => use(BooksContext)!.books;

/** The books that can be chosen: neither archived nor deleted. */
export const useActiveBooks = (): BookEntry[] =>
  useAllBooks().filter((book) => !book.archived && !book.deletedAt);

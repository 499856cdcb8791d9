import type { TransactionFilter } from "@daybook/store";
import { BookProfileScreen } from "../../screens/books/BookProfileScreen";
import { BookSettingsScreen } from "../../screens/books/BookSettingsScreen";
import { CategoriesScreen, CategoryScreen } from "../../screens/books/CategoriesScreen";
import { CloseBookScreen } from "../../screens/books/CloseBookScreen";
import { DeleteBookScreen } from "../../screens/books/DeleteBookScreen";
import { NewBusinessScreen } from "../../screens/books/NewBusinessScreen";
import { OverviewScreen } from "../../screens/books/OverviewScreen";
import { TransactionScreen, type TransactionParams } from "../../screens/transactions/TransactionScreen";
import { TransactionListScreen } from "../../screens/transactions/TransactionsScreen";
import { ownsBook, type Routes } from "../route";

export type BookParams = {
  Transaction: TransactionParams;
  TransactionList: { filter?: TransactionFilter };
  NewBusiness: undefined;
  Overview: undefined;
  BookSettings: undefined;
  BookProfile: undefined;
  CloseBook: undefined;
  DeleteBook: undefined;
  Categories: undefined;
  Category: { id?: string };
};

export const bookRoutes: Routes<BookParams> = {
  Transaction: { screen: TransactionScreen, path: "transaction", isForm: true },
  TransactionList: { screen: TransactionListScreen, path: "transactions/found" },
  NewBusiness: { screen: NewBusinessScreen, path: "businesses/new", isForm: true },
  Overview: {
    screen: OverviewScreen,
    path: "businesses",
    hub: { group: "app", label: "books.overview", icon: "allBooks" },
  },
  BookSettings: {
    screen: BookSettingsScreen,
    path: "book",
    allowed: ownsBook,
    hub: { group: "book", label: "books.settings", icon: "business" },
  },
  BookProfile: { screen: BookProfileScreen, path: "book/profile", isForm: true, allowed: ownsBook },
  CloseBook: { screen: CloseBookScreen, path: "book/close", isForm: true, allowed: ownsBook },
  DeleteBook: { screen: DeleteBookScreen, path: "book/delete", isForm: true, allowed: ownsBook },
  Categories: {
    screen: CategoriesScreen,
    path: "categories",
    allowed: ownsBook,
    hub: { group: "book", label: "categories.title", icon: "category" },
  },
  Category: { screen: CategoryScreen, path: "category", isForm: true, allowed: ownsBook },
};

import { derivedId } from "../ids";
import type { Book, Category, DraftOf, Transaction, TransactionType } from "./entities";

/** The colours that books and categories choose from. Each reads on both themes. */
export const PALETTE = [
  "#f5a623",
  "#1fb393",
  "#db4f3f",
  "#5f8fc0",
  "#8e6fb8",
  "#d9739f",
  "#7fa63c",
  "#3fa9c9",
  "#b9824f",
  "#8a939e",
] as const;

const INCOME_PRESETS = ["salary", "gifts", "sales", "services", "otherIncome"] as const;

const PRESETS = {
  personal: [
    "food",
    "groceries",
    "transport",
    "housing",
    "utilities",
    "health",
    "shopping",
    "education",
    "leisure",
    "otherExpense",
    "salary",
    "gifts",
    "otherIncome",
  ],
  business: [
    "stock",
    "rent",
    "wages",
    "utilities",
    "transport",
    "supplies",
    "marketing",
    "fees",
    "badDebts",
    "otherExpense",
    "sales",
    "services",
    "otherIncome",
  ],
} as const;

export type CategoryPreset = (typeof PRESETS)[Book["kind"]][number];

export const presetsFor = (kind: Book["kind"]): readonly CategoryPreset[] => PRESETS[kind];

/** Two devices that both make a book's default categories make the same ones. */
export const presetCategoryId = (bookId: string, preset: string): string =>
  derivedId(bookId, "category", preset);

export function presetCategory(
  book: Pick<Book, "id" | "kind">,
  preset: CategoryPreset,
  name: string,
): DraftOf<"category"> {
  return {
    id: presetCategoryId(book.id, preset),
    bookId: book.id,
    name,
    kind: (INCOME_PRESETS as readonly string[]).includes(preset) ? "income" : "expense",
    color: PALETTE[Math.max(0, presetsFor(book.kind).indexOf(preset)) % PALETTE.length],
    preset,
  };
}

export const categoryKindOf = (type: TransactionType): Category["kind"] =>
  type === "income" || type === "sale" ? "income" : "expense";

/** The category that a transaction goes to when nobody chooses one. */
export function fallbackPreset({ type, flag }: Pick<Transaction, "type" | "flag">): CategoryPreset {
  if (flag === "writeOff") return "badDebts";
  return ({ sale: "sales", costOfSales: "stock", income: "otherIncome", expense: "otherExpense" } as const)[
    type
  ];
}

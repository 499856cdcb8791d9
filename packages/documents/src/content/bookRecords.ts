import { type Category, type LedgerEntry, type Party, type Transaction } from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import { distinctPartyNames } from "../distinctNames";

/** What an export holds, oldest first, with the records that give it its names. */
export interface BookRecords {
  transactions: readonly Transaction[];
  entries: readonly LedgerEntry[];
  /** The lines that those name as settled, which may lie outside the export. */
  settled: readonly (Transaction | LedgerEntry)[];
  parties: readonly Party[];
  categories: readonly Category[];
}

export interface RecordNames {
  party: (id: string | null) => string;
  category: (id: string | null) => string;
}

export function recordNames({ parties, categories }: BookRecords, translator: Translator): RecordNames {
  const partyNames = distinctPartyNames(parties);
  const categoryNames = new Map(
    categories.map((category) => [category.id, translator.categoryName(category)]),
  );
  return {
    party: (id) => partyNames.get(id ?? "") ?? "",
    category: (id) => categoryNames.get(id ?? "") ?? "",
  };
}

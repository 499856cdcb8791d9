import { byId, type Category, type LedgerEntry, type Party, type Transaction } from "@daybook/core";
import type { Translator } from "@daybook/i18n";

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
  const partyById = byId(parties);
  const categoryNames = new Map(
    categories.map((category) => [category.id, translator.categoryName(category)]),
  );
  return {
    party: (id) => partyById.get(id ?? "")?.name ?? "",
    category: (id) => categoryNames.get(id ?? "") ?? "",
  };
}

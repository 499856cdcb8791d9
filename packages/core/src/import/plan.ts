import { groupBy } from "../collections";
import { lineOf } from "../ledger/lines";
import type { Category, LedgerEntry, Party, Transaction } from "../records/entities";
import type { CategoryPreset } from "../records/presets";
import { Refusal } from "../refusal";
import type { Holdings } from "./holdings";
import { Planner, type PlannedRow, type PlanOptions } from "./planner";
import { kindOfRow, type ImportRow, type RejectedRow } from "./rows";
import { settledLineFinder } from "./settles";

export type { PlannedRow, PlanOptions };

/** What an import will do to a book. The records are in the order in which they must be saved. */
export interface ImportPlan {
  rows: PlannedRow[];
  rejected: RejectedRow[];
  categories: Category[];
  parties: Party[];
  updatedParties: Party[];
  transactions: Transaction[];
  entries: LedgerEntry[];
}

/** Banks list the newest first. Ids rise in the order of entry, so such a file is entered from its end. */
function inOrderOfEntry(rows: readonly ImportRow[]): ImportRow[] {
  const byKind = groupBy(rows, kindOfRow);
  return (["parties", "transactions", "ledger"] as const).flatMap((kind) => {
    const group = byKind.get(kind) ?? [];
    const dates = group.map((row) => ("date" in row ? row.date : ""));
    const isNewestFirst =
      dates[0]! > dates.at(-1)! && dates.every((date, i) => i === 0 || date <= dates[i - 1]!);
    return isNewestFirst ? group.reverse() : group;
  });
}

/** Works out what saving `rows` into a book would do. It changes nothing. */
export function planImport(
  rows: readonly ImportRow[],
  held: Holdings,
  options: PlanOptions = {},
  presetName: (preset: CategoryPreset) => string = String,
): ImportPlan {
  const planner = new Planner(held, options, presetName);
  const planned = new Map<ImportRow, PlannedRow>();
  const rejected: RejectedRow[] = [];
  for (const row of inOrderOfEntry(rows)) {
    try {
      planned.set(row, planner.plan(row));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({ kind: kindOfRow(row), line: row.line, refusal: error });
    }
  }
  const { transactions, entries, settling } = planner;
  if (settling.length > 0) {
    const find = settledLineFinder(
      [...[...transactions, ...entries].map(lineOf), ...held.lines],
      held.book.currency,
    );
    for (const [record, named] of settling) record.settlesId = find(lineOf(record), named);
  }
  return {
    rows: rows.flatMap((row) => planned.get(row) ?? []),
    rejected,
    categories: planner.categories.added,
    parties: planner.parties.added,
    updatedParties: [...planner.updated.values()],
    transactions,
    entries,
  };
}

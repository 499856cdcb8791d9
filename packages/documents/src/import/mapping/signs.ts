import { isInflow, type ImportKind } from "@daybook/core";
import { countOf, textOf, type Cell, type TableRow } from "../files/table";
import { isBlankAmount, splitAmount, type Side, type WrittenAmount } from "../values/amounts";
import type { Guess } from "../values/guess";
import type { Wording } from "../words/vocabulary";
import type { Columns } from "./fields";

/** What an amount with no sign means. In a ledger `out` is what you gave. `byRole` is for a list of parties. */
export type Positive = "in" | "out" | "byRole";

/** How a whole file shows which way its money went. */
export interface Signs {
  /** Whether the types or directions say it, the signs say it, or as many rows point to one as to the other. */
  toldBy: "words" | "signs" | "either";
  /** The side of a bare amount in a column that marks only the other side with Dr or Cr. */
  unmarked: Side | null;
  /** Set for a debit column that writes its amounts with a minus. */
  debitsAreNegative: boolean;
  creditsAreNegative: boolean;
  /** Null where the rows say it themselves. */
  positive: Guess<Positive> | null;
}

export const opposite = (side: Side): Side => (side === "debit" ? "credit" : "debit");

/** The side that a row's type or direction gives. */
export function wordedSide(cells: Cell[], columns: Columns, kind: ImportKind, wording: Wording): Side | null {
  const [type, direction] = [textOf(cells[columns.type ?? -1]), textOf(cells[columns.direction ?? -1])];
  const typed = kind === "transactions" && wording.type(type);
  if (typed) return isInflow(typed) ? "credit" : "debit";
  if (direction === "+" || direction === "-") return direction === "+" ? "credit" : "debit";
  return wording.side(direction) ?? (kind === "transactions" ? wording.side(type) : null) ?? null;
}

const writtenIn = ({ cells }: TableRow, column: number | undefined): WrittenAmount | null => {
  const cell = cells[column ?? -1];
  const amount = isBlankAmount(cell) ? null : splitAmount(cell!);
  return amount && /[1-9]/.test(amount.number) ? amount : null;
};

function guessPositive(
  rows: TableRow[],
  columns: Columns,
  kind: ImportKind,
  wording: Wording,
): Guess<Positive> {
  const negativesIn = (some: TableRow[]): number =>
    countOf(some, (row) => writtenIn(row, columns.amount)!.negative);
  // A card's statement is mostly positive charges, and a shop's account mostly positive takings.
  const isSigned = negativesIn(rows) * 4 >= rows.length;
  if (kind === "transactions") return { value: "in", sure: isSigned };
  if (kind === "ledger") return { value: "out", sure: false };
  // Many lists show what is owed to a supplier as positive too.
  const withRole = (role: string): TableRow[] =>
    rows.filter(({ cells }) => wording.role(textOf(cells[columns.role ?? -1])) === role);
  const suppliers = withRole("supplier");
  const isOneSided = withRole("customer").length === rows.length;
  return {
    value: "out",
    sure: suppliers.length > 0 ? negativesIn(suppliers) * 2 > suppliers.length : isOneSided || isSigned,
  };
}

export function guessSigns(rows: TableRow[], columns: Columns, kind: ImportKind, wording: Wording): Signs {
  const isMostlyNegative = (column: number | undefined): boolean => {
    const amounts = rows.flatMap((row) => writtenIn(row, column) ?? []);
    return countOf(amounts, ({ negative }) => negative) * 2 > amounts.length;
  };
  const amounts = rows.flatMap((row) => {
    const written = writtenIn(row, columns.amount);
    return written ? { row, written, side: wordedSide(row.cells, columns, kind, wording) } : [];
  });
  const worded = amounts.filter(({ side }) => side);
  const unsigned = countOf(worded, ({ written }) => !written.negative);
  const signed = countOf(worded, ({ written, side }) => written.negative === (side === "debit"));
  const hasNegatives = amounts.some(({ written }) => written.negative);
  // A card's "Sale" of -12.00 fits neither reading, and then only the signs can be trusted.
  const fitsNeither = Math.max(unsigned, signed) * 2 < worded.length;
  const toldBy =
    worded.length === 0 || fitsNeither || signed > unsigned
      ? "signs"
      : signed === unsigned && hasNegatives
        ? "either"
        : "words";

  const marks = new Set(amounts.flatMap(({ written }) => written.side ?? []));
  const unmarked = marks.size === 1 && !hasNegatives ? opposite([...marks][0]!) : null;
  const bare = amounts.filter(({ written }) => !written.side).map(({ row }) => row);
  const isSettled = bare.length === 0 || unmarked || (worded.length > 0 && !fitsNeither);
  return {
    toldBy,
    unmarked,
    debitsAreNegative: isMostlyNegative(columns.debit),
    creditsAreNegative: isMostlyNegative(columns.credit) && kind !== "transactions",
    positive: isSettled ? null : guessPositive(bare, columns, kind, wording),
  };
}

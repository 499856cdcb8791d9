import { groupBy } from "../collections";
import { isInflow } from "../ledger/lines";
import { fold } from "../text";
import type { HeldLine, HeldTransaction, Holdings } from "./holdings";
import type { LedgerRow, TransactionRow } from "./rows";

function takeFirst<T>(items: T[] | undefined, test: (item: T) => boolean): boolean {
  const at = items?.findIndex(test) ?? -1;
  return at >= 0 && items!.splice(at, 1).length > 0;
}

const transactionKey = (t: Omit<HeldTransaction, "categoryId" | "partyId">): string =>
  `${t.date} ${t.amountMinor} ${isInflow(t)} ${fold(t.reference)}\n${fold(t.note)}`;

/**
 * Finds rows that the book already holds. Each record answers for one row only, so two identical rows
 * import as two, and the same file again as none.
 */
export class Duplicates {
  private readonly transactions: Map<string, HeldTransaction[]>;
  private readonly sides: Map<string, { key: string; line: HeldLine; foldedNote: string }[]>;

  constructor({ transactions, lines }: Pick<Holdings, "transactions" | "lines">) {
    this.transactions = groupBy(transactions, transactionKey);
    const sides = lines.flatMap((line) =>
      (["gave", "got"] as const).map((side) => ({
        key: `${line.partyId} ${line.date} ${side} ${line[side]} ${fold(line.reference)}`,
        line,
        foldedNote: fold(line.note),
      })),
    );
    this.sides = groupBy(sides, ({ key }) => key);
  }

  /** A category or party counts only where the file names one, since the user may have filled it in later. */
  takeTransaction(row: TransactionRow, partyId: string | undefined, categoryId: string | undefined): boolean {
    return (
      this.transactions.size > 0 &&
      takeFirst(
        this.transactions.get(transactionKey(row)),
        (held) =>
          (!row.party || held.partyId === partyId) && (!row.category || held.categoryId === categoryId),
      )
    );
  }

  /** A statement can be made without its notes, so an empty note fits any. */
  takeEntry(row: LedgerRow, partyId: string | undefined): boolean {
    const note = fold(row.note);
    return takeFirst(
      this.sides.get(`${partyId} ${row.date} ${row.direction} ${row.amountMinor} ${fold(row.reference)}`),
      ({ line, foldedNote }) =>
        (line.source === "ledgerEntry" || row.fromStatement || row.reference !== "") &&
        (row.reference !== "" || (row.fromStatement && !row.note) || foldedNote === note),
    );
  }
}

import type { LedgerLine, LineKind, PartyRole } from "@daybook/core";
import type { TextKey } from "@daybook/i18n";

/** The app names a line as the book's owner sees it. These read wrongly, or rudely, to the other party. */
const FOR_THE_READER: Partial<Record<LineKind, TextKey>> = {
  income: "documents.kinds.charge",
  expense: "kinds.purchase",
  dailyTotal: "kinds.sale",
  discountGiven: "documents.kinds.discount",
  discountReceived: "documents.kinds.discount",
  writeOff: "documents.kinds.adjustment",
  drawings: "documents.kinds.adjustment",
  capital: "documents.kinds.adjustment",
};

export const isPlain = ({ kind }: LedgerLine): boolean => kind === "gave" || kind === "got";

/** What a line is called on a statement. */
export function lineName(line: LedgerLine, role: PartyRole): TextKey {
  if (!isPlain(line)) return FOR_THE_READER[line.kind] ?? `kinds.${line.kind}`;
  if (role === "supplier") return line.kind === "got" ? "kinds.purchase" : "documents.columns.debit";
  return line.kind === "gave" ? "documents.kinds.charge" : "documents.kinds.credit";
}

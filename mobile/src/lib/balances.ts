import { magnitude, type LedgerLine } from "@daybook/core";
import type { TextKey, Translator } from "@daybook/i18n";
import type { OpenBook } from "../hooks/useBook";

/** Which way a balance runs, in a shopkeeper's words. */
export const balanceWords = (balance: bigint): TextKey =>
  balance > 0n ? "parties.owesYou" : balance < 0n ? "parties.youOwe" : "parties.states.settled";

/** "owes you 25.00", "you owe 15.00" or "Settled". */
export function balancePhrase({ t }: Translator, book: OpenBook, balance: bigint): string {
  if (balance === 0n) return t("parties.states.settled");
  return t(balance > 0n ? "parties.owesYouAmount" : "parties.youOweAmount", {
    amount: book.money(magnitude(balance)),
  });
}

export const lineTitle = (
  { t }: Translator,
  { kind, reference }: Pick<LedgerLine, "kind" | "reference">,
): string => `${t(`kinds.${kind}`)} ${reference}`.trim();

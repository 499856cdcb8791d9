import { lineOf, pastCreditLimit, worthOf, type LedgerEntry, type Transaction } from "@daybook/core";
import { findParty } from "@daybook/store";
import { useBook } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { confirm } from "../../state/overlays";
import { useTranslator } from "../../state/translator";

type LineRecord = Transaction | LedgerEntry;

/** Asks before saving `after` in place of `before` would take a customer past the credit limit. True to go ahead. */
export function useCreditCheck(): (after: LineRecord, before: LineRecord | null) => Promise<boolean> {
  const { t } = useTranslator();
  const [book, store] = [useBook(), useStore()];
  return async (after, before) => {
    const { partyId } = after;
    const party = partyId && (await store.read((db) => findParty(db, book.id, partyId)));
    if (!party) return true;
    const added = worthOf(lineOf(after)) - (before?.partyId === partyId ? worthOf(lineOf(before)) : 0);
    const past = pastCreditLimit(party.balance, added, party.creditLimitMinor);
    if (!past) return true;
    const figures = {
      balance: book.money(past.balance),
      over: book.money(past.over),
      limit: book.money(party.creditLimitMinor!),
    };
    return confirm({
      title: t("transactions.limitTitle"),
      message: t("transactions.limitHint", { name: party.name, ...figures }),
      confirmLabel: t("transactions.saveAnyway"),
    });
  };
}
